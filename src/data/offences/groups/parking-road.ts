import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createParkingRoadGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Parken in zweiter Reihe',
      frequency: 'common',
      synonyms: ['Zweite-Reihe-Parker', 'Paketbote in zweiter Reihe', 'neben parkenden Autos'],
      rows: [
        ['112464', {}, 5500, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '58 BKat']],
        ['112665', { consequence: 'obstruction' }, 8000, 1, 0, 'B', [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '58.1 BKat', '§ 19 OWiG']],
        ['112668', { consequence: 'danger' }, 9000, 1, 0, 'B', [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '58.1.1 BKat', '§ 19 OWiG']],
        ['112669', { consequence: 'accident' }, 11000, 1, 0, 'B', [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '58.1.2 BKat', '§ 19 OWiG']],
        ['112666', { duration: 'over15' }, 8500, 1, 0, 'B', [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '58.2 BKat']],
        ['112667', { duration: 'over15', consequence: 'obstruction' }, 9000, 1, 0, 'B', [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '58.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten in zweiter Reihe',
      frequency: 'common',
      synonyms: ['Lieferwagen hält auf der Fahrbahn neben Parkern', 'Elterntaxi'],
      rows: [
        ['112460', {}, 5500, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51a BKat']],
        ['112661', { consequence: 'obstruction' }, 7000, 1, 0, 'B', [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51a.1 BKat', '§ 19 OWiG']],
        ['112662', { consequence: 'danger' }, 8000, 1, 0, 'B', [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51a.2 BKat', '§ 19 OWiG']],
        ['112663', { consequence: 'accident' }, 10000, 1, 0, 'B', [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51a.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken vor oder in einer Feuerwehrzufahrt',
      frequency: 'common',
      synonyms: ['Feuerwehrzufahrt zugeparkt'],
      rows: [
        ['112216', {}, 5500, 0, 0, null, [], ['§ 12 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '53 BKat']],
        ['112612', { consequence: 'rescueObstruction' }, 10000, 1, 0, 'B', [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '53.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten vor oder in einer Feuerwehrzufahrt',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['112210', {}, 2000, 0, 0, null, [], ['§ 12 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['112211', { consequence: 'rescueObstruction' }, 3500, 0, 0, null, [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken im Haltverbot für Feuerwehr oder Rettungsweg',
      frequency: 'occasional',
      synonyms: ['Feuerwehrzufahrt mit Haltverbot', 'Rettungsweg zugeparkt', 'Feuerwehranfahrtszone'],
      rows: [
        ['141056', {}, 5500, 0, 0, null, ['283'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['141518', { consequence: 'rescueObstruction' }, 10000, 0, 0, null, ['283'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten im Haltverbot für Feuerwehr oder Rettungsweg',
      frequency: 'rare',
      synonyms: ['Feuerwehrzufahrt mit Haltverbot', 'Feuerwehranfahrtszone'],
      rows: [
        ['141050', {}, 2000, 0, 0, null, ['283'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['141051', { consequence: 'rescueObstruction' }, 3500, 0, 0, null, ['283'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken vor einer Grundstückszufahrt',
      frequency: 'common',
      synonyms: ['Einfahrt zugeparkt', 'vor der Ausfahrt geparkt', 'Garage zugeparkt', 'vor dem Hoftor', 'Einfahrt blockiert', 'Ausfahrt blockiert', 'kommt nicht aus der Garage', 'Carport'],
      rows: [
        ['112292', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['112293', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['112294', { duration: 'over180' }, 2000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['112295', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken gegenüber einer Grundstückszufahrt auf schmaler Fahrbahn',
      frequency: 'occasional',
      synonyms: ['gegenüber der Einfahrt geparkt', 'gegenüber der Garage oder Ausfahrt'],
      rows: [
        ['112302', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['112303', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['112304', { duration: 'over180' }, 2000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['112305', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken vor abgesenktem Bordstein',
      frequency: 'common',
      synonyms: ['Bordsteinabsenkung zugeparkt'],
      rows: [
        ['112372', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['112373', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['112374', { duration: 'over180' }, 2000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['112375', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken näher als 5 m vor Kreuzung oder Einmündung',
      frequency: 'common',
      synonyms: ['im Kreuzungsbereich geparkt', 'an der Ecke geparkt', '5-Meter-Bereich', 'zu nah an der Kreuzung'],
      rows: [
        ['112262', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['112263', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['112264', { duration: 'over180' }, 2000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['112265', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken näher als 5 m hinter Kreuzung oder Einmündung',
      frequency: 'occasional',
      synonyms: ['im Kreuzungsbereich geparkt'],
      rows: [
        ['112272', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['112273', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['112274', { duration: 'over180' }, 2000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['112275', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken näher als 8 m vor Kreuzung oder Einmündung mit baulichem Radweg',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['112266', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['112267', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['112268', { duration: 'over180' }, 2000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['112269', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken an enger oder unübersichtlicher Stelle',
      frequency: 'occasional',
      synonyms: ['an der Engstelle geparkt', 'Restbreite zu gering', 'Restfahrbahnbreite', 'in enger Straße geparkt', 'Müllabfuhr kommt nicht durch', 'Durchfahrt versperrt'],
      rows: [
        ['112102', {}, 3500, 0, 0, null, [], ['§ 12 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51b BKat']],
        ['112103', { consequence: 'obstruction' }, 5500, 0, 0, null, [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51b.1 BKat', '§ 19 OWiG']],
        ['112600', { consequence: 'rescueObstruction' }, 10000, 1, 0, 'B', [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51b.3 BKat', '§ 19 OWiG']],
        ['112104', { duration: 'over60' }, 5500, 0, 0, null, [], ['§ 12 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51b.2 BKat']],
        ['112105', { duration: 'over60', consequence: 'obstruction' }, 5500, 0, 0, null, [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51b.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten an enger oder unübersichtlicher Stelle',
      frequency: 'rare',
      synonyms: ['an der Engstelle gehalten'],
      rows: [
        ['112100', {}, 2000, 0, 0, null, [], ['§ 12 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['112101', { consequence: 'obstruction' }, 3500, 0, 0, null, [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken in einer scharfen Kurve',
      frequency: 'occasional',
      synonyms: ['in der Kurve geparkt', 'Kurvenbereich'],
      rows: [
        ['112112', {}, 3500, 0, 0, null, [], ['§ 12 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51b BKat']],
        ['112113', { consequence: 'obstruction' }, 5500, 0, 0, null, [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51b.1 BKat', '§ 19 OWiG']],
        ['112606', { consequence: 'rescueObstruction' }, 10000, 1, 0, 'B', [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51b.3 BKat', '§ 19 OWiG']],
        ['112114', { duration: 'over60' }, 5500, 0, 0, null, [], ['§ 12 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51b.2 BKat']],
        ['112115', { duration: 'over60', consequence: 'obstruction' }, 5500, 0, 0, null, [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51b.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten in einer scharfen Kurve',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['112110', {}, 2000, 0, 0, null, [], ['§ 12 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['112111', { consequence: 'obstruction' }, 3500, 0, 0, null, [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat', '§ 19 OWiG']],
      ],
    },
  ];
}
