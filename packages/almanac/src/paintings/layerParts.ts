import { type FillLayer, type Frame, type ImageLayer, PAINTING_SIZE } from './layer';
import type { Layout, SparseImage } from './layout';

const WHOLE_FRAME: Frame = { x: 0, y: 0, width: 1, height: 1 };

type Finish = Partial<Pick<ImageLayer, 'frame' | 'opacity' | 'tint' | 'motion'>>;

export function ownLayer(name: string, finish: Finish = {}): ImageLayer {
  return { kind: 'image', set: 'own', name, frame: WHOLE_FRAME, opacity: 1, ...finish };
}

export function sharedLayer(name: string, finish: Finish = {}): ImageLayer {
  return { ...ownLayer(name, finish), set: 'shared' };
}

/** The layer, if the painting has that image. */
export function sparseLayers(layout: Layout, name: SparseImage, finish: Finish = {}): ImageLayer[] {
  const frame = layout.frames[name];
  return frame ? [ownLayer(name, { ...finish, frame })] : [];
}

export function fillLayer(color: string, opacity: number): FillLayer {
  return { kind: 'fill', color, opacity };
}

/** A square of `size` pixels about the moon. */
export function frameAroundMoon({ moon }: Layout, size: number): Frame {
  const width = size / PAINTING_SIZE.width;
  const height = size / PAINTING_SIZE.height;
  return { x: moon.x - width / 2, y: moon.y - height / 2, width, height };
}
