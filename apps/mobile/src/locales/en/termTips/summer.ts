import type { TermTips } from './termTip';

export const summerTips: TermTips = {
  45: {
    marks: 'Frogs call from the paddies, and everything sown in spring starts to shoot up.',
    food: [
      'Simmer eggs in tea, soy sauce and star anise, with their shells cracked.',
      'Shell young broad beans, and fry them with spring onion.',
    ],
    home: [
      'Change the heavy quilt for a light one.',
      'Children were once weighed on this day. Mark their height on the door frame instead.',
    ],
  },
  60: {
    marks: 'The ears of wheat begin to fill, but are not yet ripe.',
    food: [
      'Blanch bitter greens, and dress them with garlic and vinegar.',
      'Loquats and mulberries last only weeks. Buy a few at a time.',
    ],
    home: [
      'Tie up beans and tomatoes before their own weight bends them.',
      'Empty the saucers under pots, where mosquitoes breed.',
    ],
  },
  75: {
    marks: 'The busiest days in the fields: wheat is cut, and rice is planted out.',
    food: [
      'Layer green plums with their weight in sugar, for a syrup by autumn.',
      'Wrap sticky rice in bamboo leaves for the Dragon Boat Festival.',
    ],
    home: [
      'Hang a bunch of mugwort by the door for its scent.',
      'Leave a gap between furniture and outside walls, ahead of the damp weeks.',
    ],
  },
  90: {
    marks: 'The sun stands at its highest in the north, on the longest day of the year.',
    food: [
      'Eat solstice noodles, rinsed cold, with cucumber and sesame paste.',
      'Chill lychees or bayberries, and serve them after dark.',
    ],
    home: [
      'Hang a bamboo blind on the sunniest window.',
      'Measure a stick’s shadow at noon, and keep the figure for the winter solstice.',
    ],
  },
  105: {
    marks: 'The wind itself turns warm, and crickets move into the shade of the walls.',
    food: [
      'Boil mung beans until they split, sweeten them lightly, and chill.',
      'Slice young lotus root thin, blanch it, and toss it with ginger and vinegar.',
    ],
    home: [
      'On a dry day, air books and stored clothes in the shade.',
      'Wash the fan’s blades and the air conditioner’s filter.',
    ],
  },
  120: {
    marks: 'The hottest days of the year, with fireflies at dusk and sudden storms.',
    food: [
      'Cool a whole watermelon in a basin of water, and pickle its rind afterwards.',
      'Keep a jug of roasted barley tea in the fridge.',
    ],
    home: [
      'Open the windows at dawn, and close them and the curtains by mid-morning.',
      'Sprinkle water on the step or balcony as the sun goes down.',
    ],
  },
};
