import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { TERM_NAMES } from '../../locales/words/termNames';
import { fireGesture, openTab, tap } from '../../testing/actions';
import { launchApp, passTime, restartApp } from '../../testing/launchApp';
import { indices } from './board/grid';
import { fiveStones } from './fiveStones/fiveStones';
import { lanternsOut } from './lanternsOut/lanternsOut';
import { moonMerge } from './moonMerge/moonMerge';
import { pagoda } from './pagoda/pagoda';
import { sealPairs } from './sealPairs/sealPairs';
import { slidingLandscape } from './slidingLandscape/slidingLandscape';
import { after } from './testing/playing';
import {
  mirrorThePhone,
  solvePairs,
  solveSky,
  solveStreet,
  solveTray,
  solveYard,
  solveYear,
} from './testing/solvers';
import { turnOfYear } from './turnOfYear/turnOfYear';

const SEED = 'mist';

const inGridOf = (side) => (cell) =>
  new RegExp(`row ${Math.floor(cell / side) + 1}, column ${(cell % side) + 1}`);
const labelsLike = (pattern) =>
  screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

const LANTERN_ANSWER = solveStreet(lanternsOut.deal(SEED)).map(inGridOf(5));
const TWO_WASTED_TAPS = [12, 12].map(inGridOf(5));

async function openHub() {
  await openTab('Tools');
  await tap('Games');
}

/** Every deal comes from one seed, unless `newId` gives others. */
async function openGame(name, { newId = () => SEED, ...tables } = {}) {
  const phone = await launchApp({ services: { newId }, ...tables });
  await openHub();
  await tap(new RegExp(name));
  return phone;
}

/** By label, since finding each of a hundred moves by role is slow. */
function tapEach(labels) {
  for (const label of labels) fireEvent.press(screen.getByLabelText(label));
}

it.each([
  {
    name: 'Seal pairs',
    labels: solvePairs(sealPairs.deal(SEED)).map(inGridOf(4)),
    ending: 'Every pair is found.',
    best: 'Best: 8 turns',
  },
  {
    name: 'Sliding landscape',
    labels: solveTray(slidingLandscape.deal(SEED)).map(inGridOf(3)),
    ending: 'The painting is whole.',
    best: 'Best: 51 moves',
  },
  {
    name: 'Lanterns out',
    labels: LANTERN_ANSWER,
    ending: 'Every lantern is out.',
    best: 'Best: 6 taps',
  },
  {
    name: 'Moon merge',
    labels: solveSky(moonMerge.deal(SEED)).map((direction) => `Slide ${direction}`),
    ending: 'The moon is full.',
    best: 'Best: 654 points',
  },
  {
    name: 'Pagoda',
    labels: solveYard(pagoda.deal(SEED)).map(
      (post) => [/Left post/, /Middle post/, /Right post/][post],
    ),
    ending: 'The pagoda stands.',
    best: 'Best: 31 moves',
  },
  {
    name: 'Turn of the year',
    labels: solveYear(turnOfYear.deal(SEED)).map((term) => TERM_NAMES[term].english),
    ending: 'The year has come round.',
    best: 'Best: 0 slips',
  },
])('plays $name to a win whose best outlasts a restart', async ({ name, labels, ending, best }) => {
  const phone = await openGame(name);
  tapEach(labels);
  expect(screen.getByText(ending)).toBeOnTheScreen();

  await restartApp(phone);
  await openHub();
  expect(screen.getByText(best)).toBeOnTheScreen();
});

