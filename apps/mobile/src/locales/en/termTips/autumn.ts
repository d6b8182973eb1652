import type { TermTips } from './termTip';

export const autumnTips: TermTips = {
  135: {
    marks: 'The heat holds, but the first cool breeze comes at night and the first leaf falls.',
    food: [
      'Greet autumn as northern cooks do, with a pot of red-braised pork.',
      'Eat the last of the peaches, and stew those that are bruised.',
    ],
    home: [
      'Dry chillies and sliced squash on a flat basket in the sun.',
      'Sow radishes and Chinese cabbage for the cold months.',
    ],
  },
  150: {
    marks: 'Summer withdraws. The millet ripens, and the fishing boats put out again.',
    food: [
      'Cook duck with young ginger, the dish of this term.',
      'Steam a fresh sea fish with nothing but spring onion and soy sauce.',
    ],
    home: [
      'Wipe the summer mats, and dry them well before you roll them up.',
      'Sort pencils, bags and shoes before the new school term.',
    ],
  },
  165: {
    marks: 'Nights are cool enough to leave dew on the grass by morning.',
    food: [
      'Peel fresh longans, or drop a few dried ones into tea.',
      'Roast the first sweet potatoes slowly, until their sugar runs.',
    ],
    home: [
      'Put a thin blanket at the foot of each bed.',
      'Bring the washing in before dusk, or the dew will wet it again.',
    ],
  },
  180: {
    marks: 'Day and night are equal again. The thunder stops, and the harvest moon is near.',
    food: [
      'Cut one mooncake into thin wedges, and share it over oolong tea.',
      'Steam small taro in their skins, and dip them in osmanthus sugar.',
    ],
    home: [
      'Find the window where the moon rises, and put a chair there.',
      'Plant narcissus and tulip bulbs for the spring.',
    ],
  },
  195: {
    marks: 'The dew is close to freezing. The last geese fly south, and chrysanthemums open.',
    food: [
      'Steam crabs, and serve them with black vinegar and shredded ginger.',
      'Steep a few dried chrysanthemums in a glass, and watch them open.',
    ],
    home: [
      'Bring tender plants indoors before the nights get colder.',
      'Take out the winter coats, and sew on any loose buttons.',
    ],
  },
  210: {
    marks: 'The last term of autumn brings the first frost, and the maples turn red.',
    food: [
      'Eat persimmons soft, with a spoon, or peel firm ones and hang them to dry.',
      'Score chestnuts and roast them, or braise them with chicken.',
    ],
    home: [
      'Run the heating for an hour, while there is still time to mend it.',
      'Press a few red leaves in a heavy book.',
    ],
  },
};
