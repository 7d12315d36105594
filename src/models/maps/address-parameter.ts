import { type AddressRef, addressRefSchema } from '@/models/addresses/address-ref';

/** Reads an AddressRef from a route parameter in JSON. Returns null for anything else, since any app can open a link. */
export function parseAddressParameter(parameter: string | undefined): AddressRef | null {
  try {
    return addressRefSchema.parse(JSON.parse(parameter ?? ''));
  } catch {
    return null;
  }
}
