import { describe, expect, it } from 'vitest';

import { inscriptionFor } from './inscriptionFor';
import type { Layer } from './layer';
import { layersFor, layersOfLayout } from './layersFor';
import type { Layout } from './layout';
import type { Look } from './look';
import { PALETTE } from './palette';
import { smallLayersFor } from './smallLayersFor';
import { EVERY_LOOK } from './testing/everyLook';

const CLEAR_DAY: Look = { season: 'autumn', condition: 'clear', light: 'day', moonPhase: 180 };
const CROP = { x: 0.1, y: 0.6, width: 0.3, height: 0.2 };
const LAYOUT: Layout = {
  titleSide: 'left',
  moon: { x: 0.7, y: 0.25 },
  frames: { autumnLeaves: CROP, lamps: CROP, moonlight: CROP },
};

const imagesOf = (layers: Layer[]) => layers.filter((layer) => layer.kind === 'image');
const countDifferent = (stacks: Layer[][]) =>
  new Set(stacks.map((layers) => JSON.stringify(layers))).size;

function imageCalled(name: string, changes: Partial<Look> = {}) {
  return imagesOf(layersOfLayout(LAYOUT, { ...CLEAR_DAY, ...changes })).find(
    (layer) => layer.name === name,
  );
}

describe('layersFor', () => {
  const stacks = EVERY_LOOK.map((look) => layersFor(1, look));

  it('gives every look a stack of its own', () => {
    expect(countDifferent(stacks)).toBe(EVERY_LOOK.length);
  });

  it('moves at most three layers', () => {
    const moving = stacks.map((layers) => imagesOf(layers).filter(({ motion }) => motion).length);
    expect(Math.max(...moving)).toBeLessThanOrEqual(3);
  });

  it('starts from the snow painting in snow', () => {
    expect(layersFor(1, { ...CLEAR_DAY, condition: 'snow' })[0]).toMatchObject({
      name: 'snow',
      opacity: 1,
    });
  });

  it('puts cropped leaves back where they were painted', () => {
    expect(imageCalled('autumnLeaves')?.frame).toEqual(CROP);
  });

  it('asks for no leaves in a season that has none', () => {
    expect(imageCalled('winterLeaves', { season: 'winter' })).toBeUndefined();
  });

  it('lights the lamps only once the sun is down', () => {
    expect(imageCalled('lamps')).toBeUndefined();
    expect(imageCalled('lamps', { light: 'dusk' })).toBeDefined();
  });

  it.each([
    [0, 'moon0'],
    [96, 'moon8'],
    [180, 'moon15'],
    [359, 'moon0'],
  ])('shows a phase of %i° as %s', (moonPhase, name) => {
    expect(imageCalled(name, { light: 'night', moonPhase })?.opacity).toBe(1);
  });

  it('veils the moon in fog', () => {
    expect(imageCalled('moon15', { light: 'night', condition: 'fog' })?.opacity).toBeLessThan(0.6);
  });

  it('hides the moon in rain', () => {
    expect(imageCalled('moon15', { light: 'night', condition: 'rain' })).toBeUndefined();
  });

  it('casts moonlight on the water from a full moon, and none from a new one', () => {
    expect(imageCalled('moonlight', { light: 'night' })?.opacity).toBe(1);
    expect(imageCalled('moonlight', { light: 'night', moonPhase: 0 })).toBeUndefined();
  });
});

describe('smallLayersFor', () => {
  const stacks = EVERY_LOOK.map((look) => smallLayersFor(1, look));

  it('tells every look apart', () => {
    expect(countDifferent(stacks)).toBe(EVERY_LOOK.length);
  });

  it('never tints, fades or moves an image', () => {
    expect(
      imagesOf(stacks.flat()).filter(
        ({ tint, opacity, motion }) => tint || motion || opacity !== 1,
      ),
    ).toEqual([]);
  });
});

describe('inscriptionFor', () => {
  it('is not dimmed by the weather', () => {
    expect(inscriptionFor(1, { ...CLEAR_DAY, condition: 'fog' })).toEqual(
      inscriptionFor(1, CLEAR_DAY),
    );
  });

  it('writes the title pale at night', () => {
    const { layers } = inscriptionFor(1, { ...CLEAR_DAY, light: 'night' });
    expect(layers.find(({ name }) => name === 'title')?.tint).toBe(PALETTE.moonlight);
  });
});
