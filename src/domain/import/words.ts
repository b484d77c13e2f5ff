const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s_.,;:/()[\]'’"#-]+/;

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitIntoWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .split(WORD_SEPARATORS)
    .filter(word => word !== '');
}
