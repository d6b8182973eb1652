import { counted } from './counted';

export const longWeekends = {
  title: 'Long weekends',
  year: 'Year',
  bridge: 'Bridge day',
  bridgeHint: 'Take one workday off to join two breaks',
  found: (count: number): string => `${counted(count, 'break')} of three days or more`,
  takeOff: (day: string): string => `Take ${day} off`,
  none: 'No long weekends',
  noneHint: 'Try a bridge day, or another year.',
  noRegion: 'These are plain weekends. Choose a holiday region to find the long ones.',
  noHolidays: (year: number): string =>
    `No holidays are known for ${year}, so these are plain weekends.`,
};