describe('the frame', () => {
  it('marks a better score as the new best', async () => {
    await openGame('Lanterns out', { bests: [{ game: 'lanternsOut', score: 7 }] });
    tapEach(LANTERN_ANSWER);
    expect(screen.getByLabelText('New best: 6')).toBeOnTheScreen();
  });

  it('keeps the best after a worse score', async () => {
    await openGame('Lanterns out', { bests: [{ game: 'lanternsOut', score: 7 }] });
    tapEach([...TWO_WASTED_TAPS, ...LANTERN_ANSWER]);
    expect(labelsLike(/^(Taps|Best)/)).toEqual(['Taps: 8', 'Best: 7']);
  });

  it('takes no more moves once a game is over', async () => {
    await openGame('Lanterns out');
    tapEach([...LANTERN_ANSWER, ...TWO_WASTED_TAPS]);
    expect(screen.getByLabelText('Taps: 6')).toBeOnTheScreen();
  });

  it('starts afresh on Play again', async () => {
    await openGame('Lanterns out');
    tapEach(LANTERN_ANSWER);
    await tap('Play again');
    expect(labelsLike(/^(Taps|Best)/)).toEqual(['Taps: 0', 'Best: 6']);
  });

  it('deals another puzzle on New game', async () => {
    let count = 0;
    await openGame('Lanterns out', { newId: () => `id-${count++}` });
    const first = labelsLike(/^Lit/);
    await tap('New game');
    expect(labelsLike(/^Lit/)).not.toEqual(first);
  });

  it('ticks at each move, and thuds at the last', async () => {
    const phone = await openGame('Lanterns out');
    tapEach(LANTERN_ANSWER);
    expect(phone.haptics.felt).toEqual(['tick', 'tick', 'tick', 'tick', 'tick', 'thud']);
  });
});

describe('Five stones', () => {
  async function playMatchThatIs(ending) {
    const match = indices(100)
      .map((seed) => fiveStones.deal(`${seed}`))
      .find(
        (each) => fiveStones.endingOf(after(fiveStones, each, mirrorThePhone(each))) === ending,
      );
    await openGame('Five stones', { newId: () => match.seed });
    tapEach(mirrorThePhone(match).map(inGridOf(9)));
  }

  it('saves a best when the player wins', async () => {
    await playMatchThatIs('won');
    expect(screen.getByText('Five in a row. You win.')).toBeOnTheScreen();
    expect(screen.getByLabelText(`New best: ${labelsLike(/^Black/).length}`)).toBeOnTheScreen();
  });

  it('saves none when the phone wins', async () => {
    await playMatchThatIs('lost');
    expect(screen.getByText('The phone has five in a row.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best: None yet')).toBeOnTheScreen();
  });

  it('tells a screen reader where the phone played', async () => {
    await openGame('Five stones');
    tapEach(['Empty, row 5, column 5', 'Aimed, row 5, column 5']);
    const spot = labelsLike(/^White/)[0].replace('White, ', '');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `The phone played ${spot}. Tap a crossing to aim`,
    );
  });
});

describe('a swipe in Moon merge', () => {
  async function swipe(translation, ending = State.END) {
    fireGesture('sky', [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: ending, ...translation },
    ]);
    await passTime(0);
  }

  it.each([
    ['Slide left', { translationX: -60, translationY: 20 }],
    ['Slide down', { translationX: -20, translationY: 60 }],
  ])('does the same as the button %s', async (button, translation) => {
    await openGame('Moon merge');
    await tap(button);
    const byButton = labelsLike(/^Row/);
    await tap('New game');
    await swipe(translation);
    expect(labelsLike(/^Row/)).toEqual(byButton);
  });

  it('moves nothing when the system takes the touch', async () => {
    await openGame('Moon merge');
    const dealt = labelsLike(/^Row/);
    await swipe({ translationX: -60 }, State.CANCELLED);
    expect(labelsLike(/^Row/)).toEqual(dealt);
  });
});

it('names no seal to a screen reader until its card is turned', async () => {
  await openGame('Seal pairs');
  await tap('Face down, row 1, column 1');
  expect(labelsLike(/^(?!Face down).*, row/)).toEqual(['Meal, row 1, column 1']);
});

it('says why a roof of the pagoda is refused', async () => {
  await openGame('Pagoda');
  tapEach([/from the top: 3, 4, 5/, /from the top: 1, 2/]);
  expect(screen.getByText('That roof is too wide to rest there')).toBeOnTheScreen();
});
