import fc from 'fast-check';

import { expandHouseNumber } from '@/models/addresses/house-number';

const expandToText = (label: string) => expandHouseNumber(label).map(({ number, suffix }) => number + suffix);

describe('expandHouseNumber', () => {
  it.each([
    ['12 A', ['12a']],
    ['20-24', ['20', '22', '24']],
    ['3 – 6', ['3', '4', '5', '6']],
    ['7a-c', ['7a', '7b', '7c']],
    ['7-7b', ['7', '7a', '7b']],
    ['5, 7;9a', ['5', '7', '9a']],
    ['69A/69B', ['69a', '69b']],
    ['12/1', ['12/1']],
    ['1/3', ['1/3']],
    ['12/14', ['12/14', '12', '14']],
    ['1-999', ['1', '999']],
    ['ohne', []],
  ])('expands %s', (label, expected) => {
    expect(expandToText(label)).toEqual(expected);
  });

  it('keeps a range on one side of the street', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 1, max: 30 }), (first, stepCount) => {
        const numbers = expandHouseNumber(`${first}-${first + 2 * stepCount}`).map(({ number }) => number);

        expect(numbers).toEqual(Array.from({ length: stepCount + 1 }, (_, step) => first + 2 * step));
      }),
      { seed: 1 },
    );
  });
});
