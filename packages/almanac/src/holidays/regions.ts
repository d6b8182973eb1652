interface Region {
  /** ISO 3166. England and Wales have plain `GB`, which is what a British phone reports. */
  code: string;
  name: string;
}

/** In order of name. */
export const REGIONS: readonly Region[] = [
  { code: 'AU', name: 'Australia' },
  { code: 'BR', name: 'Brazil' },
  { code: 'CA', name: 'Canada' },
  { code: 'CN', name: 'China' },
  { code: 'FR', name: 'France' },
  { code: 'DE', name: 'Germany' },
  { code: 'HK', name: 'Hong Kong' },
  { code: 'IE', name: 'Ireland' },
  { code: 'IT', name: 'Italy' },
  { code: 'JP', name: 'Japan' },
  { code: 'MX', name: 'Mexico' },
  { code: 'NL', name: 'Netherlands' },
  { code: 'NZ', name: 'New Zealand' },
  { code: 'NO', name: 'Norway' },
  { code: 'PL', name: 'Poland' },
  { code: 'SG', name: 'Singapore' },
  { code: 'ZA', name: 'South Africa' },
  { code: 'KR', name: 'South Korea' },
  { code: 'ES', name: 'Spain' },
  { code: 'SE', name: 'Sweden' },
  { code: 'TW', name: 'Taiwan' },
  { code: 'GB', name: 'United Kingdom (England and Wales)' },
  { code: 'GB-NIR', name: 'United Kingdom (Northern Ireland)' },
  { code: 'GB-SCT', name: 'United Kingdom (Scotland)' },
  { code: 'US', name: 'United States' },
  { code: 'VN', name: 'Vietnam' },
];
