import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createLightsEquipmentGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Beleuchtung an Kfz oder Anhänger fehlt oder ist nicht betriebsbereit',
      frequency: 'common',
      synonyms: ['Licht defekt', 'Scheinwerfer defekt', 'Rücklicht defekt', 'Birne durchgebrannt', 'einäugig', 'Abblendlicht defekt', 'Lampe defekt', 'Glühbirne defekt', 'nur ein Scheinwerfer', 'Licht am Anhänger defekt'],
      rows: [
        ['123136', {}, 2000, 0, 0, null, [], ['§ 23 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '107.4 BKat']],
        ['123137', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 23 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '107.4.1 BKat', '§ 19 OWiG']],
        ['123138', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 23 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '107.4.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Scheinwerfer für Fern- oder Abblendlicht nicht vorschriftsmäßig',
      frequency: 'occasional',
      synonyms: ['Scheinwerfer defekt', 'Scheinwerfer falsch eingestellt', 'Abblendlicht defekt', 'Scheinwerfer blendet'],
      rows: [
        ['350100', {}, 1500, 0, 0, null, [], ['§ 50 Abs. 1, 2, 3, 5, 6, 6a, 9, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.1 BKat']],
      ],
    },
    {
      title: 'Schlussleuchten, Bremsleuchten oder Rückstrahler nicht vorschriftsmäßig',
      frequency: 'common',
      synonyms: ['Bremslicht defekt', 'Rücklicht defekt', 'Rückleuchten lasiert', 'Reflektor fehlt'],
      rows: [
        ['353100', {}, 1500, 0, 0, null, [], ['§ 53 Abs. 1, 2, 4, 5, 6, 8, 9, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.5 BKat']],
      ],
    },
    {
      title: 'Blinker fehlt oder ist mangelhaft',
      frequency: 'occasional',
      synonyms: ['Blinker defekt'],
      rows: [
        ['354000', {}, 1500, 0, 0, null, [], ['§ 54, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Unzulässige Leuchten angebracht',
      frequency: 'occasional',
      synonyms: ['Unterbodenbeleuchtung', 'LED-Leiste', 'Lightbar', 'Zusatzscheinwerfer', 'blaue Beleuchtung', 'Xenon oder LED nachgerüstet', 'beleuchtetes Namensschild', 'Lichterkette', 'Licht-Tuning'],
      rows: [
        ['349136', {}, 2000, 0, 0, null, [], ['§ 49a Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '221.2 BKat']],
        ['331048', { role: 'ownerPermitting' }, 1000, 0, 0, null, [], ['§ 31 Abs. 2, § 49a Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Lichttechnische Einrichtung entspricht nicht den allgemeinen Vorschriften',
      frequency: 'rare',
      synonyms: ['Beleuchtung mangelhaft'],
      rows: [
        ['349130', {}, 500, 0, 0, null, [], ['§ 49a Abs. 1, 2, 3, 4, 5, 6, 8, 9, 9a, 10, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '221.1 BKat']],
        ['331054', { role: 'ownerPermitting' }, 1500, 0, 0, null, [], ['§ 31 Abs. 2, § 49a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Begrenzungsleuchten nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: ['Standlicht defekt'],
      rows: [
        ['351100', {}, 1500, 0, 0, null, [], ['§ 51 Abs. 1, 2, 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.2 BKat']],
      ],
    },
    {
      title: 'Vordere Rückstrahler nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['351106', {}, 1500, 0, 0, null, [], ['§ 51 Abs. 1, 2, 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.2 BKat']],
      ],
    },
    {
      title: 'Seitliche Kenntlichmachung nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: ['Seitenmarkierungsleuchten', 'seitliche Reflektoren', 'Konturmarkierung'],
      rows: [
        ['351112', {}, 1500, 0, 0, null, [], ['§ 51a Abs. 1, 3, 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.3 BKat']],
      ],
    },
    {
      title: 'Umrissleuchten nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: ['Positionsleuchten'],
      rows: [
        ['351118', {}, 1500, 0, 0, null, [], ['§ 51b Abs. 2, 5, 6, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.3 BKat']],
      ],
    },
    {
      title: 'Rückfahrscheinwerfer nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: ['Rückfahrlicht defekt'],
      rows: [
        ['352000', {}, 1500, 0, 0, null, [], ['§ 52a Abs. 1, 2, 3, 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Nebelscheinwerfer falsch angebracht oder geschaltet',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['352100', {}, 1500, 0, 0, null, [], ['§ 52 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.4 BKat']],
      ],
    },
    {
      title: 'Nebelschlussleuchte nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: ['Nebelschlussleuchte defekt'],
      rows: [
        ['353118', {}, 1500, 0, 0, null, [], ['§ 53d Abs. 1, 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.5 BKat']],
      ],
    },
    {
      title: 'Suchscheinwerfer falsch angebracht',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['352106', {}, 1500, 0, 0, null, [], ['§ 52 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.4 BKat']],
      ],
    },
    {
      title: 'Parkleuchten nicht vorschriftsmäßig angebracht',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['351000', {}, 1500, 0, 0, null, [], ['§ 51c Abs. 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Park-Warntafeln nicht vorschriftsmäßig angebracht',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['351006', {}, 1500, 0, 0, null, [], ['§ 51c Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Anbaugerät oder Hubladebühne nicht vorschriftsmäßig ausgerüstet oder kenntlich',
      frequency: 'rare',
      synonyms: ['Ladebordwand', 'Hebebühne'],
      rows: [
        ['353112', {}, 1500, 0, 0, null, [], ['§ 53b Abs. 1, 2, 3, 4, 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.7 BKat']],
      ],
    },
    {
      title: 'Berechtigungsschein für das Arztschild nicht mitgeführt oder ausgehändigt',
      frequency: 'rare',
      synonyms: ['Arzt Notfalleinsatz'],
      rows: [
        ['352112', {}, 1000, 0, 0, null, [], ['§ 52 Abs. 6, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222a BKat']],
      ],
    },
  ];
}
