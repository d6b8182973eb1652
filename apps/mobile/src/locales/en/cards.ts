export const cards = {
  title: 'New Year cards',
  add: 'Make a card',
  none: {
    title: 'No cards yet',
    message:
      'Pick a painting, write a greeting and send it. As your album grows, so does the choice.',
  },
  editorTitle: 'New card',
  panel: 'What to change',
  panels: { painting: 'Painting', look: 'Look', greeting: 'Greeting' },
  greeting: 'Your greeting',
  firstGreeting: 'Happy New Year',
  noGreeting: 'Write a greeting.',
  tooLong: (most: number): string => `Use ${most} characters or fewer.`,
  tooManyLines: (most: number): string => `Use ${most} lines or fewer.`,
  /** "Spring", which is pasted on doors at the New Year. */
  seal: '春',
  share: 'Share',
  shareCard: (greeting: string): string => `Share “${greeting}”`,
  deleteCard: (greeting: string): string => `Delete “${greeting}”`,
  deleteQuestion: 'Delete this card?',
  fileName: 'New-Year-card.jpg',
  lost: 'This card’s picture is missing.',
  saveFailed: 'The card could not be saved. Check that the phone has free space, and try again.',
  shareFailed: 'The card could not be shared. Check that the phone has free space, and try again.',
};
