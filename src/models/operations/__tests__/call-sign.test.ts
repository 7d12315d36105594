import fc from 'fast-check';

import { addRecentCallSign, completeCallSign, findUsualPrefix, formatCallSign, isSameCallSign } from '../call-sign';

it.each(['Peter 14/1', ' peter  14 / 1 ', 'peter14/1', 'Peter\u00a014/1'])('formats "%s" as "Peter 14/1"', (text) => {
  expect(formatCallSign(text)).toBe('Peter 14/1');
});

it.each(['PETER 14/1', 'peter14-1', 'Peter 14 1'])('treats "%s" as the same vehicle as "Peter 14/1"', (text) => {
  expect(isSameCallSign(text, 'Peter 14/1')).toBe(true);
});

it('tells "1/41" from "14/1"', () => {
  expect(isSameCallSign('Peter 1/41', 'Peter 14/1')).toBe(false);
});

it('completes a number with the prefix', () => {
  expect(completeCallSign('23/2', 'Peter')).toBe('Peter 23/2');
});

it('keeps a call sign that has its own prefix', () => {
  expect(completeCallSign('Libelle 1', 'Peter')).toBe('Libelle 1');
});

it('takes the most frequent prefix as the usual one', () => {
  expect(findUsualPrefix(['Libelle 1', 'Isar 12/1', '23/2', 'Isar 12/4'])).toBe('Isar');
});

it('moves a used call sign to the front of the recent ones', () => {
  expect(addRecentCallSign(['Peter 1/1', 'Peter 2/1'], 'Peter 2/1')).toEqual(['Peter 2/1', 'Peter 1/1']);
});

it('never turns a call sign into a different one by formatting', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zA-ZäÖ0-9 /-]{0,20}$/), (text) => isSameCallSign(text, formatCallSign(text))),
    { seed: 1 },
  );
});
