import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { fillIn, openTab, tap } from '../../testing/actions';
import { launchApp, passTime, restartApp } from '../../testing/launchApp';

const saveButton = () => screen.getByRole('button', { name: 'Save' });
const savedCard = () => screen.queryByRole('button', { name: 'Share “Be well”' });

async function openCards() {
  await openTab('Tools');
  await tap(/New Year card/);
}

/** Plays the phone's part: every image loads, and the painting fades in. */
async function loadPainting() {
  screen.UNSAFE_getAllByType(Image).forEach((image) => fireEvent(image, 'loadEnd'));
  await passTime(1000);
}

async function editing() {
  const phone = await launchApp();
  await openCards();
  await tap('Make a card');
  await tap('Greeting', 'radio');
  await fillIn('Your greeting', 'Be well');
  await loadPainting();
  return phone;
}

async function chooseLook(name) {
  await tap('Look', 'radio');
  await tap(name, 'radio');
}

async function withSavedCard() {
  const phone = await editing();
  await tap('Save');
  return phone;
}

async function deleteCard() {
  await tap('Delete “Be well”');
  await tap('Delete');
}

describe('a new card', () => {
  it('shows the greeting', async () => {
    await editing();
    expect(screen.getByText('Be well')).toBeOnTheScreen();
  });

  it('shows the coming year', async () => {
    await editing();
    expect(screen.getByText('2027 · Year of the Goat')).toBeOnTheScreen();
  });

  it('takes the chosen painting and look', async () => {
    await editing();
    await tap('Painting', 'radio');
    await tap('An Old Plum by the Water', 'radio');
    await chooseLook('Snow');
    expect(screen.getByLabelText('An Old Plum by the Water: spring, snow, day')).toBeOnTheScreen();
  });

  it('cannot be saved until a new look has loaded', async () => {
    await editing();
    await chooseLook('Night');
    expect(saveButton()).toBeDisabled();
    await loadPainting();
    expect(saveButton()).toBeEnabled();
  });

  it('can still be saved after the same look is chosen again', async () => {
    await editing();
    await chooseLook('Spring');
    expect(saveButton()).toBeEnabled();
  });

  it('needs a greeting', async () => {
    const phone = await editing();
    await fillIn('Your greeting', '  ');
    await tap('Painting', 'radio');
    await tap('Save');
    expect(screen.getByText('Write a greeting.')).toBeOnTheScreen();
    expect(await phone.photos.names()).toEqual([]);
  });

  it('can be shared without being saved', async () => {
    const phone = await editing();
    await tap('Share');
    expect(phone.files.shared).toMatchObject([{ mimeType: 'image/jpeg' }]);
    expect(await phone.photos.names()).toEqual([]);
  });

  it('is saved once by a double tap', async () => {
    const phone = await editing();
    fireEvent.press(saveButton());
    await tap('Save');
    expect(await phone.photos.names()).toHaveLength(1);
  });

  it('stays in the editor when it cannot be saved', async () => {
    const phone = await editing();
    phone.photos.writesLeft = 0;
    await tap('Save');
    expect(screen.getByText(/^The card could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your greeting')).toHaveDisplayValue('Be well');
  });

  it('is not dropped without a question', async () => {
    await editing();
    await tap('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a saved card', () => {
  it('can be shared again after a restart', async () => {
    const phone = await withSavedCard();
    await restartApp(phone);
    await openCards();
    await tap('Share “Be well”');
    expect(phone.files.shared.map(({ bytes }) => bytes)).toEqual([
      ...phone.photos.contents.values(),
    ]);
  });

  it('is deleted with its photo', async () => {
    const phone = await withSavedCard();
    await deleteCard();
    expect(savedCard()).toBeNull();
    expect(await phone.photos.names()).toEqual([]);
  });

  it('keeps its photo if its deletion cannot be saved', async () => {
    const phone = await withSavedCard();
    phone.storage.writesLeft = 0;
    await deleteCard();
    expect(await phone.photos.names()).toHaveLength(1);
  });

  it('says so when its photo is lost', async () => {
    const phone = await withSavedCard();
    phone.photos.contents.clear();
    await restartApp(phone);
    await openCards();
    expect(screen.getByText('This card’s picture is missing.')).toBeOnTheScreen();
    expect(savedCard()).toBeDisabled();
  });
});
