import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createParkingStopsGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Parken näher als 15 m am Haltestellenschild',
      frequency: 'common',
      synonyms: ['an der Bushaltestelle geparkt', 'Haltestelle zugeparkt', 'Busbucht'],
      rows: [
        ['141402', {}, 5500, 0, 0, null, ['224'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4 BKat']],
        ['141818', { consequence: 'obstruction' }, 7000, 0, 0, null, ['224'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.1 BKat', '§ 19 OWiG']],
        ['141819', { consequence: 'danger' }, 8000, 0, 0, null, ['224'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.2 BKat', '§ 19 OWiG']],
        ['141820', { consequence: 'accident' }, 10000, 0, 0, null, ['224'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.3 BKat', '§ 19 OWiG']],
        ['141821', { duration: 'over180' }, 7000, 0, 0, null, ['224'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4 BKat']],
        ['141822', { duration: 'over180', consequence: 'obstruction' }, 8000, 0, 0, null, ['224'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4.1 BKat', '§ 19 OWiG']],
        ['141823', { duration: 'over180', consequence: 'danger' }, 8000, 0, 0, null, ['224'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4.2 BKat', '§ 19 OWiG']],
        ['141824', { duration: 'over180', consequence: 'accident' }, 10000, 0, 0, null, ['224'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken auf Grenzmarkierung an Haltestelle oder Busspur',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141421', {}, 5500, 0, 0, null, ['299', '224', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4 BKat']],
        ['141842', { consequence: 'obstruction' }, 7000, 0, 0, null, ['299', '224', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.1 BKat', '§ 19 OWiG']],
        ['141843', { consequence: 'danger' }, 8000, 0, 0, null, ['299', '224', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.2 BKat', '§ 19 OWiG']],
        ['141844', { consequence: 'accident' }, 10000, 0, 0, null, ['299', '224', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.3 BKat', '§ 19 OWiG']],
        ['141845', { duration: 'over180' }, 7000, 0, 0, null, ['299', '224', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4 BKat']],
        ['141846', { duration: 'over180', consequence: 'obstruction' }, 8000, 0, 0, null, ['299', '224', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4.1 BKat']],
        ['141847', { duration: 'over180', consequence: 'danger' }, 8000, 0, 0, null, ['299', '224', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4.2 BKat']],
        ['141848', { duration: 'over180', consequence: 'accident' }, 10000, 0, 0, null, ['299', '224', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4.3 BKat']],
      ],
    },
    {
      title: 'Parken auf der Busspur',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['141125', {}, 5500, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4 BKat']],
        ['141828', { consequence: 'obstruction' }, 7000, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.1 BKat', '§ 19 OWiG']],
        ['141829', { consequence: 'danger' }, 8000, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.2 BKat', '§ 19 OWiG']],
        ['141830', { consequence: 'accident' }, 10000, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.3 BKat', '§ 19 OWiG']],
        ['141831', { duration: 'over180' }, 7000, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4 BKat']],
        ['141832', { duration: 'over180', consequence: 'obstruction' }, 8000, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4.1 BKat', '§ 19 OWiG']],
        ['141833', { duration: 'over180', consequence: 'danger' }, 8000, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4.2 BKat', '§ 19 OWiG']],
        ['141834', { duration: 'over180', consequence: 'accident' }, 10000, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.4.4.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten auf der Busspur',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['141120', {}, 5500, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.3 BKat']],
        ['141825', { consequence: 'obstruction' }, 7000, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.3.1 BKat', '§ 19 OWiG']],
        ['141826', { consequence: 'danger' }, 8000, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.3.2 BKat', '§ 19 OWiG']],
        ['141827', { consequence: 'accident' }, 10000, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.3.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten auf Grenzmarkierung an der Busspur',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141123', {}, 5500, 0, 0, null, ['299', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.3 BKat']],
        ['141622', { consequence: 'obstruction' }, 7000, 0, 0, null, ['299', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.3.1 BKat', '§ 19 OWiG']],
        ['141623', { consequence: 'danger' }, 8000, 0, 0, null, ['299', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.3.2 BKat', '§ 19 OWiG']],
        ['141624', { consequence: 'accident' }, 10000, 0, 0, null, ['299', '245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.3.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken am Taxistand',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['141382', {}, 2500, 0, 0, null, ['229'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52 BKat']],
        ['141383', { consequence: 'obstruction' }, 4000, 0, 0, null, ['229'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.1 BKat', '§ 19 OWiG']],
        ['141384', { duration: 'over60' }, 4000, 0, 0, null, ['229'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2 BKat']],
        ['141385', { duration: 'over60', consequence: 'obstruction' }, 5000, 0, 0, null, ['229'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten am Taxistand',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141380', {}, 2000, 0, 0, null, ['229'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['141381', { consequence: 'obstruction' }, 3500, 0, 0, null, ['229'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken außerorts auf einer Vorfahrtstraße',
      frequency: 'rare',
      synonyms: ['auf der Landstraße geparkt'],
      rows: [
        ['142242', {}, 1000, 0, 0, null, ['306'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['142243', { consequence: 'obstruction' }, 1500, 0, 0, null, ['306'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['142244', { duration: 'over180' }, 2000, 0, 0, null, ['306'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['142245', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, ['306'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken im Kreisverkehr',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141432', {}, 2500, 0, 0, null, ['215'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52 BKat']],
        ['141433', { consequence: 'obstruction' }, 4000, 0, 0, null, ['215'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.1 BKat', '§ 19 OWiG']],
        ['141434', { duration: 'over60' }, 4000, 0, 0, null, ['215'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2 BKat']],
        ['141435', { duration: 'over60', consequence: 'obstruction' }, 5000, 0, 0, null, ['215'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten im Kreisverkehr',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141430', {}, 2000, 0, 0, null, ['215'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['141431', { consequence: 'obstruction' }, 3500, 0, 0, null, ['215'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unberechtigt in der Nothaltebucht geparkt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['142160', {}, 2500, 0, 0, null, ['328'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159c.2 BKat']],
      ],
    },
    {
      title: 'Unberechtigt in der Nothaltebucht gehalten',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['142154', {}, 2000, 0, 0, null, ['328'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159c.1 BKat']],
      ],
    },
    {
      title: 'Parken bis 10 m vor Andreaskreuz, Stopp- oder Vorfahrtschild, Zeichen verdeckt',
      frequency: 'rare',
      synonyms: ['Verkehrszeichen zugeparkt', 'Stoppschild verdeckt'],
      rows: [
        ['141362', {}, 2500, 0, 0, null, ['201', '205', '206'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52 BKat']],
        ['141363', { consequence: 'obstruction' }, 4000, 0, 0, null, ['201', '205', '206'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.1 BKat', '§ 19 OWiG']],
        ['141364', { duration: 'over60' }, 4000, 0, 0, null, ['201', '205', '206'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2 BKat']],
        ['141365', { duration: 'over60', consequence: 'obstruction' }, 5000, 0, 0, null, ['201', '205', '206'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten bis 10 m vor Andreaskreuz, Stopp- oder Vorfahrtschild, Zeichen verdeckt',
      frequency: 'rare',
      synonyms: ['Stoppschild verdeckt'],
      rows: [
        ['141360', {}, 2000, 0, 0, null, ['201', '205', '206'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['141361', { consequence: 'obstruction' }, 3500, 0, 0, null, ['201', '205', '206'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken bis 10 m vor einer Ampel, Lichtzeichen verdeckt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['137012', {}, 1500, 0, 0, null, [], ['§ 37 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['137013', { consequence: 'obstruction' }, 2500, 0, 0, null, [], ['§ 37 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['137014', { duration: 'over60' }, 2500, 0, 0, null, [], ['§ 37 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['137015', { duration: 'over60', consequence: 'obstruction' }, 3500, 0, 0, null, [], ['§ 37 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten bis 10 m vor einer Ampel, Lichtzeichen verdeckt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['137010', {}, 1000, 0, 0, null, [], ['§ 37 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['137011', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 37 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
  ];
}
