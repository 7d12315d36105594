import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { createGroupDefinitions } from '@/data/offences/groups';
import {
  CENTRAL_HOTLINE_LINK,
  COUNCIL_OF_BUREAUX_LINK,
  GREEN_CARD_BUREAU_LINK,
  INSURER_COUNTRIES,
} from '@/data/offences/insurers';
import { splitNormalizedWords } from '@/lib/text/normalize-text';
import { buildCatalogue } from '@/models/offences/catalogue';
import { formatOffenceTitle, type Offence } from '@/models/offences/offence';
import { createOffenceSearch } from '@/models/offences/search/offence-search';
import { findOption } from '@/models/offences/variant-choices';

import { getReferencePath } from '../lib/reference-data';

type CsvRow = Record<string, string>;

function readCsv(relativePath: string): CsvRow[] {
  return parse(readFileSync(getReferencePath(relativePath)), { columns: true });
}

const referenceRows = readCsv('offences/offence-reference.csv').filter(
  ({ code, status }) => /^\d{6}$/.test(code) && status === 'active',
);
const catalogue = buildCatalogue(createGroupDefinitions());
const searchOffences = createOffenceSearch(catalogue, () => '2027-01-10');

function getFacts({ code, fineCents, points, drivingBanMonths, probationCategory, signIds, legalBasis }: Offence) {
  return { code, fineCents, points, drivingBanMonths, probationCategory, signIds, legalBasis };
}

/** Removes footnote marks and "-- BKat", which stands for no BKat number, and corrects the reference's punctuation. */
function normalizeLegalBasis(text: string): string {
  return text
    .replace(/ ?\*+\)|[;,] -- BKat/g, '')
    .replace(/;$/, '')
    .replace(/(\d)BKat/, '$1 BKat')
    .replace('Abs, ', 'Abs. ')
    .replace('Abs. 1. §', 'Abs. 1, §')
    .replace(' , ', ', ');
}

function getReferenceFacts(row: CsvRow) {
  return {
    code: row.code,
    fineCents: Math.round(Number(row.fine_eur) * 100),
    points: Number(row.points),
    drivingBanMonths: Number(row.driving_ban_months),
    probationCategory: row.probation_category || null,
    signIds: [...new Set(`${row.sign_numbers}|${row.implied_sign_numbers}`.split('|').filter(Boolean))],
    legalBasis: normalizeLegalBasis(row.legal_basis),
  };
}

/** Returns the codes whose reference text matches `pattern` but whose offence fails `isConsistent`. */
function findInconsistentCodes(pattern: RegExp, isConsistent: (offence: Offence, match: RegExpMatchArray) => boolean) {
  const matches = referenceRows.flatMap(({ code, display_text }) => {
    const match = display_text.match(pattern);
    return match ? [{ offence: catalogue.offencesByCode.get(code)!, match }] : [];
  });
  expect(matches.length).toBeGreaterThan(0);
  return matches.filter(({ offence, match }) => !isConsistent(offence, match)).map(({ offence }) => offence.code);
}

it('has every active code of the reference once, and no other', () => {
  expect(catalogue.offences.map(({ code }) => code).sort()).toEqual(referenceRows.map(({ code }) => code).sort());
});

it("finds each code first, with the reference's facts", () => {
  const foundFacts = referenceRows.map(({ code }) => getFacts(searchOffences(code).offences[0]));

  expect(foundFacts).toEqual(referenceRows.map(getReferenceFacts));
});

it('has no duplicate title', () => {
  const titles = catalogue.offences.map(formatOffenceTitle).sort();

  expect(titles.filter((title, index) => title === titles[index + 1])).toEqual([]);
});

it('has no title that is copied from the reference', () => {
  const toWords = (text: string) => splitNormalizedWords(text).join(' ');
  const copiedRows = referenceRows.filter(({ code, display_text }) =>
    toWords(display_text).includes(toWords(formatOffenceTitle(catalogue.offencesByCode.get(code)!))),
  );

  expect(copiedRows.map(({ code }) => code)).toEqual([]);
});

it('names an accident wherever the reference does', () => {
  const namesAccident = (offence: Offence) => /unfall/i.test(formatOffenceTitle(offence));

  expect(findInconsistentCodes(/zum Unfall/, namesAccident)).toEqual([]);
});

it('names an obstruction wherever the reference does', () => {
  const namesObstruction = (offence: Offence) => /behinder|verhindert/i.test(formatOffenceTitle(offence));

  expect(findInconsistentCodes(/behinderten|behindert wurde/, namesObstruction)).toEqual([]);
});

it('names a danger wherever the reference does', () => {
  const namesDanger = (offence: Offence) => /gefähr/i.test(formatOffenceTitle(offence));

  expect(findInconsistentCodes(/gefährdeten|gefährdet wurde/, namesDanger)).toEqual([]);
});

it("has the reference's speed ranges", () => {
  const hasRange = (offence: Offence, [, from, to]: RegExpMatchArray) => {
    const range = findOption(offence, 'excess')?.range;
    return range?.over === Number(from) - 1 && range.upTo === Number(to);
  };

  expect(findInconsistentCodes(/um … \(von (\d+) ?- (\d+)\) km\/h/, hasRange)).toEqual([]);
});

it("has the reference's overload thresholds", () => {
  const hasThreshold = (offence: Offence, [, percent]: RegExpMatchArray) =>
    findOption(offence, 'overload')?.range?.over === Number(percent);

  expect(findInconsistentCodes(/um … \(mehr als (\d+)/, hasThreshold)).toEqual([]);
});

it('has the insurer links of the reference, each with its kind', () => {
  const links = [
    CENTRAL_HOTLINE_LINK,
    GREEN_CARD_BUREAU_LINK,
    COUNCIL_OF_BUREAUX_LINK,
    ...INSURER_COUNTRIES.flatMap((country) => country.links),
  ];
  const expectedLinks = readCsv('offences/insurer-lookups.csv').map(
    ({ url, kind }) => `${url} ${kind.replace('_', '')}`,
  );

  expect(links.map(({ url, kind }) => `${url} ${kind.toLowerCase()}`).sort()).toEqual(expectedLinks.sort());
});

it('ranks an expected offence in the top three for 90% of the sample queries', () => {
  const cases = readFileSync(getReferencePath('evaluation/offences.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const hits = cases.filter(({ query, expectedCodes }) =>
    searchOffences(query)
      .offences.slice(0, 3)
      .some(({ code }) => expectedCodes.includes(code)),
  );

  expect(hits.length / cases.length).toBeGreaterThanOrEqual(0.9);
});
