import type { TermTips } from './termTip';

export const winterTips: TermTips = {
  225: {
    marks: 'The harvest is stored, and still water begins to freeze at its edges.',
    food: [
      'Fold dumplings with cabbage and pork, and freeze half for a busy night.',
      'Salt cabbages for the winter’s kimchi.',
    ],
    home: [
      'Feel round doors and windows for draughts, and seal them.',
      'Sun the thick quilts before their first night on the bed.',
    ],
  },
  240: {
    marks: 'The first thin snow falls, and melts before it can settle.',
    food: [
      'Pound sticky rice into cakes, then fry them and roll them in sugar.',
      'Pickle mustard greens in a crock, under a clean stone.',
    ],
    home: [
      'Wrap outdoor taps, and drain the garden hose.',
      'Water houseplants less, and move them nearer the light.',
    ],
  },
  255: {
    marks: 'Snow lies on the hills, and the rivers of the north close over.',
    food: [
      'Stew lamb with white radish until both are soft.',
      'Cook millet porridge with pumpkin for dark mornings.',
    ],
    home: [
      'Keep a shovel and some grit by the door.',
      'Set narcissus bulbs among pebbles in water, to flower for the New Year.',
    ],
  },
  270: {
    marks: 'The longest night in the north. From here on, each day is a little longer.',
    food: [
      'Roll sweet rice balls together, and serve them in ginger syrup.',
      'Make red bean porridge, as Korean homes do, and take a bowl next door.',
    ],
    home: [
      'Draw a plum branch with 81 petals, and colour one each day until spring.',
      'Dust the lamps and their shades, which work hardest now.',
    ],
  },
  285: {
    marks: 'The deep cold sets in, yet magpies are already starting their nests.',
    food: [
      'Soak eight kinds of grain, bean and dried fruit overnight for Laba porridge.',
      'Steep peeled garlic in rice vinegar. It turns jade green by the New Year.',
    ],
    home: [
      'Wipe the windows dry each morning, and air the rooms for a few minutes at noon.',
      'Put out seed and unfrozen water for the birds.',
    ],
  },
  300: {
    marks: 'The last term of the year, when the ice is thickest and spring is next.',
    food: [
      'Steam a sticky New Year cake, to slice and fry over the holiday.',
      'Make a large pot of stock, and freeze it for the reunion dinner.',
    ],
    home: [
      'Sweep the house from the ceiling down, so that the old year’s dust goes with it.',
      'Return what you have borrowed, and cut red paper flowers for the windows.',
    ],
  },
};
