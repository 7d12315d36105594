import fc from 'fast-check';

import { createGroupDefinitions } from '@/data/offences/groups';

import { buildCatalogue } from '../../catalogue';
import { formatProvisions } from '../../criminal-offence';
import { EMPTY_FILTER } from '../../filter';
import { formatOffenceTitle } from '../../offence';
import { createOffenceSearch } from '../offence-search';

const catalogue = buildCatalogue(createGroupDefinitions());
const searchOffences = createOffenceSearch(catalogue, () => '2027-01-10');

function findFirstTitle(query: string) {
  return formatOffenceTitle(searchOffences(query).offences[0]);
}

describe('words', () => {
  it.each([
    ['an everyday word', 'auto steht auf dem bürgersteig', 'Parken auf dem Gehweg'],
    ['police abbreviations', 'rvl vu', 'Rechts vor links missachtet, mit Unfall'],
    ['transcribed umlauts', 'FUEHRERSCHEIN vergessen', 'Führerschein oder Übersetzung, nicht mitgeführt'],
    ['another verb form', 'überholte am zebrastreifen', 'Am Zebrastreifen überholt'],
    ['an unknown compound', 'kennzeichenlampe kaputt', 'Kennzeichenbeleuchtung nicht vorschriftsmäßig'],
    ['a compound typed apart', 'rettungs gasse nicht gebildet', 'Keine Rettungsgasse gebildet'],
    ['a separated verb', 'auto rollt weg', 'Fahrzeug ungesichert verlassen, mit Verkehrsstörung'],
    ['swapped letters', 'sicherheitsgrut', 'Ohne Sicherheitsgurt gefahren'],
    ['a wrong first letter', 'qarnweste', 'Warnweste fehlt oder ist mangelhaft'],
    ['an unfinished word', 'winterrei', 'Bei Glätte oder Schnee ohne Winterreifen'],
    ['filler words', 'was kostet es, wenn jemand ohne helm fährt?', 'Ohne geeigneten Schutzhelm gefahren'],
  ])('understands %s', (_kind, query, expectedTitle) => {
    expect(findFirstTitle(query)).toBe(expectedTitle);
  });

  it('finds nothing for a word that resembles none', () => {
    expect(searchOffences('xylophon').offences).toEqual([]);
  });

  it('finds nothing for an unknown subject with only a weak word', () => {
    expect(searchOffences('barfuß gefahren').offences).toEqual([]);
  });

  it('finds each group among the first three by its title', () => {
    const missedGroups = catalogue.groups.filter((group) => {
      const { offences, relatedOffences } = searchOffences(group.title);
      return [...offences, ...relatedOffences].slice(0, 3).every((offence) => offence.group !== group);
    });

    expect(missedGroups.map(({ title }) => title)).toEqual([]);
  });
});

describe('variants', () => {
  it.each([
    ['handy am steuer', 'Handy oder anderes elektronisches Gerät beim Fahren benutzt'],
    ['handy radfahrer', 'Handy oder anderes elektronisches Gerät beim Fahren benutzt, Fahrrad'],
    ['gehweg geparkt behinderung', 'Parken auf dem Gehweg, mit Behinderung'],
    ['gehweg geparkt ohne behinderung', 'Parken auf dem Gehweg'],
    ['27 zu schnell innerorts', 'Zu schnell gefahren, innerorts, um 26–30 km/h, Pkw/Krad'],
    ['lkw 25 zu schnell außerorts', 'Zu schnell gefahren, außerorts, um 21–25 km/h, Lkw/Bus/Gespann'],
    [
      'lkw mit 95 auf der autobahn',
      'Fahrzeugbezogenes Tempolimit auf Autobahn oder Kraftfahrstraße überschritten, außerorts, um 11–15 km/h, Lkw/Bus/Gespann',
    ],
    ['rot 1 sekunde', 'Bei Rot über die Ampel gefahren, bis 1 Sekunde'],
    ['rot 2 sekunden', 'Bei Rot über die Ampel gefahren, länger als 1 Sekunde'],
    ['hu 8 monate drüber', 'Hauptuntersuchung überzogen, über 4 bis 8 Monate'],
    ['hu 9 monate drüber', 'Hauptuntersuchung überzogen, über 8 Monate'],
    ['pkw 22 % überladen', 'Gesamtgewicht des Kfz überschritten, um mehr als 20 %, bis 7,5 t'],
    ['rf rotlicht', 'Bei Rot über die Ampel gefahren, bis 1 Sekunde, Fahrrad/E-Scooter'],
    ['hu 10/26', 'Hauptuntersuchung überzogen, über 2 bis 4 Monate'],
    ['zgg 3500 gewogen 4100', 'Gesamtgewicht des Kfz überschritten, um mehr als 15 %, bis 7,5 t'],
    ['0,6 promille', 'Kfz mit 0,5 Promille oder mehr geführt'],
  ])('selects the variant for %j', (query, expectedTitle) => {
    expect(findFirstTitle(query)).toBe(expectedTitle);
  });

  it('offers the ban for novices below 0.5 per mille', () => {
    expect(findFirstTitle('0,3 promille')).toMatch(/Probezeit|unter 21/);
  });
});

