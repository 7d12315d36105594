import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createAccessRestrictionsGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Einbahnstraße oder Kreisverkehr in falscher Richtung befahren',
      frequency: 'common',
      synonyms: ['entgegen der Einbahnstraße', 'gegen die Fahrtrichtung', 'falsch herum in den Kreisverkehr', 'Einbahnstraße verkehrt'],
      rows: [
        ['141148', { vehicle: 'motorVehicle' }, 2500, 0, 0, null, ['215', '220'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '139.1 BKat']],
        ['141149', { vehicle: 'bicycle' }, 2000, 0, 0, null, ['215', '220'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '139.2 BKat']],
        ['141150', { vehicle: 'bicycle', consequence: 'obstruction' }, 2500, 0, 0, null, ['215', '220'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '139.2.1 BKat', '§ 19 OWiG']],
        ['141151', { vehicle: 'bicycle', consequence: 'danger' }, 3000, 0, 0, null, ['215', '220'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '139.2.2 BKat', '§ 19 OWiG']],
        ['141152', { vehicle: 'bicycle', consequence: 'accident' }, 3500, 0, 0, null, ['215', '220'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '139.2.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Verbot der Einfahrt missachtet',
      frequency: 'common',
      synonyms: ['Einfahrt verboten', 'Einfahrtsverbot', 'Spardose', 'von der falschen Seite in die Einbahnstraße'],
      rows: [
        ['141185', { vehicle: 'motorVehicle' }, 5000, 0, 0, null, ['267'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '142a BKat']],
        ['141512', { vehicle: 'motorVehicle', consequence: 'accident' }, 7000, 0, 0, null, ['267'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['141187', { vehicle: 'bicycle' }, 2000, 0, 0, null, ['267'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '143 BKat']],
        ['141188', { vehicle: 'bicycle', consequence: 'obstruction' }, 2500, 0, 0, null, ['267'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '143.1 BKat', '§ 19 OWiG']],
        ['141189', { vehicle: 'bicycle', consequence: 'danger' }, 3000, 0, 0, null, ['267'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '143.2 BKat', '§ 19 OWiG']],
        ['141190', { vehicle: 'bicycle', consequence: 'accident' }, 3500, 0, 0, null, ['267'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '143.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Durchfahrtsverbot missachtet',
      frequency: 'common',
      synonyms: ['Durchfahrt verboten', 'Anlieger frei', 'Anliegerstraße', 'gesperrte Straße befahren', 'Verbot für Fahrzeuge aller Art', 'Verkehrsverbot', 'Feldweg oder Waldweg befahren', 'landwirtschaftlicher Verkehr frei', 'Schleichweg', 'Straßensperrung', 'durch den Wald gefahren', 'Forstweg', 'Wirtschaftsweg', 'kein Anlieger', 'Abkürzung durch gesperrte Straße', 'Lkw-Verbot', 'Motorradverbot', 'Fahrverbot für Lkw', 'Sperrschild', 'Schulstraße'],
      rows: [
        ['141167', { vehicle: 'motorVehicle' }, 5000, 0, 0, null, ['250', '251', '255', '260'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.3 BKat']],
        ['141160', { vehicle: 'lightCombinationOrBus' }, 5500, 0, 0, null, ['250', '251', '255', '260'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.2 BKat']],
        ['141739', { vehicle: 'truck' }, 10000, 0, 0, null, ['250', '251', '253', '260'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.1 BKat']],
        ['141175', { vehicle: 'bicycleOrScooter' }, 2500, 0, 0, null, ['250', '254'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.4 BKat']],
        ['141176', { vehicle: 'bicycleOrScooter', consequence: 'obstruction' }, 3000, 0, 0, null, ['250', '254'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.4.1 BKat', '§ 19 OWiG']],
        ['141177', { vehicle: 'bicycleOrScooter', consequence: 'danger' }, 3500, 0, 0, null, ['250', '254'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.4.2 BKat', '§ 19 OWiG']],
        ['141178', { vehicle: 'bicycleOrScooter', consequence: 'accident' }, 4000, 0, 0, null, ['250', '254'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.4.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Verkehrsverbot für einzelne Fahrzeugarten missachtet',
      frequency: 'rare',
      synonyms: ['Verbot für Mofas', 'Verbot für Busse', 'Verbot für Gespanne'],
      rows: [
        ['141037', { vehicle: 'motorVehicle' }, 5000, 0, 0, null, ['257-50'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['141036', { vehicle: 'lightCombinationOrBus' }, 5500, 0, 0, null, ['257-54'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['141530', { vehicle: 'truck' }, 10000, 0, 0, null, ['257-57'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Fußgängerzone oder beschilderten Gehweg befahren',
      frequency: 'common',
      synonyms: ['durch die Fußgängerzone gefahren', 'in der Fußgängerzone gefahren', 'mit dem Auto in der Fußgängerzone'],
      rows: [
        ['141163', { vehicle: 'motorVehicle' }, 5000, 0, 0, null, ['239', '240', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.3 BKat']],
        ['141158', { vehicle: 'lightCombinationOrBus' }, 5500, 0, 0, null, ['239', '240', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.2 BKat']],
        ['141736', { vehicle: 'truck' }, 10000, 0, 0, null, ['239', '240', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.1 BKat']],
        ['141169', { vehicle: 'bicycle' }, 2500, 0, 0, null, ['239', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.4 BKat']],
        ['141170', { vehicle: 'bicycle', consequence: 'obstruction' }, 3000, 0, 0, null, ['239', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.4.1 BKat', '§ 19 OWiG']],
        ['141171', { vehicle: 'bicycle', consequence: 'danger' }, 3500, 0, 0, null, ['239', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.4.2 BKat', '§ 19 OWiG']],
        ['141172', { vehicle: 'bicycle', consequence: 'accident' }, 4000, 0, 0, null, ['239', '241', '242.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '141.4.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Verbot nach Gewicht, Achslast, Breite, Höhe oder Länge missachtet',
      frequency: 'occasional',
      synonyms: ['Gewichtsbeschränkung', 'Durchfahrtshöhe', 'Höhenbeschränkung', 'zu hoch für die Brücke', 'Breitenbeschränkung', 'zu breit für die linke Spur in der Baustelle', 'zu schwer für die Brücke', 'Tonnage', 'Unterführung'],
      rows: [
        ['141181', {}, 4000, 0, 0, null, ['262', '263', '264', '265', '266'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '142 BKat']],
      ],
    },
    {
      title: 'Durchfahrts- oder Höhenverbot trotz zusätzlicher Absperrung missachtet',
      frequency: 'rare',
      synonyms: ['Lkw Sperranlage', 'Brückensperrung', 'Lkw auf gesperrter Brücke'],
      rows: [
        ['141742', {}, 50000, 0, 2, null, ['251'], ['§ 41 Abs. 1 iVm Anlage 2, § 43 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG, 250a BKat', '§ 4 Abs. 1 BKatV']],
      ],
    },
    {
      title: 'Trotz Verkehrsverbot in der Umweltzone gefahren',
      frequency: 'common',
      synonyms: ['Umweltzone ohne Plakette', 'Umweltplakette fehlt', 'Feinstaubplakette', 'keine grüne Plakette', 'Schadstoffplakette', 'Dieselfahrverbot', 'rote oder gelbe Plakette in der Umweltzone', 'ohne Umweltplakette'],
      rows: [
        ['141621', {}, 10000, 0, 0, null, ['270.1', '270.2'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '153 BKat']],
      ],
    },
    {
      title: 'Vorgeschriebene Fahrtrichtung missachtet',
      frequency: 'common',
      synonyms: ['verboten links abgebogen', 'verboten rechts abgebogen', 'Abbiegeverbot', 'blauer Pfeil', 'nur geradeaus', 'falsch abgebogen', 'Linksabbiegeverbot', 'Rechtsabbiegegebot', 'abgebogen obwohl verboten', 'Gebotspfeil', 'nur rechts erlaubt'],
      rows: [
        ['141142', {}, 1000, 0, 0, null, ['209', '211', '214'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '138 BKat']],
        ['141143', { consequence: 'danger' }, 1500, 0, 0, null, ['209', '211', '214'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '138.1 BKat', '§ 19 OWiG']],
        ['141144', { consequence: 'accident' }, 2500, 0, 0, null, ['209', '211', '214'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '138.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf der falschen Seite vorbeigefahren',
      frequency: 'rare',
      synonyms: ['vorgeschriebene Vorbeifahrt', 'links an der Verkehrsinsel vorbei'],
      rows: [
        ['141145', {}, 1000, 0, 0, null, ['222'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '138 BKat']],
        ['141146', { consequence: 'danger' }, 1500, 0, 0, null, ['222'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '138.1 BKat', '§ 19 OWiG']],
        ['141147', { consequence: 'accident' }, 2500, 0, 0, null, ['222'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '138.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Abgesperrte Straßenfläche befahren',
      frequency: 'occasional',
      synonyms: ['Absperrung umfahren', 'Absperrung ignoriert', 'Absperrung weggeräumt', 'Baustellenabsperrung', 'Bake', 'Pylonen', 'Leitkegel'],
      rows: [
        ['143100', {}, 500, 0, 0, null, [], ['§ 43 Abs. 3 iVm Anlage 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '163 BKat']],
      ],
    },
    {
      title: 'Trotz Pflicht ohne Schneeketten gefahren',
      frequency: 'rare',
      synonyms: ['Schneekettenpflicht'],
      rows: [
        ['141006', {}, 2000, 0, 0, null, ['268'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Für Gefahrgut gesperrte Straße befahren',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141615', {}, 10000, 1, 0, 'B', ['261'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '152 BKat']],
        ['141616', { priorEntries: 'one' }, 25000, 1, 1, 'B', ['261'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '152.1 BKat', '§ 4 Abs. 1 BKatV']],
      ],
    },
    {
      title: 'Für wassergefährdende Ladung gesperrte Straße befahren',
      frequency: 'rare',
      synonyms: ['Wasserschutzgebiet', 'Tanklaster'],
      rows: [
        ['141618', {}, 10000, 1, 0, 'B', ['269'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '152 BKat']],
        ['141619', { priorEntries: 'one' }, 25000, 1, 1, 'B', ['269'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '152.1 BKat', '§ 4 Abs. 1 BKatV']],
      ],
    },
    {
      title: 'Sonn- und Feiertagsfahrverbot für Lkw missachtet',
      frequency: 'common',
      synonyms: ['Sonntagsfahrverbot', 'Lkw am Sonntag', 'Lkw am Feiertag', 'Wochenendfahrverbot'],
      rows: [
        ['130600', {}, 12000, 0, 0, null, [], ['§ 30 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '119 BKat']],
        ['130603', { role: 'ownerDriving' }, 57000, 0, 0, null, [], ['§ 30 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '119 BKat', '§ 3 Abs. 2 BKatV']],
        ['130606', { role: 'ownerPermitting' }, 57000, 0, 0, null, [], ['§ 30 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '120 BKat']],
      ],
    },
    {
      title: 'Ferienfahrverbot für Lkw missachtet',
      frequency: 'rare',
      synonyms: ['Ferienreiseverordnung', 'Lkw am Samstag in den Ferien'],
      rows: [
        ['501000', {}, 2500, 0, 0, null, [], ['§ 1, § 5 Ferienreiseverordnung', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['501600', { duration: 'over15' }, 6000, 0, 0, null, [], ['§ 1, § 5 Ferienreiseverordnung', '§ 24 Abs. 1, 3 Nr. 5 StVG', '239 BKat']],
        ['501606', { duration: 'over15', role: 'ownerPermitting' }, 15000, 0, 0, null, [], ['§ 1, § 5 Ferienreiseverordnung', '§ 24 Abs. 1, 3 Nr. 5 StVG', '240 BKat']],
      ],
    },
    {
      title: 'Fracht- und Begleitpapiere im Ferienfahrverbot nicht mitgeführt oder ausgehändigt',
      frequency: 'rare',
      synonyms: ['Frachtbrief'],
      rows: [
        ['503006', {}, 1000, 0, 0, null, [], ['§ 3 Abs. 2, § 5 Ferienreiseverordnung', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Ausnahmegenehmigung zum Ferienfahrverbot nicht mitgeführt oder ausgehändigt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['504000', {}, 1000, 0, 0, null, [], ['§ 4 Abs. 4, § 5 Ferienreiseverordnung', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Öffentlich bekannt gemachtes Verkehrsverbot missachtet',
      frequency: 'rare',
      synonyms: ['Allgemeinverfügung'],
      rows: [
        ['145600', {}, 6000, 1, 0, 'B', [], ['§ 45 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '164 BKat']],
      ],
    },
  ];
}
