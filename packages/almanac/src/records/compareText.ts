/** Orders by code unit: right for days and times, and far quicker than `localeCompare`. */
export function compareText(one: string, other: string): number {
  if (one === other) return 0;
  return one < other ? -1 : 1;
}
