import type { Day } from '@mistleaf/almanac/days/day';
import { termOn } from '@mistleaf/almanac/solarTerms/solarTerms';

interface TermName {
  chinese: string;
  english: string;
}

/** By the sun's longitude in degrees. */
export const TERM_NAMES: Record<number, TermName> = {
  315: { chinese: '立春', english: 'Start of Spring' },
  330: { chinese: '雨水', english: 'Rain Water' },
  345: { chinese: '驚蟄', english: 'Insects Awaken' },
  0: { chinese: '春分', english: 'Spring Equinox' },
  15: { chinese: '清明', english: 'Clear and Bright' },
  30: { chinese: '穀雨', english: 'Grain Rain' },
  45: { chinese: '立夏', english: 'Start of Summer' },
  60: { chinese: '小滿', english: 'Grain Buds' },
  75: { chinese: '芒種', english: 'Grain in Ear' },
  90: { chinese: '夏至', english: 'Summer Solstice' },
  105: { chinese: '小暑', english: 'Minor Heat' },
  120: { chinese: '大暑', english: 'Major Heat' },
  135: { chinese: '立秋', english: 'Start of Autumn' },
  150: { chinese: '處暑', english: 'End of Heat' },
  165: { chinese: '白露', english: 'White Dew' },
  180: { chinese: '秋分', english: 'Autumn Equinox' },
  195: { chinese: '寒露', english: 'Cold Dew' },
  210: { chinese: '霜降', english: 'Frost Descends' },
  225: { chinese: '立冬', english: 'Start of Winter' },
  240: { chinese: '小雪', english: 'Minor Snow' },
  255: { chinese: '大雪', english: 'Major Snow' },
  270: { chinese: '冬至', english: 'Winter Solstice' },
  285: { chinese: '小寒', english: 'Minor Cold' },
  300: { chinese: '大寒', english: 'Major Cold' },
};

/** Of the term that the day lies in. */
export function termNameOn(day: Day): TermName {
  return TERM_NAMES[termOn(day).longitude];
}
