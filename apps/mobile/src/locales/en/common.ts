export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Joins the parts that are there, as in "9:30 · Room 12". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export const common = {
  appName: 'Mistleaf',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  ok: 'OK',
  save: 'Save',
  delete: 'Delete',
  tryAgain: 'Try again',
  less: (what: string): string => `Decrease ${what}`,
  more: (what: string): string => `Increase ${what}`,
  tabs: {
    Today: 'Today',
    Calendar: 'Calendar',
    Timetables: 'Timetables',
    Tools: 'Tools',
    Settings: 'Settings',
  },
  leave: {
    title: 'Discard your changes?',
    discard: 'Discard',
    stay: 'Keep editing',
  },
  pickers: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    chooseYear: 'Choose a year',
    chooseMonth: 'Choose a month',
    hour: 'Hour',
    minute: 'Minute',
    minuteEarlier: 'One minute earlier',
    minuteLater: 'One minute later',
    halfOfDay: 'Morning or afternoon',
    colour: 'Colour',
  },
  pigments: {
    indigo: 'Indigo',
    vermilion: 'Vermilion',
    ochre: 'Ochre',
    pine: 'Pine',
    teal: 'Teal',
    plum: 'Plum',
    rose: 'Rose',
    slate: 'Slate',
  },
};
