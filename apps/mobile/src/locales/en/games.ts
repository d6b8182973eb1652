import { counted } from './counted';

/** Rows and columns count from 0 in the rules, and from 1 when spoken. */
interface Spot {
  row: number;
  column: number;
}

function at({ row, column }: Spot): string {
  return `row ${row + 1}, column ${column + 1}`;
}

const POSTS = ['Left post', 'Middle post', 'Right post'];

export const games = {
  title: 'Games',
  restart: 'New game',
  again: 'Play again',
  best: 'Best',
  newBest: 'New best',
  noBest: 'None yet',
  bestOf: (score: number, unit: string): string => `Best: ${counted(score, unit)}`,

  sealPairs: {
    name: 'Seal pairs',
    blurb: 'Remember the seals',
    rules: 'Turn over two cards at a time, and find all eight pairs of seals.',
    seal: '雙',
    score: 'Turns',
    unit: 'turn',
    won: 'Every pair is found.',
    found: (count: number, all: number): string => `${count} of ${all} pairs found`,
    faceDown: (spot: Spot): string => `Face down, ${at(spot)}`,
    faceUp: (seal: string, spot: Spot): string => `${seal}, ${at(spot)}`,
    paired: (seal: string, spot: Spot): string => `${seal}, paired, ${at(spot)}`,
  },

  slidingLandscape: {
    name: 'Sliding landscape',
    blurb: 'Mend today’s painting',
    rules: 'Tap a tile to slide it towards the gap, until today’s painting is whole.',
    seal: '山',
    score: 'Moves',
    unit: 'move',
    won: 'The painting is whole.',
    inPlace: (count: number, all: number): string => `${count} of ${all} tiles in place`,
    tile: (number: number, spot: Spot): string => `Tile ${number}, ${at(spot)}`,
    gap: (spot: Spot): string => `The gap is at ${at(spot)}`,
  },

  lanternsOut: {
    name: 'Lanterns out',
    blurb: 'Darken the street',
    rules: 'A tap switches a lantern and the four next to it. Put them all out.',
    seal: '幽',
    score: 'Taps',
    unit: 'tap',
    won: 'Every lantern is out.',
    stillLit: (count: number): string => `${counted(count, 'lantern')} still lit`,
    lantern: (lit: boolean, spot: Spot): string => `${lit ? 'Lit' : 'Dark'} lantern, ${at(spot)}`,
  },

  moonMerge: {
    name: 'Moon merge',
    blurb: 'Wax to the full moon',
    rules: 'Swipe to slide the moons. Two alike wax into one, and night 15 is full.',
    seal: '月',
    score: 'Points',
    unit: 'point',
    won: 'The moon is full.',
    lost: 'No moon can move.',
    fullest: (night: number): string => `Your fullest moon is night ${night}`,
    risen: (spot: Spot): string => `A moon rose at ${at(spot)}`,
    row: (row: number, nights: (number | undefined)[]): string =>
      `Row ${row + 1}: ${nights.map((night) => night ?? 'empty').join(', ')}`,
    slide: { left: 'Slide left', up: 'Slide up', down: 'Slide down', right: 'Slide right' },
  },

  fiveStones: {
    name: 'Five stones',
    blurb: 'Play against the phone',
    rules: 'Set five black stones in a straight line before the phone sets five white.',
    seal: '五',
    score: 'Stones',
    unit: 'stone',
    won: 'Five in a row. You win.',
    lost: 'The phone has five in a row.',
    drawn: 'A draw: no line is left.',
    aim: 'Tap a crossing to aim',
    confirm: 'Tap it again to set your stone',
    reply: (spot: Spot): string => `The phone played ${at(spot)}`,
    states: { black: 'Black', white: 'White', aimed: 'Aimed', empty: 'Empty' },
    point: (state: string, spot: Spot): string => `${state}, ${at(spot)}`,
  },

  pagoda: {
    name: 'Pagoda',
    blurb: 'Move the roofs',
    rules: 'Stack the roofs on the right-hand post. None may rest on a smaller one.',
    seal: '塔',
    score: 'Moves',
    unit: 'move',
    won: 'The pagoda stands.',
    lift: 'Tap a post to lift its top roof',
    lower: 'Tap a post to set the roof down',
    tooWide: 'That roof is too wide to rest there',
    post: (post: number, roofs: number[]): string =>
      `${POSTS[post]}, ${roofs.length > 0 ? `roof sizes from the top: ${roofs.join(', ')}` : 'bare'}`,
  },

  turnOfYear: {
    name: 'Turn of the year',
    blurb: 'Order the solar terms',
    rules: 'Tap the solar terms in the order they come, from spring to winter.',
    seal: '年',
    score: 'Slips',
    unit: 'slip',
    won: 'The year has come round.',
    first: 'Which of these six comes first?',
    next: (term: string): string => `Which comes after ${term}?`,
    later: (term: string): string => `${term} comes later`,
    placed: (term: string): string => `${term}, placed`,
    wheel: (count: number, all: number): string => `${count} of ${all} terms placed`,
  },
};
