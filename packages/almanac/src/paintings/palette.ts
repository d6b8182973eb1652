/** Colours that the painter ships its images in, and that the looks build on. */
export const PALETTE = {
  paper: '#f3eee1',
  ink: '#191a1c',
  cinnabar: '#b3342a',
  overcast: '#1e272f',
  night: '#050d1f',
  afterglow: '#f5a468',
  moonlight: '#f6f0d8',
  snow: '#fdfdfb',
};
