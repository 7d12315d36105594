import { render, screen } from '@testing-library/react-native';

import { createGroupDefinitions } from '@/data/offences/groups';
import { buildCatalogue } from '@/models/offences/catalogue';

import { SIGN_DRAWINGS } from '../sign-drawings';
import { TrafficSign } from '../traffic-sign';

it('has a drawing for exactly the signs that the catalogue references', () => {
  const { offences } = buildCatalogue(createGroupDefinitions());

  expect(new Set(Object.keys(SIGN_DRAWINGS))).toEqual(new Set(offences.flatMap(({ signIds }) => signIds)));
});

it('draws no two signs alike', () => {
  const signIds = Object.keys(SIGN_DRAWINGS);

  const drawings = signIds.map((signId) => {
    render(<TrafficSign signId={signId} size={44} />);
    return JSON.stringify(screen.toJSON().children);
  });

  expect(new Set(drawings).size).toBe(signIds.length);
});
