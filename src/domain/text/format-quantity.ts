const MINUS_SIGN = '−';

let integerFormat: Intl.NumberFormat | undefined;
let decimalFormat: Intl.NumberFormat | undefined;

/** Rounds, and groups in the phone's locale. Digits stay Latin, which typed input reads. */
export function formatInteger(value: number): string {
  integerFormat ??= new Intl.NumberFormat(undefined, {
    maximumFractionDigits: 0,
    numberingSystem: 'latn',
  });
  return integerFormat.format(Math.round(value));
}

/** Shows up to two decimals in the phone's locale, ungrouped so that the text can be typed back. */
export function formatDecimal(value: number): string {
  decimalFormat ??= new Intl.NumberFormat(undefined, {
    maximumFractionDigits: 2,
    useGrouping: false,
    numberingSystem: 'latn',
  });
  return decimalFormat.format(value);
}

export function formatSigned(value: number): string {
  const rounded = Math.round(value);
  if (rounded === 0) return '0';
  return (rounded > 0 ? '+' : MINUS_SIGN) + formatInteger(Math.abs(rounded));
}

export function formatPercent(value: number | null): string {
  return value === null ? '—' : `${value}%`;
}

export function formatSignedPercent(value: number): string {
  return `${formatSigned(value)}%`;
}

/** Returns `45 min` or `1h 05`. */
export function formatDuration(minutes: number): string {
  const rounded = Math.round(minutes);
  if (rounded < 60) return `${rounded} min`;
  return `${Math.floor(rounded / 60)}h ${String(rounded % 60).padStart(2, '0')}`;
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

export function formatQuantity(count: number, singular: string, plural?: string): string {
  return `${formatInteger(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** Returns `a`, `a and b`, or `a, b and c`. */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
