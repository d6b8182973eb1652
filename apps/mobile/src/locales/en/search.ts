export const search = {
  title: 'Search',
  field: 'Search for',
  example: 'Dentist, birthday, Room 12…',
  scope: 'Finds events, to-dos and classes by any word in their titles and notes.',
  ahead: 'Coming up',
  past: 'Earlier',
  undated: 'No due date',
  todo: 'To-do',
  repeats: 'Repeats',
  nothing: 'Nothing found',
  nothingHint: 'Try fewer words, or just part of one.',
};
