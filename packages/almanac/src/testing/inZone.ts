/** Zones that break date code: far east and west, half hours, and clocks that change at midnight. */
export const AWKWARD_ZONES = [
  'Asia/Seoul',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

/** Runs `work` as if the device were in `zone`. */
export function inZone<Result>(zone: string, work: () => Result): Result {
  const before = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = zone;
  try {
    return work();
  } finally {
    process.env.TZ = before;
  }
}
