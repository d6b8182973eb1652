/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** The words of a name, in the letters a–z and digits only. */
export function plainWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(/[^a-z0-9]/g, (character) => PLAIN_LETTERS[character] ?? ' ')
    .split(' ')
    .filter((word) => word !== '');
}
