import { counted } from './counted';

export const trouble = {
  crashed: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
  },
  unreadable: {
    title: 'Your calendar could not be read',
    message: 'Nothing has been changed or deleted. Try again, or restart the phone.',
  },
  newer: {
    title: 'Update Mistleaf to open your calendar',
    message: 'It was saved by a newer version. Nothing has been changed or deleted.',
  },
  saveFailed: 'Your latest changes are not saved. Check that the phone has free space.',
  damaged: (count: number): string =>
    `${counted(count, 'saved item')} could not be read. Nothing was deleted, and the rest is here.`,
};
