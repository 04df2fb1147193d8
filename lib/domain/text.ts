/* eslint-disable no-control-regex -- removing control characters is this file's job */

export const LIMITS = { budgetName: 60, categoryName: 40, itemName: 60, note: 200 } as const;

const CONTROLS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]/g;
const CONTROLS_BUT_NEWLINE = /[\u0000-\u0009\u000b-\u001f\u007f-\u009f\u2028\u2029]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

// Half of a surrogate pair has no UTF-8 form, so SQLite would not return what it was given.
const wellFormed = (text: string): string =>
  text.replace(SURROGATES, (match) => (match.length === 2 ? match : '\ufffd'));

export function cleanName(text: string): string {
  return wellFormed(text).replace(CONTROLS, ' ').trim();
}

export function cleanNote(text: string): string | null {
  return wellFormed(text).replace(/\r\n?/g, '\n').replace(CONTROLS_BUT_NEWLINE, ' ').trim() || null;
}

// A code point takes one or two UTF-16 units, so most texts need no counting.
const longerThan = (text: string, limit: number): boolean =>
  text.length > limit && (text.length > limit * 2 || [...text].length > limit);

export function nameProblem(text: string, limit: number): string | undefined {
  const name = cleanName(text);
  if (!name) return 'A name is needed.';
  return longerThan(name, limit) ? `The name can have at most ${limit} characters.` : undefined;
}

export function noteProblem(text: string): string | undefined {
  const tooLong = longerThan(cleanNote(text) ?? '', LIMITS.note);
  return tooLong ? `The note can have at most ${LIMITS.note} characters.` : undefined;
}

export function shorten(text: string, limit: number): string {
  return [...text.slice(0, limit * 2)].slice(0, limit).join('').trim();
}

export function copyName(name: string, limit: number): string {
  const suffix = ' copy';
  return shorten(name, limit - suffix.length) + suffix;
}

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** The form in which texts are compared: without case or accents. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđıæœ’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .trim();
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
