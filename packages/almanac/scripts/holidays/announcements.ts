import type { Day } from '../../src/days/day';

interface Announcements {
  /** Each replaces whatever the rules give on its days. */
  breaks: { name: string; from: Day; to?: Day }[];
  /** Weekend days that are worked to make up for a long break. */
  workdays?: Day[];
}

/** What governments have announced for 2026 and 2027 that no rule could give. */
export const ANNOUNCEMENTS: Partial<Record<string, Announcements>> = {
  CN: {
    breaks: [
      { name: 'New Year holiday', from: '2026-01-02', to: '2026-01-03' },
      { name: 'Spring Festival', from: '2026-02-15', to: '2026-02-23' },
      { name: 'Qingming Festival', from: '2026-04-04', to: '2026-04-06' },
      { name: 'Labour Day', from: '2026-05-01', to: '2026-05-05' },
      { name: 'Dragon Boat Festival', from: '2026-06-19', to: '2026-06-21' },
      { name: 'Mid-Autumn Festival', from: '2026-09-25', to: '2026-09-27' },
      { name: 'National Day', from: '2026-10-01', to: '2026-10-07' },
      { name: 'New Year holiday', from: '2027-01-02', to: '2027-01-03' },
      { name: 'Spring Festival', from: '2027-02-05', to: '2027-02-13' },
      { name: 'Qingming Festival', from: '2027-04-03', to: '2027-04-05' },
      { name: 'Labour Day', from: '2027-05-01', to: '2027-05-05' },
      { name: 'National Day', from: '2027-10-01', to: '2027-10-07' },
    ],
    workdays: [
      '2026-01-04',
      '2026-02-14',
      '2026-02-28',
      '2026-05-09',
      '2026-09-20',
      '2026-10-10',
      '2027-01-31',
      '2027-02-14',
      '2027-05-08',
      '2027-09-26',
      '2027-10-09',
    ],
  },
  KR: { breaks: [{ name: 'Local Election Day', from: '2026-06-03' }] },
  VN: {
    breaks: [
      { name: 'New Year holiday', from: '2026-01-02' },
      { name: 'National Day', from: '2026-08-31', to: '2026-09-02' },
    ],
    workdays: ['2026-01-10', '2026-08-22'],
  },
  ZA: { breaks: [{ name: 'Local Election Day', from: '2026-11-04' }] },
};
