import { randomStream } from '@mistleaf/almanac/chance/random';
import { expect, it } from 'vitest';

import { into, scaled, together } from '../../ink/deposit';
import type { Point } from '../../ink/geometry';
import { inkOn, lampOn, landOn, mistOn, waterOn } from '../../ink/marks';
import { shift, through } from '../../ink/path';
import { boxOfMarks, indexAt } from '../../ink/plate';
import { fillShape } from '../../ink/shape';
import { newSheet } from '../../ink/sheet';
import { pixelAt } from '../../testing/measures';
import { nightPicture } from './airPictures';
import { fogPicture } from './fog';
import { snowPicture } from './inkPictures';
import { lamplight, moonlight } from './lights';
import { seasonWash } from './seasonWash';
import { surveyOf } from './survey';

const NEAR_CLIFF = { x: 200, y: 500 };
const FAR_HILL = { x: 900, y: 1300 };
const SKY = { x: 700, y: 500 };
const CLOUD = { x: 1100, y: 500 };
const POND = { x: 700, y: 1900 };

const squareAt = ({ x, y }: Point) => shift(through('-100,-100 100,-100 100,100 -100,100'), x, y);
const sheet = newSheet();

function paintLand(center: Point, distance: number) {
  const there = { ...sheet, distance };
  fillShape(
    together(landOn(there), scaled(inkOn(there, 0), 0.3), into(sheet.turf)),
    squareAt(center),
  );
}

paintLand(FAR_HILL, 0.9);
paintLand(NEAR_CLIFF, 0.1);
fillShape(mistOn(sheet), squareAt(CLOUD));
fillShape(waterOn(sheet), squareAt(POND));
fillShape(lampOn(sheet), through('300,1500 316,1500 316,1516 300,1516'));
const survey = surveyOf(sheet, randomStream('test'));
const fog = fogPicture(sheet, randomStream('test'));

it('loses the distance in fog, though it is low on the page', () => {
  expect(pixelAt(fog, FAR_HILL).cover).toBeGreaterThan(0.6);
});

it('spares the foreground from fog, though it is high on the page', () => {
  expect(pixelAt(fog, NEAR_CLIFF).cover).toBeLessThan(0.15);
});

it('leaves snowy land white under a washed sky', () => {
  const snow = snowPicture(sheet, survey, randomStream('test'));
  expect(pixelAt(snow, NEAR_CLIFF).green).toBeGreaterThan(240);
  expect(pixelAt(snow, SKY).green).toBeLessThan(220);
});

it('keeps mist luminous at night', () => {
  const night = nightPicture(survey);
  expect(pixelAt(night, CLOUD).cover).toBeLessThan(pixelAt(night, SKY).cover - 0.2);
});

it('washes turf green in summer and rust in autumn', () => {
  const summer = pixelAt(seasonWash(survey, 'summer'), NEAR_CLIFF);
  const autumn = pixelAt(seasonWash(survey, 'autumn'), NEAR_CLIFF);
  expect(summer.green).toBeGreaterThan(summer.red + 30);
  expect(autumn.red).toBeGreaterThan(autumn.green + 30);
});

it('spreads a glow around a lit window', () => {
  const { cover } = lamplight(sheet);
  expect(cover[indexAt(308, 1508)]).toBeGreaterThan(0.9);
  expect(cover[indexAt(330, 1508)]).toBeGreaterThan(0.1);
});

it('lays the moon’s path on water only', () => {
  const path = boxOfMarks(moonlight(sheet, SKY, randomStream('test')).cover);
  expect(path?.top).toBeGreaterThanOrEqual(POND.y - 100);
  expect(path?.bottom).toBeLessThanOrEqual(POND.y + 101);
});
