export const MAX_CENTS_PER_HOUR = 9999;

const RATE_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?\s*(?:€|eur|euro)?$/;

/** Parses a typed hourly rate such as "1,50", "1.5" or "2 €" into cents. Returns null if it is not one. */
export function parseRateCents(text: string): number | null {
  const [, euros = '', cents = ''] = RATE_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (euros === '' && cents === '') {
    return null;
  }
  const rateCents = Number(euros) * 100 + Number(cents.padEnd(2, '0'));
  return rateCents <= MAX_CENTS_PER_HOUR ? rateCents : null;
}

/** The inverse of `parseRateCents`, with a decimal comma and no currency sign. */
export function formatRateInput(cents: number): string {
  return (cents / 100).toFixed(2).replace('.', ',');
}
