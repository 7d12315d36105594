import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createLightsUseGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Ohne Licht gefahren, obwohl die Sicht es erforderte',
      frequency: 'common',
      synonyms: ['ohne Licht bei Dunkelheit', 'nachts ohne Licht', 'Licht nicht eingeschaltet', 'Licht ausgeschaltet', 'Licht vergessen', 'Dämmerung', 'nur mit Tagfahrlicht', 'Abblendlicht aus', 'im Dunkeln ohne Licht', 'Scheinwerfer nicht eingeschaltet', 'Licht nicht an'],
      rows: [
        ['117100', {}, 2000, 0, 0, null, [], ['§ 17 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73 BKat']],
        ['117101', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 17 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.1 BKat', '§ 19 OWiG']],
        ['117102', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.2 BKat', '§ 19 OWiG']],
        ['117103', { vehicle: 'bicycle' }, 1500, 0, 0, null, [], ['§ 17 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73 BKat', '§ 2 Abs. 4 BKatV']],
      ],
    },
    {
      title: 'Nur mit Standlicht statt Abblendlicht gefahren',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['117124', {}, 1000, 0, 0, null, [], ['§ 17 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '74 BKat']],
        ['117125', { consequence: 'danger' }, 1500, 0, 0, null, [], ['§ 17 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '74.1 BKat', '§ 19 OWiG']],
        ['117126', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '74.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Nicht rechtzeitig abgeblendet',
      frequency: 'occasional',
      synonyms: ['mit Fernlicht geblendet', 'Fernlicht angelassen', 'Gegenverkehr geblendet', 'Fernlicht nicht ausgemacht', 'mit Fernlicht bei Gegenverkehr', 'Aufblendlicht'],
      rows: [
        ['117112', { situation: 'bei Gegenverkehr' }, 2000, 0, 0, null, [], ['§ 17 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73 BKat']],
        ['117113', { situation: 'bei Gegenverkehr', consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 17 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.1 BKat', '§ 19 OWiG']],
        ['117114', { situation: 'bei Gegenverkehr', consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.2 BKat', '§ 19 OWiG']],
        ['117118', { situation: 'dicht hinter einem Fahrzeug' }, 2000, 0, 0, null, [], ['§ 17 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73 BKat']],
        ['117119', { situation: 'dicht hinter einem Fahrzeug', consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 17 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.1 BKat', '§ 19 OWiG']],
        ['117120', { situation: 'dicht hinter einem Fahrzeug', consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Fernlicht auf durchgehend beleuchteter Straße',
      frequency: 'rare',
      synonyms: ['Fernlicht innerorts'],
      rows: [
        ['117130', {}, 1000, 0, 0, null, [], ['§ 17 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '74 BKat']],
        ['117131', { consequence: 'danger' }, 1500, 0, 0, null, [], ['§ 17 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '74.1 BKat', '§ 19 OWiG']],
        ['117132', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '74.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Nebelscheinwerfer missbräuchlich benutzt',
      frequency: 'occasional',
      synonyms: ['Nebelscheinwerfer ohne Nebel', 'Nebelscheinwerfer eingeschaltet bei klarer Sicht', 'Nebelscheinwerfer bei Sonne oder gutem Wetter'],
      rows: [
        ['117142', {}, 2000, 0, 0, null, [], ['§ 17 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73 BKat']],
        ['117143', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 17 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.1 BKat', '§ 19 OWiG']],
        ['117144', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Nebelschlussleuchte ohne Nebelsicht unter 50 m benutzt',
      frequency: 'common',
      synonyms: ['Nebelschlussleuchte ohne Nebel', 'Nebelschlussleuchte eingeschaltet bei klarer Sicht oder Regen'],
      rows: [
        ['117148', {}, 2000, 0, 0, null, [], ['§ 17 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73 BKat']],
        ['117149', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 17 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.1 BKat', '§ 19 OWiG']],
        ['117150', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Bei Nebel, Schneefall oder Regen am Tag ohne Abblendlicht',
      frequency: 'occasional',
      synonyms: ['ohne Licht bei Nebel', 'ohne Licht bei Regen', 'schlechte Sicht'],
      rows: [
        ['117154', { area: 'urban' }, 2500, 0, 0, null, [], ['§ 17 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '75 BKat']],
        ['117155', { area: 'urban', consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '75.1 BKat', '§ 19 OWiG']],
        ['117600', { area: 'rural' }, 6000, 1, 0, 'B', [], ['§ 17 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '76 BKat']],
        ['117601', { area: 'rural', consequence: 'danger' }, 7500, 1, 0, 'B', [], ['§ 17 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '76 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['117602', { area: 'rural', consequence: 'accident' }, 9000, 1, 0, 'B', [], ['§ 17 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '76 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Im Tunnel ohne Abblendlicht',
      frequency: 'occasional',
      synonyms: ['ohne Licht im Tunnel'],
      rows: [
        ['142148', {}, 1000, 0, 0, null, ['327'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159a BKat']],
        ['142149', { consequence: 'danger' }, 1500, 0, 0, null, ['327'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159a.1 BKat', '§ 19 OWiG']],
        ['142150', { consequence: 'accident' }, 3500, 0, 0, null, ['327'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159a.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Motorrad am Tag ohne Abblend- oder Tagfahrlicht',
      frequency: 'occasional',
      synonyms: ['Motorrad ohne Licht', 'Roller ohne Licht'],
      rows: [
        ['117136', {}, 1000, 0, 0, null, [], ['§ 17 Abs. 2a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '74 BKat']],
        ['117137', { consequence: 'danger' }, 1500, 0, 0, null, [], ['§ 17 Abs. 2a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '74.1 BKat', '§ 19 OWiG']],
        ['117138', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 2a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '74.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit verdeckter oder verschmutzter Beleuchtung gefahren',
      frequency: 'rare',
      synonyms: ['Scheinwerfer verschmutzt', 'Rücklicht verdeckt', 'Leuchten zugeschneit'],
      rows: [
        ['117106', {}, 2000, 0, 0, null, [], ['§ 17 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73 BKat']],
        ['117107', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 17 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.1 BKat', '§ 19 OWiG']],
        ['117108', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Suchscheinwerfer missbräuchlich benutzt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['117184', {}, 2000, 0, 0, null, [], ['§ 17 Abs. 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73 BKat']],
        ['117185', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 17 Abs. 6, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.1 BKat', '§ 19 OWiG']],
        ['117186', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 6, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '73.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Arbeitsscheinwerfer vorschriftswidrig benutzt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['352118', {}, 1500, 0, 0, null, [], ['§ 52 Abs. 7, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.4 BKat']],
      ],
    },
    {
      title: 'Außerorts unbeleuchtet auf der Fahrbahn abgestellt',
      frequency: 'rare',
      synonyms: ['ohne Licht geparkt', 'Parklicht'],
      rows: [
        ['117160', {}, 2000, 0, 0, null, [], ['§ 17 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '77 BKat']],
        ['117161', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '77.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Fahrzeug unbeleuchtet auf der Fahrbahn stehen lassen',
      frequency: 'rare',
      synonyms: ['ohne Licht geparkt'],
      rows: [
        ['117178', {}, 2000, 0, 0, null, [], ['§ 17 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '77 BKat']],
        ['117179', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '77.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit Fahrzeug über 3,5 t oder Anhänger ohne eigene Beleuchtung auf der Fahrbahn gehalten',
      frequency: 'rare',
      synonyms: ['Lkw unbeleuchtet abgestellt', 'Anhänger unbeleuchtet abgestellt'],
      rows: [
        ['117166', {}, 2000, 0, 0, null, [], ['§ 17 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '77 BKat']],
        ['117167', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '77.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'An dunkler Stelle gehalten, ohne das Fahrzeug kenntlich zu machen',
      frequency: 'rare',
      synonyms: ['Parklicht', 'keine Straßenbeleuchtung'],
      rows: [
        ['117172', {}, 2000, 0, 0, null, [], ['§ 17 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '77 BKat']],
        ['117173', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 17 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '77.1 BKat', '§ 19 OWiG']],
      ],
    },
  ];
}
