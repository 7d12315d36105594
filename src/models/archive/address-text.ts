import type { AddressRef } from '@/models/addresses/address-ref';

/** Returns "Osterstraße 12, Hinterhaus, 20259 Hamburg". */
export function formatFullAddress({ label, detail, postcode, city }: AddressRef): string {
  return [label, detail, `${postcode} ${city}`.trim()].filter(Boolean).join(', ');
}
