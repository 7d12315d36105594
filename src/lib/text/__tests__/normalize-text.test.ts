import fc from 'fast-check';

import { normalizeText, splitNormalizedWords } from '@/lib/text/normalize-text';

const germanText = fc.string({ unit: fc.constantFrom(...'aeouäöüÄÖÜßsnr -.1') });

describe('normalizeText', () => {
  it.each(['Süderstraße', 'Suederstrasse', 'SÜDERSTRASSE', 'SÜDERSTRAẞE', 'Süderstraße'.normalize('NFD')])(
    'folds %s to one spelling',
    (text) => {
      expect(normalizeText(text)).toBe('suderstrasse');
    },
  );

  it('removes the diacritics of other languages', () => {
    expect(normalizeText('Łódź Şişli Café')).toBe('lodz sisli cafe');
  });

  it('collapses white space and drops soft hyphens', () => {
    expect(normalizeText(' Halt\u00adverbot\u00a0\t 12\n')).toBe('haltverbot 12');
  });

  it('treats any umlaut like its transcription', () => {
    const transcribe = (text: string) => text.replace(/ä/gi, 'ae').replace(/ö/gi, 'oe').replace(/ü/gi, 'ue');

    fc.assert(
      fc.property(germanText, (text) => normalizeText(transcribe(text)) === normalizeText(text)),
      { seed: 1 },
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(germanText, (text) => normalizeText(normalizeText(text)) === normalizeText(text)),
      { seed: 1 },
    );
  });
});

describe('splitNormalizedWords', () => {
  it('splits at punctuation', () => {
    expect(splitNormalizedWords('Max-Brauer-Allee 40a, Altona')).toEqual(['max', 'braur', 'allee', '40a', 'altona']);
  });
});
