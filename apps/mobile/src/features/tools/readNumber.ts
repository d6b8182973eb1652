import { en } from '../../locales/en';

/** With neither a value nor a fault, no digit has been typed yet. */
interface NumberReading {
  value?: number;
  fault?: string;
}

/** With more, a converted amount could outgrow what can be written without an exponent. */
const MOST_DIGITS = 12;

/** Only these are normalised, or "5²" would be 52. */
const FULL_WIDTH = /[\uff01-\uff5e]+/g;
const UNFINISHED = /^[.,]?$/;
/** "1,000" is a thousand in London and one in Paris. */
const TWO_WAYS = /^[1-9]\d{0,2},\d{3}$/;
const PLAIN = /^(?<whole>\d*)(?:[.,](?<fraction>\d*))?$/;
/** Thousands set apart by one mark, then perhaps a fraction after another. */
const GROUPED = /^(?<whole>[1-9]\d{0,2}([ ',.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](?<fraction>\d*))?$/;

const words = en.tools.numbers;

/** Turns what any phone keyboard types into ASCII. A space stays only between two digits. */
function plainly(typed: string): string {
  return typed
    .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
    .replace(/[−‐–—ー]/g, '-')
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/(?<!\d) | (?!\d)/g, '');
}

function readAs(forms: RegExp[], text: string): NumberReading {
  const unsigned = withoutSign(text);
  if (UNFINISHED.test(unsigned)) return {};

  const parts = forms.map((form) => form.exec(unsigned)?.groups).find(Boolean);
  if (!parts) return { fault: words.notANumber };

  const whole = parts.whole.replace(/\D/g, '');
  const fraction = parts.fraction ?? '';
  if (Math.max(whole.length, fraction.length) > MOST_DIGITS) return { fault: words.tooLong };
  const size = Number(`${whole}.${fraction}`);
  return { value: text.startsWith('-') ? 0 - size : size };
}

function withoutSign(text: string): string {
  return text.replace(/^[+-]/, '');
}

/** A lone point is a decimal point, as everywhere in the app. So is a comma that can be nothing else. */
export function readNumber(typed: string): NumberReading {
  const text = plainly(typed);
  if (!TWO_WAYS.test(withoutSign(text))) return readAs([PLAIN, GROUPED], text);
  return { fault: words.ambiguous(Number(text.replace(',', '')), Number(text.replace(',', '.'))) };
}

/** With no fraction allowed, "1,000" and "1.000" can only be a thousand. */
export function readWholeNumber(typed: string): NumberReading {
  const { value, fault } = readAs([GROUPED, PLAIN], plainly(typed));
  const isWhole = fault !== words.notANumber && Number.isInteger(value ?? 0);
  return isWhole ? { value, fault } : { fault: words.notWhole };
}
