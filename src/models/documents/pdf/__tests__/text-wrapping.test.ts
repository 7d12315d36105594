import fc from 'fast-check';

import { readFontMetrics } from '../../../../../dev/fakes/documents/node-fonts';
import { readGlyphWidths } from '../font-metrics';
import { TEXT_STYLES } from '../page';
import { measureText, truncateText, wrapText } from '../text-wrapping';

const metrics = readFontMetrics();
const style = TEXT_STYLES.body;
const getWidth = (text: string) => measureText(text, style, metrics);
const getLines = (text: string, maxWidth = 400) => wrapText(text, style, maxWidth, metrics);
const anyText = fc.string({ unit: fc.constantFrom(...'aiWß -\nŁї😀字'), maxLength: 300, size: 'max' });

describe('readGlyphWidths', () => {
  it('covers Polish, Turkish, Romanian and Ukrainian letters', () => {
    const missing = [...'ŁóźıŞșКиї'].filter((letter) => !metrics.regular.has(letter.charCodeAt(0)));

    expect(missing).toEqual([]);
  });

  it('rejects bytes that are no font', () => {
    expect(() => readGlyphWidths(new Uint8Array(64))).toThrow('no "head" table');
  });
});

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(getLines('rote Jacke mit Kapuze', getWidth('rote Jacke m'))).toEqual(['rote Jacke', 'mit Kapuze']);
  });

  it('breaks after a hyphen between letters', () => {
    expect(getLines('Max-Brauer-Allee', getWidth('Max-Brauer-Al'))).toEqual(['Max-Brauer-', 'Allee']);
  });

  it.each(['\n', '\r\n', '\r', '\u2028'])('keeps the line break %j', (lineBreak) => {
    expect(getLines(['eins', '', 'zwei'].join(lineBreak))).toEqual(['eins', '', 'zwei']);
  });

  it('drops control characters and collapses spaces', () => {
    expect(getLines('  ro\u0000te\t Ja\u00adcke ')).toEqual(['rote Jacke']);
  });

  it('composes decomposed umlauts', () => {
    expect(getLines('Süd'.normalize('NFD'))).toEqual(['Süd']);
  });

  it('returns no line wider than maxWidth', () => {
    const property = fc.property(anyText, fc.integer({ min: 20, max: 200 }), (text, maxWidth) =>
      getLines(text, maxWidth).every((line) => getWidth(line) <= maxWidth + 0.001),
    );

    expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
  });

  it('loses no visible character', () => {
    const removeSpaces = (text: string) => text.replace(/\s/g, '');
    const property = fc.property(anyText, (text) => removeSpaces(getLines(text, 50).join('')) === removeSpaces(text));

    expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
  });
});

describe('truncateText', () => {
  it('ends a shortened text with an ellipsis', () => {
    expect(truncateText('rote Jacke mit Kapuze', style, getWidth('rote Jacke … '), metrics)).toBe('rote Jacke …');
  });
});
