export const settings = {
  theme: 'Theme',
  /** In the order of the theme setting. */
  themes: [
    'Rice paper',
    'Celadon',
    'Plum',
    'Bamboo',
    'Porcelain',
    'Persimmon',
    'Indigo night',
    'Inkstone',
  ],
  calendar: 'Calendar',
  clock: 'Clock',
  clocks: { 12: '12-hour', 24: '24-hour' },
  weekStart: 'Week starts on',
  region: 'Holidays',
  noRegion: 'None',
  lunarCalendar: 'Lunar calendar',
  lunarCalendars: { chinese: 'Chinese', korean: 'Korean', vietnamese: 'Vietnamese' },
  lunarNote:
    'The lunar calendars start some months on different days. Lunar birthdays and memorials follow the one you choose.',
  overlay: 'Show phone calendar',
  overlayDetail: 'Read-only, beside your own plans',
  openPermissions: 'Open settings',
  sky: 'Sun and weather',
  noPlace: 'Not set',
  temperature: 'Temperature',
  temperatureUnits: { celsius: '°C', fahrenheit: '°F' },
  data: 'Your data',
  backUpDetail: 'Everything, in one locked file',
  restoreDetail: 'From a backup file',
  ics: {
    label: 'Export events',
    detail: 'An unlocked .ics file, for other calendars',
    nothing: 'There are no events to export yet.',
    failed: 'The events could not be exported. Check that the phone has free space, and try again.',
  },
  about: {
    title: 'About',
    version: (version: string): string => `Version ${version}`,
    seal: '山水',
    privacy: 'What leaves this phone',
    plans:
      'Mistleaf has no account and no server. It sends your events, to-dos, timetables and cards nowhere, unless you share a backup, an export or a card yourself.',
    forecast:
      'To fetch a forecast, it sends your place, rounded to about 10 km, to the forecast service, which also sees your phone’s internet address. With no place set, it sends nothing.',
    noForecast: 'This version has no forecast service, so your place stays on the phone too.',
    art: 'Paintings and sounds',
    madeByCode: 'All sixty paintings, and every sound, are made by code.',
    credits: 'Credits',
    sources: [
      {
        label: 'Inter',
        detail: 'Typeface © The Inter Project Authors. SIL Open Font License 1.1.',
      },
      { label: 'Noto Serif TC', detail: 'Typeface © Adobe. SIL Open Font License 1.1.' },
      {
        label: 'date-holidays',
        detail:
          'Holidays, adapted from the data of commenthol and contributors. CC\u00a0BY-SA\u00a04.0.',
      },
      {
        label: 'GeoNames',
        detail: 'Cities, selected from geonames.org, with some names changed. CC\u00a0BY\u00a04.0.',
      },
      {
        label: 'Astronomy Engine',
        detail: 'The sun, the moon and the solar terms, by Don Cross. MIT License.',
      },
      { label: 'Lucide', detail: 'Icons, by Lucide’s contributors. ISC License.' },
    ],
    forecastSource: {
      label: 'Open-Meteo',
      detail: 'Weather data by open-meteo.com. CC\u00a0BY\u00a04.0.',
    },
    strokeSource: {
      label: 'Make Me a Hanzi',
      detail:
        'Stroke data, through hanzi-writer-data, from fonts © Arphic Technology. Read the Arphic Public License.',
    },
    strokeLicence: 'Arphic Public License',
  },
};
