import type { Profile } from '@/models/documents/profile';
import type { SignatureStroke } from '@/models/documents/signature';

export const SAMPLE_PROFILE: Profile = {
  rank: 'POK’in',
  name: 'Anna Berg',
  unit: 'Polizeikommissariat 23',
  serviceNo: 'PP012345',
  phone: '040 66969-230',
  email: 'anna.berg@polizei.example',
};

/** Returns a looping line that looks like handwriting. A different `seed` gives a different one. */
export function buildSignature(seed = 1): SignatureStroke[] {
  const points = Array.from({ length: 160 }, (_, index) => {
    const height = (index < 30 ? 50 : 16) + 12 * Math.sin(index / (7 + 4 * seed));
    return {
      x: 30 + index * 1.6 + 12 * Math.cos(index / (2 + seed / 2)),
      y: 120 - height * Math.sin(index / (2 + seed / 2)),
    };
  });
  return [points];
}
