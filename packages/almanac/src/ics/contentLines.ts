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

function utf8Length(codePoint: number): number {
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Breaks a line every 75 bytes, but never inside a character (RFC 5545, 3.1). */
export function foldLine(line: string): string {
  if (line.length <= LINE_LIMIT_BYTES && PLAIN_ASCII.test(line)) return line;
  let folded = '';
  let pieceStart = 0;
  let bytes = 0;
  for (let at = 0; at < line.length;) {
    const size = utf8Length(line.codePointAt(at) ?? 0);
    if (bytes + size > LINE_LIMIT_BYTES) {
      folded += `${line.slice(pieceStart, at)}\r\n `;
      pieceStart = at;
      bytes = 1;
    }
    bytes += size;
    // A character of four bytes takes two places in a string.
    at += size === 4 ? 2 : 1;
  }
  return folded + line.slice(pieceStart);
}
