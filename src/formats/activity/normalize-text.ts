/** Lowercases `text`, removes accents, and turns punctuation and camel case into single spaces. */
export function normalizeText(text: string): string {
  const spacedText = text.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  // Recomposing restores the kana and Hangul that decomposition splits.
  const unaccentedText = /[^ -~]/.test(spacedText)
    ? spacedText
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .normalize('NFC')
    : spacedText;
  return unaccentedText.replace(/[^a-z0-9\u00df-\u1fff\u3040-\ud7af]+/g, ' ').trim();
}

const MAX_VALUE_LENGTH = 100;

/** Bounds the cost of pattern matching, and the length of values quoted in messages. */
export function truncateValue(text: string): string {
  return text.trim().slice(0, MAX_VALUE_LENGTH);
}
