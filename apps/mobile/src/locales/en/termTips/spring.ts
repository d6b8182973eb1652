import type { TermTips } from './termTip';

export const springTips: TermTips = {
  315: {
    marks: 'The farming year begins: the east wind loosens the ice, though the air is still cold.',
    food: [
      '“Bite the spring”: roll bean sprouts, chives and egg in thin, warm pancakes.',
      'Slice a crisp radish and eat it raw, with a little salt and vinegar.',
    ],
    home: [
      'Cut a few bare twigs of plum or forsythia, and let them flower indoors in water.',
      'Write a wish for the year on a strip of paper, and put it up by the door.',
    ],
  },
  330: {
    marks: 'Snow turns to rain, and the first green shows along the riverbanks.',
    food: [
      'Simmer rice porridge with red dates on a wet morning.',
      'The first cut of garlic chives is the tenderest. Fry it quickly with eggs.',
    ],
    home: [
      'Check umbrellas and boots, and put a tray by the door for the drips.',
      'Clear the winter’s leaves from gutters and balcony drains.',
    ],
  },
  345: {
    marks: 'The first thunder of the year is said to wake the creatures that slept underground.',
    food: [
      'Eat a pear, as northern families do today: raw, or steamed with rock sugar.',
      'Look for shepherd’s purse or young spinach, and fold it into wontons.',
    ],
    home: [
      'Mend window screens before the insects find the holes.',
      'Move rice and flour into sealed jars, and wipe the shelves behind them.',
    ],
  },
  0: {
    marks: 'Day and night are the same length, and the swallows come back to their eaves.',
    food: [
      'Braise spring bamboo shoots in soy sauce and a little sugar.',
      'Make a clear soup of the first leafy greens, with a few slices of fish.',
    ],
    home: [
      'Sow basil and coriander on a bright windowsill.',
      'Try the old equinox game of standing an egg on its end. It works on any day, with patience.',
    ],
  },
  15: {
    marks:
      'The air clears and the hills turn green. Families visit their graves, and walk out on the new grass.',
    food: [
      'Steam green rice dumplings, coloured with mugwort and filled with red bean.',
      'Brew the year’s first green tea with water well off the boil.',
    ],
    home: [
      'Take out the family photographs, and write the names on their backs.',
      'Wash the windows, and leave them open for an afternoon.',
    ],
  },
  30: {
    marks: 'The last term of spring brings the warm rain that young grain needs.',
    food: [
      'Chop toon shoots or spring onions over cold tofu, with sesame oil.',
      'Cook fresh peas with the rice, adding them for the last five minutes.',
    ],
    home: [
      'Repot houseplants now, when their roots are growing fastest.',
      'Wash winter woollens, and dry them fully before you put them away.',
    ],
  },
};
