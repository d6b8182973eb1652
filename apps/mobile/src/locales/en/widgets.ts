export const widgets = {
  openApp: 'Tap to open Mistleaf',
  notSaved: 'Not saved. Free some space.',
  sun: {
    noPlace: 'No place yet',
    setPlace: 'Tap to set one',
    none: 'None',
  },
  plans: {
    add: 'Tap to add a plan',
    tick: (title: string): string => `Mark done: ${title}`,
    untick: (title: string): string => `Mark not done: ${title}`,
  },
  classes: {
    title: 'Classes',
    asOf: (time: string): string => `As of ${time}`,
    when: { now: 'Now', next: 'Next', later: null },
    noneToday: 'No classes today',
    noneLeft: 'No more classes today',
  },
  timetable: {
    create: 'Tap to create one',
    noClasses: 'No classes this week',
    fill: 'Tap to add some',
    place: (number: number, count: number): string => `${number} of ${count}`,
    show: (name: string): string => `Show ${name}`,
  },
};
