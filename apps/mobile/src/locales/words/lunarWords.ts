import type { Day } from '@mistleaf/almanac/days/day';
import type { LunarAnniversary, LunarCalendar } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarDateOf } from '@mistleaf/almanac/lunar/lunarDate';
import { yearCycleOf } from '@mistleaf/almanac/lunar/yearCycle';

import { editors } from '../en/editors';
import { mediumDate } from './dateWords';

const STEMS = '甲乙丙丁戊己庚辛壬癸';
const BRANCHES = '子丑寅卯辰巳午未申酉戌亥';
const MONTHS = ['正', '二', '三', '四', '五', '六', '七', '八', '九', '十', '十一', '十二'];
const NUMERALS = '一二三四五六七八九十';
const TENS = '初十廿';
const ANIMALS = 'Rat Ox Tiger Rabbit Dragon Snake Horse Goat Monkey Rooster Dog Pig'.split(' ');

const LOCAL_ANIMALS: Record<LunarCalendar, Partial<Record<string, string>>> = {
  chinese: {},
  korean: { Goat: 'Sheep' },
  vietnamese: { Ox: 'Buffalo', Rabbit: 'Cat' },
};

/** As in "9/15" or "leap 5/10". */
function lunarNumbers({ month, day, leap }: LunarAnniversary): string {
  return `${leap ? 'leap ' : ''}${month}/${day}`;
}

/** As in "Lunar 9/15". */
export function lunarLabel(date: LunarAnniversary): string {
  return `Lunar ${lunarNumbers(date)}`;
}

/** As in "Year of the Goat". */
export function animalYear(lunarYear: number, calendar: LunarCalendar): string {
  const animal = ANIMALS[yearCycleOf(lunarYear).branch];
  return `Year of the ${LOCAL_ANIMALS[calendar][animal] ?? animal}`;
}

/** As in 丁未年. */
export function yearInChinese(lunarYear: number): string {
  const { stem, branch } = yearCycleOf(lunarYear);
  return `${STEMS[stem]}${BRANCHES[branch]}年`;
}

function dayInChinese(day: number): string {
  if (day === 20) return '二十';
  if (day === 30) return '三十';
  return `${TENS[Math.floor((day - 1) / 10)]}${NUMERALS[(day - 1) % 10]}`;
}

/** As in 九月十五. */
export function dateInChinese({ month, day, leap }: LunarAnniversary): string {
  return `${leap ? '閏' : ''}${MONTHS[month - 1]}月${dayInChinese(day)}`;
}

/** As in "Lunar 8/15, 2027". With no lunar calendar or no lunar date, "Wed, Sep 15, 2027". */
export function dateIn(calendar: LunarCalendar | null, day: Day): string {
  const date = calendar && lunarDateOf(day, calendar);
  return date ? editors.lunar.inYear(lunarLabel(date), date.year) : mediumDate(day);
}
