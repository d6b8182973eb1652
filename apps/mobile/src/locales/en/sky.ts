export const sky = {
  conditions: { clear: 'Clear', cloudy: 'Cloudy', rain: 'Rain', snow: 'Snow', fog: 'Fog' },
  seasons: { spring: 'Spring', summer: 'Summer', autumn: 'Autumn', winter: 'Winter' },
  lights: { dawn: 'Dawn', day: 'Day', dusk: 'Dusk', night: 'Night' },
  sunrise: 'Sunrise',
  sunset: 'Sunset',
  upAllDay: 'Sun up all day',
  downAllDay: 'Sun down all day',
  updated: (when: string): string => `Updated ${when}`,
};
