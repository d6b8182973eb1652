/** Today's English name, where the data has an older or a local one. Both can be searched for. */
export const ENGLISH_NAMES: Partial<Record<string, string>> = {
  Antwerpen: 'Antwerp',
  Brugge: 'Bruges',
  Genève: 'Geneva',
  Gent: 'Ghent',
  Göteborg: 'Gothenburg',
  Köln: 'Cologne',
  'Nur-Sultan': 'Astana',
  Sevilla: 'Seville',
  'Ulan Bator': 'Ulaanbaatar',
};

/** Other names that people type. */
export const OTHER_NAMES: Partial<Record<string, string>> = {
  Beijing: 'Peking',
  Bengaluru: 'Bangalore',
  Brussels: 'Bruxelles',
  Busan: 'Pusan',
  Chennai: 'Madras',
  Copenhagen: 'København',
  Florence: 'Firenze',
  'Ho Chi Minh City': 'Saigon',
  Kolkata: 'Calcutta',
  Kyiv: 'Kiev',
  Lisbon: 'Lisboa',
  Macau: 'Macao',
  'Mexico City': 'Ciudad de México',
  Milan: 'Milano',
  Mumbai: 'Bombay',
  Munich: 'München',
  Naples: 'Napoli',
  'New York City': 'NYC',
  Nürnberg: 'Nuremberg',
  Prague: 'Praha',
  Rome: 'Roma',
  'The Hague': 'Den Haag',
  Turin: 'Torino',
  Vienna: 'Wien',
  Warsaw: 'Warszawa',
};

/** Besides a country's name and its ISO code. */
export const OTHER_COUNTRY_NAMES: Partial<Record<string, string>> = {
  AE: 'UAE',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain',
  TR: 'Turkey',
  US: 'USA, United States of America',
  VN: 'Viet Nam',
};

/** Those that are not simply the start of the name. The data itself has the codes of US states. */
export const PROVINCE_ABBREVIATIONS: Partial<Record<string, string>> = {
  Alberta: 'AB',
  'Australian Capital Territory': 'ACT',
  'British Columbia': 'BC',
  Manitoba: 'MB',
  'New Brunswick': 'NB',
  'New South Wales': 'NSW',
  'Newfoundland and Labrador': 'NL',
  'Northern Territory': 'NT',
  'Nova Scotia': 'NS',
  Quebec: 'QC',
  Queensland: 'QLD',
  Saskatchewan: 'SK',
  'South Australia': 'SA',
  'Western Australia': 'WA',
};

/** Words that are written either way, as in St Louis and Saint Paul. */
export const ABBREVIATIONS = [
  ['saint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
];
