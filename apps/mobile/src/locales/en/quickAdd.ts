export const quickAdd = {
  title: 'Quick add',
  field: 'What and when',
  placeholder: 'A title, a day and a time',
  preview: 'Will be saved as',
  examplesTitle: 'For example',
  examples: ['Fri 3pm dentist', 'tomorrow 3-5pm tennis', 'trip dec 20-22'],
  examplesNote: (day = 'today'): string =>
    `Type them in any order. With no day or time, it goes on ${day}.`,
  unclear: (words: string, monthFirst: string, dayFirst: string): string =>
    `“${words}” could be ${monthFirst} or ${dayFirst}, so it stays in the title. If it is the date, type the month’s name.`,
};
