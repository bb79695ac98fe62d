const NON_ASCII_PATTERN = /[^ -~]/;
/** Bounds the cost of pattern matching, and the length of values quoted in messages. */
const MAX_VALUE_LENGTH = 100;

/** Trims and truncates `text`, and folds full-width characters and special spaces to ASCII. */
export function cleanValue(text: string): string {
  const value = text.trim().slice(0, MAX_VALUE_LENGTH);
  return NON_ASCII_PATTERN.test(value) ? value.normalize('NFKC') : value;
}

/** Lowercases `text`, removes accents, and turns punctuation and camel case into single spaces. */
export function normalizeText(text: string): string {
  const spacedText = text.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  // Recomposing restores the kana and Hangul that decomposition splits.
  const unaccentedText = NON_ASCII_PATTERN.test(spacedText)
    ? spacedText
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .normalize('NFC')
    : spacedText;
  return unaccentedText.replace(/[^a-z0-9\u00df-\u1fff\u3040-\ud7af]+/g, ' ').trim();
}
