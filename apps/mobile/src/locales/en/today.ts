import { counted } from './counted';

export const today = {
  dayOfYear: (number: number): string => `Day ${number}`,
  dayOfTerm: (number: number, length: number): string => `Day ${number} of ${length}`,
  pullHint: 'Pull to tear',
  tearOff: 'Tear off',
  calm: 'Calm',
  trace: 'Trace',
  traced: 'Traced',
  tips: 'Tips',
  month: 'Month',
  choosePlace: 'Set a place',
  choosePlaceWhy: 'for sun and sky',
  noForecast: 'No forecast',
  showPlans: (count: number): string => `Show today’s ${counted(count, 'plan')}`,
};
