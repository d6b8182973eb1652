import { expect, it } from 'vitest';

import { canvasBox } from '../../components/painting/canvasBox';
import { cameraAt, CLOSEST } from './camera';

const PHONE = { width: 390, height: 844 };
const MOMENTS = Array.from({ length: 121 }, (_, at) => at / 120);

const canvasFor = ({ width, height }) =>
  canvasBox({ width: width * CLOSEST, height: height * CLOSEST });

it.each([PHONE, { width: 320, height: 568 }, { width: 1180, height: 820 }])(
  'never shows the edge of the paper at $width × $height',
  (view) => {
    const canvas = canvasFor(view);
    const margins = MOMENTS.map((progress) => cameraAt(progress, canvas, view)).flatMap(
      ({ x, y, scale }) => [
        canvas.width * scale - view.width - 2 * Math.abs(x),
        canvas.height * scale - view.height - 2 * Math.abs(y),
      ],
    );
    expect(Math.min(...margins)).toBeGreaterThan(-0.001);
  },
);

it('travels from the foreground to the peaks', () => {
  const [early, late] = [0.15, 0.85].map((progress) => cameraAt(progress, canvasFor(PHONE), PHONE));
  expect(late.y - early.y).toBeGreaterThan(PHONE.height / 3);
});
