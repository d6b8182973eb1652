export const calm = {
  sound: 'Sound',
  sounds: { river: 'River', rain: 'Rain', music: 'Music' },
  start: 'Start',
  leave: 'Back to Today',
  running: 'A calm minute',
};
