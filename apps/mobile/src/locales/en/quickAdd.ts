export const quickAdd = {
  title: 'Quick add',
  field: 'What and when',
  placeholder: 'A title, a day and a time',
  preview: 'Will be saved as',
  examplesTitle: 'For example',
  examples: ['Fri 3pm dentist', 'tomorrow 3-5pm tennis', 'trip dec 20-22'],
  examplesNote: 'Type them in any order. With no day or time, it goes on today.',
};
