import type { en } from '../../../locales/en';

export type Quantity = keyof typeof en.tools.units.quantities;

export interface Unit {
  name: keyof typeof en.tools.units.names;
  /** In metres, kilograms, square metres, litres or kelvins. */
  size: number;
  /** How far a temperature scale's zero lies above absolute zero, in its own degrees. */
  zero?: number;
}

// Each is exact, by law or by treaty.
const FOOT = 0.3048;
const MILE = 5280 * FOOT;
const SHAKU = 10 / 33;
const POUND = 0.45359237;
const HONG_KONG_CATTY = 0.60478982;
const US_GALLON = 3.785411784;
const UK_GALLON = 4.54609;
const DOE = 2401 / 1331;

export const QUANTITIES: readonly Quantity[] = [
  'length',
  'weight',
  'area',
  'volume',
  'temperature',
];

/** The converter starts with each quantity's first unit. */
export const UNITS: Record<Quantity, Unit[]> = {
  length: [
    { name: 'metre', size: 1 },
    { name: 'kilometre', size: 1000 },
    { name: 'centimetre', size: 0.01 },
    { name: 'millimetre', size: 0.001 },
    { name: 'inch', size: FOOT / 12 },
    { name: 'foot', size: FOOT },
    { name: 'yard', size: 3 * FOOT },
    { name: 'mile', size: MILE },
    { name: 'chi', size: 1 / 3 },
    { name: 'li', size: 500 },
    { name: 'shaku', size: SHAKU },
    { name: 'ri', size: 1296 * SHAKU },
  ],
  weight: [
    { name: 'kilogram', size: 1 },
    { name: 'gram', size: 0.001 },
    { name: 'tonne', size: 1000 },
    { name: 'ounce', size: POUND / 16 },
    { name: 'pound', size: POUND },
    { name: 'stone', size: 14 * POUND },
    { name: 'jin', size: 0.5 },
    { name: 'geun', size: 0.6 },
    { name: 'catty', size: HONG_KONG_CATTY },
    { name: 'tael', size: HONG_KONG_CATTY / 16 },
    { name: 'don', size: 0.00375 },
  ],
  area: [
    { name: 'squareMetre', size: 1 },
    { name: 'pyeong', size: (6 * SHAKU) ** 2 },
    { name: 'squareFoot', size: FOOT ** 2 },
    { name: 'mu', size: 10_000 / 15 },
    { name: 'acre', size: MILE ** 2 / 640 },
    { name: 'hectare', size: 10_000 },
    { name: 'squareKilometre', size: 1_000_000 },
    { name: 'squareMile', size: MILE ** 2 },
  ],
  volume: [
    { name: 'litre', size: 1 },
    { name: 'millilitre', size: 0.001 },
    { name: 'cubicMetre', size: 1000 },
    { name: 'usTeaspoon', size: US_GALLON / 768 },
    { name: 'usTablespoon', size: US_GALLON / 256 },
    { name: 'usFluidOunce', size: US_GALLON / 128 },
    { name: 'usCup', size: US_GALLON / 16 },
    { name: 'usGallon', size: US_GALLON },
    { name: 'ukPint', size: UK_GALLON / 8 },
    { name: 'ukGallon', size: UK_GALLON },
    { name: 'hop', size: DOE / 10 },
    { name: 'doe', size: DOE },
  ],
  temperature: [
    { name: 'celsius', size: 1, zero: 273.15 },
    { name: 'fahrenheit', size: 5 / 9, zero: 459.67 },
    { name: 'kelvin', size: 1, zero: 0 },
  ],
};
