import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createParkingSignsGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Parken im absoluten Haltverbot',
      frequency: 'common',
      synonyms: ['Falschparker', 'AHV', 'abs. Haltverbot', 'falsch geparkt', 'im Parkverbot', 'mobiles Haltverbot für Umzug oder Baustelle'],
      rows: [
        ['141312', {}, 2500, 0, 0, null, ['283'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52 BKat']],
        ['141313', { consequence: 'obstruction' }, 4000, 0, 0, null, ['283'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.1 BKat', '§ 19 OWiG']],
        ['141314', { duration: 'over60' }, 4000, 0, 0, null, ['283'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2 BKat']],
        ['141315', { duration: 'over60', consequence: 'obstruction' }, 5000, 0, 0, null, ['283'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten im absoluten Haltverbot',
      frequency: 'common',
      synonyms: ['im AHV gehalten', 'im abs. Haltverbot gehalten'],
      rows: [
        ['141310', {}, 2000, 0, 0, null, ['283'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['141311', { consequence: 'obstruction' }, 3500, 0, 0, null, ['283'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat, § 19 OWiG']],
      ],
    },
    {
      title: 'Parken im eingeschränkten Haltverbot',
      frequency: 'common',
      synonyms: ['Parkverbot', 'EHV', 'falsch geparkt', 'in der Ladezone geparkt', 'Lieferzone'],
      rows: [
        ['141322', {}, 2500, 0, 0, null, ['286'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52 BKat']],
        ['141323', { consequence: 'obstruction' }, 4000, 0, 0, null, ['286'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.1 BKat', '§ 19 OWiG']],
        ['141324', { duration: 'over60' }, 4000, 0, 0, null, ['286'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2 BKat']],
        ['141325', { duration: 'over60', consequence: 'obstruction' }, 5000, 0, 0, null, ['286'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken in einer Haltverbotszone',
      frequency: 'occasional',
      synonyms: ['Zonenhaltverbot', 'Parkverbotszone', 'eingeschränktes Haltverbot für eine Zone'],
      rows: [
        ['141118', {}, 2500, 0, 0, null, ['290.1', '290.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52 BKat']],
        ['141119', { consequence: 'obstruction' }, 4000, 0, 0, null, ['290.1', '290.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.1 BKat', '§ 19 OWiG']],
        ['141121', { duration: 'over60' }, 4000, 0, 0, null, ['290.1', '290.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2 BKat']],
        ['141122', { duration: 'over60', consequence: 'obstruction' }, 5000, 0, 0, null, ['290.1', '290.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken auf Schwerbehindertenparkplatz ohne Ausweis',
      frequency: 'common',
      synonyms: ['Behindertenparkplatz', 'Rollstuhlparkplatz', 'Parkplatz für Behinderte', 'Behindertenausweis fehlt', 'blauer Parkausweis', 'Rollstuhlfahrerparkplatz', 'Parkplatz für Rollstuhlfahrer belegt', 'Behindertenstellplatz', 'auf dem Behindertenparkplatz geparkt'],
      rows: [
        ['142278', {}, 5500, 0, 0, null, ['314', '315'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '55 BKat']],
      ],
    },
    {
      title: 'Parken auf Bewohnerparkplatz ohne Ausweis',
      frequency: 'common',
      synonyms: ['Anwohnerparken', 'Bewohnerparkausweis fehlt', 'Bewohnerzone'],
      rows: [
        ['142252', {}, 1000, 0, 0, null, ['314', '315'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['142253', { consequence: 'obstruction' }, 1500, 0, 0, null, ['314', '315'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['142254', { duration: 'over180' }, 2000, 0, 0, null, ['314', '315'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['142255', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, ['314', '315'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken im Haltverbot mit „Bewohner frei“ ohne Ausweis',
      frequency: 'occasional',
      synonyms: ['Anwohnerparken', 'Bewohnerparkausweis fehlt'],
      rows: [
        ['141392', {}, 2500, 0, 0, null, ['286', '290.1', '290.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52 BKat']],
        ['141393', { consequence: 'obstruction' }, 4000, 0, 0, null, ['286', '290.1', '290.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.1 BKat', '§ 19 OWiG']],
        ['141394', { duration: 'over60' }, 4000, 0, 0, null, ['286', '290.1', '290.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2 BKat']],
        ['141395', { duration: 'over60', consequence: 'obstruction' }, 5000, 0, 0, null, ['286', '290.1', '290.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unberechtigt auf Parkplatz für Elektrofahrzeuge geparkt',
      frequency: 'common',
      synonyms: ['Verbrenner an der Ladesäule', 'Ladestation zugeparkt', 'Ladeplatz blockiert', 'E-Parkplatz'],
      rows: [
        ['142284', {}, 5500, 0, 0, null, ['314', '315'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '55a BKat']],
      ],
    },
    {
      title: 'Unberechtigt auf Carsharing-Parkplatz geparkt',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['142290', {}, 5500, 0, 0, null, ['314', '315'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '55b BKat']],
      ],
    },
    {
      title: 'Parken auf Parkplatz entgegen dem Zusatzzeichen',
      frequency: 'occasional',
      synonyms: ['Parkplatz nur für Pkw', 'Wohnmobil auf Pkw-Parkplatz', 'Busparkplatz', 'Motorradparkplatz', 'Lkw-Parkplatz', 'reservierter Parkplatz'],
      rows: [
        ['142262', {}, 1000, 0, 0, null, ['314'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['142263', { consequence: 'obstruction' }, 1500, 0, 0, null, ['314'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['142264', { duration: 'over180' }, 2000, 0, 0, null, ['314'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['142265', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, ['314'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken im verkehrsberuhigten Bereich außerhalb markierter Flächen',
      frequency: 'common',
      synonyms: ['in der Spielstraße geparkt', 'in der Spielstraße außerhalb der Markierung'],
      rows: [
        ['142103', {}, 1000, 0, 0, null, ['325.1', '325.2'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159 BKat']],
        ['142104', { consequence: 'obstruction' }, 1500, 0, 0, null, ['325.1', '325.2'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159.1 BKat', '§ 19 OWiG']],
        ['142106', { duration: 'over180' }, 2000, 0, 0, null, ['325.1', '325.2'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159.2 BKat']],
        ['142107', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, ['325.1', '325.2'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken in der Fußgängerzone oder auf beschildertem Gehweg',
      frequency: 'common',
      synonyms: [],
      rows: [
        ['141184', {}, 5500, 0, 0, null, ['239', '240', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '144 BKat']],
        ['141785', { consequence: 'obstruction' }, 7000, 0, 0, null, ['239', '240', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '144.1 BKat', '§ 19 OWiG']],
        ['141786', { duration: 'over180' }, 7000, 0, 0, null, ['239', '240', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '144.2 BKat']],
      ],
    },
    {
      title: 'Halten in der Fußgängerzone oder auf beschildertem Gehweg',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141166', { vehicle: 'motorVehicle' }, 5000, 0, 0, null, ['239', '240', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.3 BKat']],
        ['141159', { vehicle: 'lightCombinationOrBus' }, 5500, 0, 0, null, ['239', '240', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.2 BKat']],
        ['141737', { vehicle: 'truck' }, 10000, 0, 0, null, ['239', '240', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.1 BKat']],
      ],
    },
    {
      title: 'Parken in einem für Fahrzeuge gesperrten Bereich',
      frequency: 'occasional',
      synonyms: ['im Durchfahrtsverbot geparkt', 'Anlieger frei geparkt', 'auf dem Feldweg geparkt'],
      rows: [
        ['141164', {}, 5500, 0, 0, null, ['250', '251', '253', '255', '260'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '144 BKat']],
        ['141865', { consequence: 'obstruction' }, 7000, 0, 0, null, ['250', '251', '253', '255', '260'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '144.1 BKat', '§ 19 OWiG']],
        ['141866', { duration: 'over180' }, 7000, 0, 0, null, ['250', '251', '253', '255', '260'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '144.2 BKat']],
      ],
    },
    {
      title: 'Parken in einem für die Fahrzeugart gesperrten Bereich',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141032', {}, 5500, 0, 0, null, ['257-50'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['141533', { consequence: 'obstruction' }, 7000, 0, 0, null, ['257-50'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWIG']],
        ['141534', { duration: 'over180' }, 7000, 0, 0, null, ['257-50'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Parken hinter Einfahrtverbot oder Gewichts- und Maßbeschränkung',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141082', {}, 5500, 0, 0, null, ['262', '263', '264', '265', '266', '267'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['141583', { consequence: 'obstruction' }, 7000, 0, 0, null, ['262', '263', '264', '265', '266', '267'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['141584', { duration: 'over180' }, 7000, 0, 0, null, ['262', '263', '264', '265', '266', '267'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
  ];
}
