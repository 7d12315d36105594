import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createParkingPositionGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Parken auf der linken Straßenseite',
      frequency: 'common',
      synonyms: ['entgegen der Fahrtrichtung geparkt', 'in falscher Richtung geparkt', 'links geparkt', 'linker Seitenstreifen', 'gegen die Fahrtrichtung geparkt', 'auf der falschen Seite geparkt', 'Linksparker'],
      rows: [
        ['112042', {}, 1500, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['112043', { consequence: 'obstruction' }, 2500, 0, 0, null, [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['112044', { duration: 'over60' }, 2500, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['112045', { duration: 'over60', consequence: 'obstruction' }, 3500, 0, 0, null, [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten auf der linken Straßenseite',
      frequency: 'occasional',
      synonyms: ['entgegen der Fahrtrichtung gehalten', 'linker Seitenstreifen'],
      rows: [
        ['112040', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['112041', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken entgegen der Einbahnstraße',
      frequency: 'occasional',
      synonyms: ['in der Einbahnstraße in falscher Richtung geparkt'],
      rows: [
        ['112076', {}, 1500, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Parken nicht am rechten Fahrbahnrand',
      frequency: 'rare',
      synonyms: ['mitten auf der Straße geparkt', 'zu weit vom Bordstein'],
      rows: [
        ['112062', {}, 1500, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['112063', { consequence: 'obstruction' }, 2500, 0, 0, null, [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['112064', { duration: 'over60' }, 2500, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['112065', { duration: 'over60', consequence: 'obstruction' }, 3500, 0, 0, null, [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten nicht am rechten Fahrbahnrand',
      frequency: 'rare',
      synonyms: ['mitten auf der Straße gehalten'],
      rows: [
        ['112060', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['112061', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken auf Verkehrsinsel oder Grünstreifen',
      frequency: 'occasional',
      synonyms: ['auf dem Grünstreifen geparkt'],
      rows: [
        ['112030', {}, 5500, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Vorschriftswidrig auf dem Seitenstreifen geparkt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['112020', {}, 5500, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Parken auf einer Sperrfläche',
      frequency: 'occasional',
      synonyms: ['auf schraffierter Fläche geparkt'],
      rows: [
        ['141245', {}, 2500, 0, 0, null, ['298'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '156 BKat']],
      ],
    },
    {
      title: 'Parken auf Grenzmarkierung für ein Parkverbot',
      frequency: 'occasional',
      synonyms: ['auf der Zickzacklinie geparkt'],
      rows: [
        ['141026', {}, 1000, 0, 0, null, ['299'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['141027', { consequence: 'obstruction' }, 1500, 0, 0, null, ['299'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['141028', { duration: 'over180' }, 2000, 0, 0, null, ['299'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['141029', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, ['299'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken auf Grenzmarkierung für ein Haltverbot',
      frequency: 'rare',
      synonyms: ['auf der Zickzacklinie geparkt'],
      rows: [
        ['141352', {}, 2500, 0, 0, null, ['299'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52 BKat']],
        ['141353', { consequence: 'obstruction' }, 4000, 0, 0, null, ['299'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.1 BKat', '§ 19 OWiG']],
        ['141354', { duration: 'over60' }, 4000, 0, 0, null, ['299'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2 BKat']],
        ['141355', { duration: 'over60', consequence: 'obstruction' }, 5000, 0, 0, null, ['299'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten auf Grenzmarkierung für ein Haltverbot',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141350', {}, 2000, 0, 0, null, ['299'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['141351', { consequence: 'obstruction' }, 3500, 0, 0, null, ['299'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken mit weniger als 3 m Abstand zur durchgezogenen Linie',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['141412', {}, 1000, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['141413', { consequence: 'obstruction' }, 1500, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['141414', { duration: 'over180' }, 2000, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['141415', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken links von der Fahrbahnbegrenzung',
      frequency: 'rare',
      synonyms: ['Randlinie'],
      rows: [
        ['141332', {}, 2500, 0, 0, null, ['295'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52 BKat']],
        ['141333', { consequence: 'obstruction' }, 4000, 0, 0, null, ['295'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.1 BKat', '§ 19 OWiG']],
        ['141334', { duration: 'over60' }, 4000, 0, 0, null, ['295'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2 BKat']],
        ['141335', { duration: 'over60', consequence: 'obstruction' }, 5000, 0, 0, null, ['295'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten links von der Fahrbahnbegrenzung',
      frequency: 'rare',
      synonyms: ['Randlinie'],
      rows: [
        ['141330', {}, 2000, 0, 0, null, ['295'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['141331', { consequence: 'obstruction' }, 3500, 0, 0, null, ['295'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat, § 19 OWiG']],
      ],
    },
    {
      title: 'Parken im Bereich von Richtungspfeilen',
      frequency: 'rare',
      synonyms: ['auf der Abbiegespur geparkt'],
      rows: [
        ['141342', {}, 2500, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52 BKat']],
        ['141343', { consequence: 'obstruction' }, 4000, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.1 BKat', '§ 19 OWiG']],
        ['141344', { duration: 'over60' }, 4000, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2 BKat']],
        ['141345', { duration: 'over60', consequence: 'obstruction' }, 5000, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '52.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten im Bereich von Richtungspfeilen',
      frequency: 'rare',
      synonyms: ['auf der Abbiegespur gehalten'],
      rows: [
        ['141340', {}, 2000, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['141341', { consequence: 'obstruction' }, 3500, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten auf Ein- oder Ausfädelungsstreifen',
      frequency: 'rare',
      synonyms: ['Beschleunigungsstreifen', 'Verzögerungsstreifen'],
      rows: [
        ['112120', {}, 2000, 0, 0, null, [], ['§ 12 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51 BKat']],
        ['112121', { consequence: 'obstruction' }, 3500, 0, 0, null, [], ['§ 12 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '51.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken im Fahrraum von Schienenfahrzeugen',
      frequency: 'occasional',
      synonyms: ['auf den Gleisen geparkt', 'Straßenbahn zugeparkt'],
      rows: [
        ['112428', {}, 5500, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '60 BKat']],
        ['112618', { consequence: 'obstruction' }, 7000, 0, 0, null, [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '60.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Halten im Fahrraum von Schienenfahrzeugen',
      frequency: 'rare',
      synonyms: ['auf den Gleisen gehalten', 'Straßenbahn'],
      rows: [
        ['112426', {}, 2000, 0, 0, null, [], ['§ 12 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '59 BKat']],
        ['112427', { consequence: 'obstruction' }, 3000, 0, 0, null, [], ['§ 12 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '59.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Parken entgegen der Parkflächenmarkierung',
      frequency: 'occasional',
      synonyms: ['außerhalb der Markierung geparkt', 'über zwei Parkplätze', 'schief oder quer geparkt'],
      rows: [
        ['141015', {}, 1000, 0, 0, null, [], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['141018', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Durch Parken gekennzeichnete Parkflächen blockiert',
      frequency: 'rare',
      synonyms: ['Parkbucht zugeparkt'],
      rows: [
        ['112282', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54 BKat']],
        ['112283', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.1 BKat', '§ 19 OWiG']],
        ['112284', { duration: 'over180' }, 2000, 0, 0, null, [], ['§ 12 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2 BKat']],
        ['112285', { duration: 'over180', consequence: 'obstruction' }, 3000, 0, 0, null, [], ['§ 12 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '54.2.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Nicht platzsparend gehalten oder geparkt',
      frequency: 'rare',
      synonyms: ['zwei Parkplätze belegt', 'Platz verschwendet'],
      rows: [
        ['112456', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '62 BKat']],
      ],
    },
    {
      title: 'Anderes Fahrzeug zugeparkt',
      frequency: 'occasional',
      synonyms: ['eingeparkt', 'kann nicht wegfahren', 'kommt nicht aus der Parklücke'],
      rows: [
        ['101024', {}, 2000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Durch Parken andere behindert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['101060', {}, 2000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Vorrang an einer Parklücke missachtet',
      frequency: 'occasional',
      synonyms: ['Parklücke weggeschnappt', 'Parkplatz geklaut', 'Parkplatz weggenommen', 'vorgedrängelt'],
      rows: [
        ['112446', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '61 BKat']],
      ],
    },
    {
      title: 'Anhänger ohne Zugfahrzeug länger als zwei Wochen geparkt',
      frequency: 'common',
      synonyms: ['Anhänger abgestellt', 'Wohnwagen steht seit Wochen', '14 Tage', 'Werbeanhänger', 'abgekoppelt', 'Anhänger steht seit Monaten am Straßenrand', 'Wohnwagen abgestellt', 'Dauerparker'],
      rows: [
        ['112398', {}, 2000, 0, 0, null, [], ['§ 12 Abs. 3b, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '57 BKat']],
      ],
    },
    {
      title: 'Kfz über 7,5 t regelmäßig zur Sperrzeit im geschützten Gebiet geparkt',
      frequency: 'occasional',
      synonyms: ['Lkw parkt nachts im Wohngebiet', 'Lkw parkt sonntags im Wohngebiet'],
      rows: [
        ['112396', {}, 3000, 0, 0, null, [], ['§ 12 Abs. 3a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '56 BKat']],
      ],
    },
    {
      title: 'Anhänger über 2 t regelmäßig zur Sperrzeit im geschützten Gebiet geparkt',
      frequency: 'rare',
      synonyms: ['Anhänger nachts im Wohngebiet'],
      rows: [
        ['112397', {}, 3000, 0, 0, null, [], ['§ 12 Abs. 3a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '56 BKat']],
      ],
    },
  ];
}
