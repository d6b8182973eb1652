import { counted } from './counted';

/** As in "12 events, 1 to-do and settings". */
function withSettings(tally: string[]): string {
  return tally.length > 0 ? `${tally.join(', ')} and settings` : 'settings';
}

export const backup = {
  tables: {
    events: { heading: 'Events', one: 'event' },
    todos: { heading: 'To-dos', one: 'to-do' },
    timetables: { heading: 'Timetables', one: 'timetable' },
    stamps: { heading: 'Stamps', one: 'stamp' },
    sightings: { heading: 'Album paintings', one: 'album painting' },
    cards: { heading: 'New Year cards', one: 'New Year card' },
  },
  password: {
    password: 'Password',
    again: 'Password again',
    show: 'Show password',
    advice: (least: number): string =>
      `At least ${least} characters, and longer is safer. Keep it well: nobody can open the backup without it, and it cannot be reset.`,
    tooShort: (least: number): string => `Use at least ${least} characters.`,
    different: 'The two passwords differ.',
  },
  make: {
    title: 'Back up',
    intro: (tally: string[]): string =>
      `Your ${withSettings(tally)} go into one locked file. Keep it away from this phone, or send it to your new one.`,
    leftOut: (count: number): string =>
      `${counted(count, 'saved item')} could not be read, and will not be in the backup.`,
    submit: 'Create backup',
    offered: (name: string): string =>
      `Before you rely on it, check that ${name} has arrived where you sent it.`,
    tooLarge: (megabytes: number): string =>
      `The backup would be over ${megabytes} MB, which is too large to restore. Delete some New Year cards and try again.`,
    failed: 'The backup could not be made. Check that the phone has free space, and try again.',
  },
  open: {
    intro:
      'Choose a file that ends in .mistleaf. You will see what it holds before anything on this phone changes.',
    choose: 'Choose a backup file',
    chooseAnother: 'Choose another file',
    submit: 'Open backup',
    locked: 'Wrong password or damaged file',
    empty: 'That file is empty. Send or download the backup again.',
    otherFile: 'That is not a Mistleaf backup. Look for a file that ends in .mistleaf.',
    newer: 'A newer version made this backup. Update Mistleaf to restore it.',
    invalid: 'This backup holds something that Mistleaf cannot read, so it cannot be restored.',
    unreadable: 'That file could not be read. Download it to this phone and try again.',
    tooLarge: (megabytes: number): string =>
      `That file is over ${megabytes} MB, which is larger than any Mistleaf backup.`,
  },
  restore: {
    title: 'Restore',
    madeAt: (date: string, time: string): string => `Backup of ${date}, at ${time}`,
    onPhone: 'This phone',
    inBackup: 'Backup',
    counts: (name: string, onPhone: number, inBackup: number): string =>
      `${name}: ${onPhone} on this phone, ${inBackup} in the backup`,
    footnote: 'The backup takes the place of what is here, settings too. The two are not merged.',
    submit: 'Restore this backup',
    question: 'Replace what is on this phone?',
    warning: (tally: string[]): string =>
      `This phone’s ${withSettings(tally)} will be replaced by what the backup holds. This cannot be undone.`,
    confirm: 'Replace everything',
    failed:
      'The backup could not be restored, and nothing has changed. Check that the phone has free space, and try again.',
    done: { title: 'Backup restored', message: 'Everything it held is now on this phone.' },
  },
};
