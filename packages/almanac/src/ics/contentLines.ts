const LINE_LIMIT_BYTES = 75;
const UNPRINTABLE = /[^\t\n -~\u0080-\uffff]/g;
const PLAIN_ASCII = /^[ -~]*$/;

/** A TEXT value (RFC 5545, 3.3.11). The format has no way to write other control characters. */
export function escapeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(UNPRINTABLE, '')
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\n/g, '\\n');
}

function utf8Length(character: string): number {
  if (character.length === 2) return 4;
  if (character >= '\u0800') return 3;
  return character >= '\u0080' ? 2 : 1;
}

/** Breaks a line every 75 bytes, but never inside a character (RFC 5545, 3.1). */
export function foldLine(line: string): string {
  if (line.length <= LINE_LIMIT_BYTES && PLAIN_ASCII.test(line)) return line;
  let folded = '';
  let bytes = 0;
  for (const character of line) {
    const size = utf8Length(character);
    if (bytes + size > LINE_LIMIT_BYTES) {
      folded += '\r\n ';
      bytes = 1;
    }
    folded += character;
    bytes += size;
  }
  return folded;
}
