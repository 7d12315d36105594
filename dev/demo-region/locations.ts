import { type AddressRef, createAddressRef } from '@/models/addresses/address-ref';
import type { Coordinates } from '@/models/maps/coordinates';

// These values repeat the generator's output, so that the preview can import them without running it.

function createDemoAddress(
  street: string,
  houseNumber: string,
  area: Partial<AddressRef>,
  point: Coordinates,
): AddressRef {
  return createAddressRef({
    kind: 'address',
    label: `${street} ${houseNumber}`,
    street,
    houseNumber,
    city: 'Hamburg',
    ...area,
    ...point,
  });
}

const ALTENDORF = { district: 'Altendorf', postcode: '22301', precinctId: '23' };
const LINDENAU = { district: 'Lindenau', postcode: '22305', precinctId: '27' };
const SUEDERMOOR = { district: 'Südermoor', postcode: '22309', precinctId: '41' };

/** On Osterstraße, 80 m west of Heußweg. */
export const DEMO_START_POSITION: Coordinates = { lat: 53.613372, lng: 10.051183 };

export const DEMO_ADDRESSES = {
  hauptstrasse12: createDemoAddress('Hauptstraße', '12', ALTENDORF, { lat: 53.61323, lng: 10.038599 }),
  osterstrasse12: createDemoAddress('Osterstraße', '12', ALTENDORF, { lat: 53.613962, lng: 10.044961 }),
  osterstrasse40: createDemoAddress('Osterstraße', '40', ALTENDORF, { lat: 53.61289, lng: 10.053925 }),
  lindenallee20: createDemoAddress('Lindenallee', '20', LINDENAU, { lat: 53.614545, lng: 10.067879 }),
  /** Across the river from the start position. */
  steindamm71: createDemoAddress('Steindamm', '71', SUEDERMOOR, { lat: 53.598459, lng: 10.060398 }),
};

export const DEMO_LANDMARKS = {
  osterstrasseAtHeussweg: { lat: 53.613253, lng: 10.052391 },
  roundabout: { lat: 53.608371, lng: 10.064859 },
  heusswegBridge: { lat: 53.6077, lng: 10.048496 },
  motorwayKilometre150: { lat: 53.610065, lng: 10.029484 },
  munich: { lat: 48.15126, lng: 11.58189 },
} satisfies Record<string, Coordinates>;
