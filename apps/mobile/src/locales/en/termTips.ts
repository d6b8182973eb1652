import { autumnTips } from './termTips/autumn';
import { springTips } from './termTips/spring';
import { summerTips } from './termTips/summer';
import { winterTips } from './termTips/winter';

export const termTips = {
  title: 'Solar terms',
  now: 'Now',
  food: 'At the table',
  home: 'At home',
  all: (year: number): string => `All 24 terms in ${year}`,
  southern:
    'The terms are named for the northern year. South of the equator, the season is the opposite one.',
  southernLink: 'Tips for your season',
  byLongitude: { ...springTips, ...summerTips, ...autumnTips, ...winterTips },
};