describe('references', () => {
  it('finds each TBNR first', () => {
    expect(
      catalogue.offences
        .filter((offence) => searchOffences(offence.code).offences[0] !== offence)
        .map(({ code }) => code),
    ).toEqual([]);
  });

  it.each(['TBNR 123624', '123 624', ' 123624 handy'])('reads the TBNR in %j', (query) => {
    expect(searchOffences(query).offences[0].code).toBe('123624');
  });

  it('lists the codes with a prefix in ascending order', () => {
    expect(searchOffences('14131').offences.map(({ code }) => code)).toEqual([
      '141310',
      '141311',
      '141312',
      '141313',
      '141314',
      '141315',
    ]);
  });

  it.each(['§ 23 Abs. 1a StVO', '§23 1a', '23 Ia stvo', 'StVO 23 (1a)'])('finds the provision %j', (query) => {
    const legalBases = searchOffences(query).offences.map(({ legalBasis }) => legalBasis.slice(0, 12));

    expect(new Set(legalBases)).toEqual(new Set(['§ 23 Abs. 1a']));
  });

  it('tells the same section of two laws apart', () => {
    expect(searchOffences('§ 29 StVZO').offences.filter(({ code }) => !code.startsWith('329'))).toEqual([]);
  });

  it.each(['Zeichen 283', 'VZ283', 'z. 283', '283'])('finds the sign %j', (query) => {
    expect(searchOffences(query).offences[0].signIds).toContain('283');
  });
});

describe('criminal offences', () => {
  it.each([
    ['unfallflucht', '§ 142 StGB'],
    ['fahrerfluht', '§ 142 StGB'],
    ['fahren ohne fahrerlaubnis', '§ 21 StVG'],
    ['1,1 promille', '§ 316 StGB'],
    ['0,6 mg/l', '§ 316 StGB'],
    ['radfahrer 1,6 promille', '§ 316 StGB'],
    ['§ 315c', '§ 315c StGB'],
    ['§ 6 PflVG', '§ 6 PflVG, § 30 PflVG'],
  ])('answers %j with the provision and no fine', (query, expectedProvision) => {
    const { criminalOffences, offences } = searchOffences(query);

    expect(formatProvisions(criminalOffences[0].criminalOffence)).toBe(expectedProvision);
    expect(offences).toEqual([]);
  });

  it('shows both answers for "ohne führerschein"', () => {
    const { criminalOffences, offences } = searchOffences('ohne führerschein');

    expect(criminalOffences.map(({ isCertain }) => isCertain)).toEqual([false]);
    expect(offences[0].code).toBe('204100');
  });

  it.each(['1,09 promille', 'führerschein nicht dabei', 'unfall', 'im straßenverkehr', 'nicht nötig', '§ 21'])(
    'names none for %j',
    (query) => {
      expect(searchOffences(query).criminalOffences).toEqual([]);
    },
  );
});

describe('any input', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom(
      'parken',
      'zu schnell',
      'lkw',
      '§',
      'abs',
      'statt',
      'abstand',
      'm',
      '%',
      'promille',
      'constructor',
      '(',
      '\\',
    ),
    fc.nat(300).map(String),
    fc.string({ unit: 'grapheme', maxLength: 12 }),
  );
  const queryArbitrary = fc.array(wordArbitrary, { maxLength: 8 }).map((words) => words.join(' '));

  it('returns each offence once, and only within the fine range', () => {
    const filter = { ...EMPTY_FILTER, fineRange: { minCents: 5000, maxCents: 10000 } };

    fc.assert(
      fc.property(queryArbitrary, (text) => {
        const { offences } = searchOffences(text, filter);
        return (
          new Set(offences).size === offences.length &&
          offences.every(({ fineCents }) => fineCents >= 5000 && fineCents <= 10000)
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('lists the whole catalogue for a blank query', () => {
    expect(searchOffences('  ').offences.length).toBe(catalogue.offences.length);
  });

  it('ignores text beyond 200 characters', () => {
    expect(searchOffences(`${'x'.repeat(100_000)} handy`).offences).toEqual([]);
  });
});
