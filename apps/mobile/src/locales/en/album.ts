export const album = {
  title: 'Landscape album',
  progress: (seen: number, all: number): string => `${seen} of ${all} seen`,
  howToFill: 'Each page that you tear off adds its painting here.',
  unseen: (number: number): string => `Leaf ${number}, not seen yet`,
  firstSeen: (date: string): string => `First seen ${date}`,
  season: 'Season',
  weather: 'Weather',
  light: 'Light',
  changeLook: 'Change the look',
};
