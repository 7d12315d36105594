import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createRightOfWayGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Rechts vor links missachtet',
      frequency: 'common',
      synonyms: ['Vorfahrt genommen', 'Vorfahrt missachtet', 'von rechts kommendes Fahrzeug übersehen', 'Vorfahrt', 'Wartepflicht an der Kreuzung verletzt', 'Vorfahrt geschnitten', 'Vorfahrtsverletzung', 'gleichrangige Kreuzung'],
      rows: [
        ['108106', { consequence: 'obstruction' }, 2500, 0, 0, null, [], ['§ 8 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '33 BKat']],
        ['108600', { consequence: 'danger' }, 10000, 1, 0, 'A', [], ['§ 8 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '34 BKat']],
        ['108601', { consequence: 'accident' }, 12000, 1, 0, 'A', [], ['§ 8 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '34 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Beschilderte Vorfahrt missachtet',
      frequency: 'common',
      synonyms: ['Vorfahrt genommen', 'Vorfahrt gewähren', 'Vorfahrt achten', 'Vorfahrtsverstoß', 'Vorfahrtsschild', 'Vorfahrt im Kreisverkehr', 'Vorfahrtstraße', 'Vorfahrt am Stoppschild', 'Vorfahrt missachtet', 'Wartepflicht an der Kreuzung verletzt', 'Vorfahrt geschnitten', 'Vorfahrtsverletzung', 'aus der Nebenstraße auf die Hauptstraße', 'Kreuzungsunfall'],
      rows: [
        ['108112', { consequence: 'obstruction' }, 2500, 0, 0, null, ['205', '206'], ['§ 8 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '33 BKat']],
        ['108606', { consequence: 'danger' }, 10000, 1, 0, 'A', ['205', '206'], ['§ 8 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '34 BKat']],
        ['108607', { consequence: 'accident' }, 12000, 1, 0, 'A', ['205', '206'], ['§ 8 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '34 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Aus Feld- oder Waldweg kommend die Vorfahrt missachtet',
      frequency: 'rare',
      synonyms: ['Feldweg', 'Waldweg'],
      rows: [
        ['108118', { consequence: 'obstruction' }, 2500, 0, 0, null, [], ['§ 8 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '33 BKat']],
        ['108612', { consequence: 'danger' }, 10000, 1, 0, 'A', [], ['§ 8 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '34 BKat']],
        ['108613', { consequence: 'accident' }, 12000, 1, 0, 'A', [], ['§ 8 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '34 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Zu schnell an die Vorfahrtstraße herangefahren, Berechtigten irritiert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['108100', {}, 1000, 0, 0, null, [], ['§ 8 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '32 BKat']],
      ],
    },
    {
      title: 'Am Stoppschild nicht angehalten',
      frequency: 'common',
      synonyms: ['Stoppschild überfahren', 'Stoppschild missachtet', 'Stoppschild durchgerollt', 'Haltgebot', 'Stoppschild ohne zu halten', 'Stoppschild nur gerollt', 'Rollstopp'],
      rows: [
        ['141136', {}, 1000, 0, 0, null, ['206'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '136.1 BKat']],
        ['141600', { consequence: 'danger' }, 7000, 1, 0, 'A', ['206'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '150 BKat', '§ 19 OWiG']],
        ['141601', { consequence: 'accident' }, 8500, 1, 0, 'A', ['206'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '150 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'An der Haltlinie nicht angehalten',
      frequency: 'occasional',
      synonyms: ['Haltlinie überfahren'],
      rows: [
        ['141211', {}, 1000, 0, 0, null, ['294'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '154 BKat']],
      ],
    },
    {
      title: 'Beschilderten Vorrang des Gegenverkehrs missachtet',
      frequency: 'occasional',
      synonyms: ['Engstelle mit Schild', 'Gegenverkehr nicht durchgelassen', 'verengte Fahrbahn'],
      rows: [
        ['141139', {}, 500, 0, 0, null, ['208'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '137 BKat']],
        ['141140', { consequence: 'danger' }, 1000, 0, 0, null, ['208'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '137.1 BKat', '§ 19 OWiG']],
        ['141141', { consequence: 'accident' }, 2000, 0, 0, null, ['208'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '137.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Trotz Stau in die Kreuzung eingefahren',
      frequency: 'occasional',
      synonyms: ['Kreuzung blockiert', 'Kreuzung zugestellt', 'Kreuzung nicht freigehalten', 'Rückstau'],
      rows: [
        ['111100', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 11 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '49 BKat', '§ 19 OWiG']],
        ['111101', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 11 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '49 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Wartendes Fahrzeug die Kreuzung nicht räumen lassen',
      frequency: 'rare',
      synonyms: ['Kreuzungsräumer', 'Nachzügler'],
      rows: [
        ['101042', {}, 3000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['101043', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Beim erlaubten Überfahren der Mittelinsel im Kreisverkehr jemanden gefährdet',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141153', {}, 3500, 0, 0, null, ['215'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '139a BKat']],
      ],
    },
    {
      title: 'Am Zebrastreifen das Überqueren nicht ermöglicht',
      frequency: 'common',
      synonyms: ['am Zebrastreifen nicht angehalten', 'Fußgänger am Zebrastreifen nicht rübergelassen', 'Zebrastreifen missachtet', 'Vorrang Fußgänger', 'Fußgänger auf dem Zebrastreifen angefahren', 'über den Zebrastreifen gefahren obwohl Fußgänger wartet', 'Kind oder Senior am Zebrastreifen', 'Zebrastreifen ohne zu halten'],
      rows: [
        ['126606', {}, 8000, 1, 0, 'A', ['293', '350'], ['§ 26 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '113 BKat']],
        ['126607', { consequence: 'danger' }, 10000, 1, 0, 'A', ['293', '350'], ['§ 26 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '113 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['126608', { consequence: 'accident' }, 12000, 1, 0, 'A', ['293', '350'], ['§ 26 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '113 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Zu schnell an den Zebrastreifen herangefahren, obwohl jemand queren wollte',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['126600', {}, 8000, 1, 0, 'A', ['293', '350'], ['§ 26 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '113 BKat']],
        ['126601', { consequence: 'danger' }, 10000, 1, 0, 'A', ['293', '350'], ['§ 26 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '113 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Am Zebrastreifen überholt',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['126612', {}, 8000, 1, 0, 'A', ['293', '350'], ['§ 26 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '113 BKat']],
        ['126613', { consequence: 'danger' }, 10000, 1, 0, 'A', ['293', '350'], ['§ 26 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '113 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['126614', { consequence: 'accident' }, 12000, 1, 0, 'A', ['293', '350'], ['§ 26 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '113 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Bei Stau auf den Zebrastreifen gefahren',
      frequency: 'rare',
      synonyms: ['Zebrastreifen blockiert'],
      rows: [
        ['126100', {}, 500, 0, 0, null, ['293', '350'], ['§ 26 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '114 BKat']],
      ],
    },
    {
      title: 'Fußgänger im verkehrsberuhigten Bereich gefährdet',
      frequency: 'rare',
      synonyms: ['Kind in der Spielstraße gefährdet'],
      rows: [
        ['142600', {}, 6000, 1, 0, 'B', ['325.1', '325.2'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '157.3 BKat']],
        ['142601', { consequence: 'accident' }, 7500, 1, 0, 'B', ['325.1', '325.2'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '157.3 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Fußgänger im verkehrsberuhigten Bereich behindert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['142110', {}, 1500, 0, 0, null, ['325.1', '325.2'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '157.2 BKat']],
      ],
    },
    {
      title: 'Fußgänger im freigegebenen Fußgängerbereich gefährdet',
      frequency: 'rare',
      synonyms: ['Fußgängerzone'],
      rows: [
        ['141603', { vehicle: 'motorVehicle' }, 6000, 1, 0, 'B', ['239', '242.1', '242.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '151.1 BKat']],
        ['141606', { vehicle: 'bicycle' }, 3000, 1, 0, 'B', ['239', '242.1', '242.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '151.1 BKat', '§ 3 Abs. 6 BKatV']],
      ],
    },
    {
      title: 'Mit Kfz Fußgänger im gesperrten Fußgängerbereich gefährdet',
      frequency: 'rare',
      synonyms: ['Fußgängerzone'],
      rows: [
        ['141609', {}, 7000, 1, 0, 'B', ['239', '242.1', '242.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '151.2 BKat']],
      ],
    },
  ];
}
