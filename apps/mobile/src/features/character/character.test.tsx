import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { fireGesture, tap } from '../../testing/actions';
import { launchApp, passTime } from '../../testing/launchApp';
import { guidesOf } from './guides';

/** The square's size in points, on the wide screen that tests have. */
const SQUARE = 480;
const [FIRST_STROKE, SECOND_STROKE] = guidesOf('人');

async function openCharacter() {
  await launchApp({ now: '2027-02-20T08:00' });
  await tap(/rén/);
}

async function drag(testId, touches) {
  // A gesture takes up the last render's callbacks a moment after that render.
  await passTime(0);
  fireGesture(testId, [
    { state: State.BEGAN, ...touches[0] },
    ...touches.map((touch) => ({ state: State.ACTIVE, ...touch })),
  ]);
  await passTime(20);
}

function rubToAndFro(times) {
  const touches = Array.from({ length: times }, (_, at) => ({ translationX: (at % 2) * 200 }));
  return drag('ink-stone', touches);
}

function trace(guide) {
  return drag(
    'tracing-paper',
    guide.map(({ x, y }) => ({ x: x * SQUARE, y: y * SQUARE })),
  );
}

async function openPaper() {
  await openCharacter();
  await rubToAndFro(20);
}

it('keeps the paper back until the ink meter is full', async () => {
  await openCharacter();
  await rubToAndFro(10);
  expect(screen.getByRole('progressbar', { name: 'Ink' })).toHaveAccessibilityValue({ now: 50 });
});

it('moves on after a stroke that follows its guide', async () => {
  await openPaper();
  await trace(FIRST_STROKE);
  expect(screen.getByText('Stroke 2 of 2')).toBeOnTheScreen();
});

it('shows the way again after a stroke out of order', async () => {
  await openPaper();
  await trace(SECOND_STROKE);
  expect(screen.getByText(/Not quite/)).toBeOnTheScreen();
});

it('shows on Today once every stroke is traced', async () => {
  await openPaper();
  await trace(FIRST_STROKE);
  await trace(SECOND_STROKE);
  await tap('Done');
  expect(screen.getByRole('button', { name: /Traced/ })).toBeOnTheScreen();
});

it('lets a screen reader grind and write', async () => {
  await openCharacter();
  for (const name of ['Ink stone', 'Tracing paper', 'Tracing paper']) {
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction');
  }
  await passTime(0);
  expect(screen.getByText('Today’s character is done')).toBeOnTheScreen();
});
