import type { Drawing } from '../hand/drawing';

const HORN: Drawing = {
  horn: { wash: 'horn', shape: '0,2 -8,2 -17,-1 -22,-7 -19,-14 / -19,-8 -15,-4.4 -8,-3 0,-2.6' },
  rings: {
    brush: 'straw',
    width: 1.1,
    from: '-1.4,-2.8 -2.4,-0.6 -1.8,2',
    to: '-15,-4.4 -16,-3.4 -17,-1',
    count: 8,
  },
  outerEdge: { brush: 'fold', width: 2, strokes: ['1,2 -8,2 -17,-1 -22,-7 -18.6,-15'] },
  innerEdge: { brush: 'scrub', width: 1.3, strokes: ['0,-2.6 -8,-3 -15,-4.4 -19,-8 -19,-14'] },
};

/** Held up out of the water, and turned a little towards us. Its origin is between the horns. */
const LIFTED_HEAD: Drawing = {
  farHorn: { drawing: HORN, at: '3,-0.6', stretch: -0.55, tilt: -24 },
  skull: {
    wash: 'horn',
    shape: '-4,-1 2,-2 10,1.6 20,5 23,9 20,13.4 10,14.6 0,14 -6,7 -4,-1',
  },
  jaw: { brush: 'brimming', width: [9, 11, 7, 3], strokes: ['-2,5 2,9.6 9,11 16,12'] },
  brow: { brush: 'wet', width: [7, 8.6, 6, 5.4], strokes: ['-1,1.4 5,3.4 11,5.6 15.4,7.2'] },
  nose: { brush: 'wet', width: [1.6, 3.6, 2], strokes: ['19,5 21.6,7.4 21.6,10.4'] },
  lip: { brush: 'fold', width: 1.4, strokes: ['22,11.6 19,13.6 13,14'] },
  eyelid: { wash: 'horn', shape: '3.6,7.4 5.6,5.8 7.8,7.4 / 5.8,8.6 3.6,7.4' },
  eye: { brush: 'jet', width: [2.2, 2.4], strokes: ['5.4,7 6.2,7.2'] },
  ear: { brush: 'quill', width: 6, strokes: ['-3,6 -9,7 -15,10.6'] },
  horn: { drawing: HORN, at: '-1.4,0', tilt: 4 },
  poll: { brush: 'wet', width: [4, 6.6, 4], strokes: ['-3,0.4 0.6,-0.6 5,0.4'] },
};

/** He has his back to us and his hat slung on it, and plays a flute. His origin is his seat. */
const BOY: Drawing = {
  shin: { wash: 'skin', shape: '10,6 / 18,4 / 15,13 10,20 / 14,26 / 9,25 5,21 / 7,13 10,6' },
  shinLines: { brush: 'fold', width: 1.5, strokes: ['18,5 15,13 10,20 / 14,26', '10,8 7,13 5,21'] },
  shorts: { wash: 'hemp', shape: '-13,-7 / 8,-9 16,-4 20,5 / 9,9 / 2,3 -12,2' },
  shortsLine: { brush: 'line', width: 2.4, strokes: ['7,-9 16,-4 20,5', '1,-3 8,1 10,7'] },
  forearms: {
    brush: 'flesh',
    width: [5, 4.4, 3, 4],
    strokes: ['13,-20 19,-26 19,-34', '12,-28 24,-25 31,-31'],
  },
  armLines: {
    brush: 'fold',
    width: 1.4,
    strokes: ['14,-17 21,-24 / 21,-33', '18,-23 25,-23 / 32,-30'],
  },
  jacket: {
    wash: 'robe',
    shape: '0,-35 -9,-29 -13,-17 -16,-4 / 0,-3 10,-7 / 9,-17 / 14,-16 / 17,-24 / 8,-33',
  },
  creases: {
    brush: 'line',
    width: 2.4,
    strokes: ['-12,-16 -17,-3 / -6,-4 2,-3 11,-7', '7,-34 13,-29 17,-24 / 14,-16 / 7,-19 10,-8'],
  },
  cheek: { brush: 'flesh', width: [9, 12, 9], strokes: ['5,-42 6,-38'] },
  hair: { brush: 'wet', width: [6, 11, 7], strokes: ['8,-47 2,-45 0,-39'] },
  tuft: { brush: 'fold', width: 3.4, strokes: ['1,-49 -1,-54 -5,-56', '2,-49 3,-55'] },
  hat: { wash: 'rushes', shape: '-7,-38 -1,-30 -3,-17 -11,-9 -19,-13 -20,-25 -15,-35 -7,-38' },
  plaiting: {
    brush: 'straw',
    width: 1.2,
    from: '-20,-26 -14,-32 -6,-37',
    to: '-20,-26 -17,-17 -11,-10',
    count: 9,
  },
  brim: { brush: 'line', width: 2.2, strokes: ['-9,-38 -1,-31 -3,-17 -12,-9'] },
  crown: {
    brush: 'fold',
    width: 2.6,
    strokes: ['-24,-27 -16,-33 -7,-39', '-23,-28 -19,-17 -12,-8'],
  },
  flute: { brush: 'post', width: 2.2, strokes: ['10,-37 46,-29'] },
};

/** The buffalo is 100 units long, and wades to its belly. Its origin is on the water. */
export const HERD_BOY: Drawing = {
  reflection: {
    brush: 'water',
    width: 6,
    strokes: ['-46,1 -8,2.6 30,1', '-38,6 -12,6.6 18,6', '22,4.4 52,4', '-24,11 6,11'],
  },
  barrel: {
    wash: 'wetHide',
    shape: '-48,4 -46,-11 -39,-21 -28,-24 -12,-22 5,-27 17,-23 30,-25 / 35,-11 / 27,-4 24,4',
  },
  ribs: { brush: 'pool', width: [6, 15, 13, 4], strokes: ['0,-19 -12,-16 -21,-9 -22,-2'] },
  haunch: { brush: 'brimming', width: [7, 15, 14, 8], strokes: ['-22,-20 -33,-17 -39,-10 -41,-3'] },
  shoulder: { brush: 'brimming', width: [7, 16, 14, 7], strokes: ['1,-23 9,-18 13,-10 12,-3'] },
  neck: { brush: 'sweep', width: [5, 9, 3], strokes: ['24,-22 26,-13 21,-3'] },
  spine: {
    brush: 'wet',
    width: [1.4, 4.6, 3, 1],
    strokes: ['-43,-15 -37,-21 -28,-23 -18,-21.6', '-6,-22 5,-25.6 13,-24 21,-21'],
  },
  tail: { brush: 'fold', width: 3.4, strokes: ['-41,-18 -48,-14 -52,-7 -57,-4 -62,-7'] },
  switch: { brush: 'dark', width: [1, 3.4, 0.4], strokes: ['-57,-4 -63,-7 -66,-14'] },
  head: { drawing: LIFTED_HEAD, at: '32,-27', scale: 1.05, tilt: 2 },
  wake: {
    brush: 'ripple',
    width: 0.7,
    strokes: [
      '-72,1 -58,0.4 -46,2 -30,2.6',
      '6,2.6 20,3 33,1.4 44,2',
      '-2,9 22,8 42,8.6 58,6.6',
      '-84,7 -66,6.4 -50,9 -34,9.6',
    ],
  },
  boy: { drawing: BOY, at: '-20,-23', scale: 0.47, tilt: -4 },
};
