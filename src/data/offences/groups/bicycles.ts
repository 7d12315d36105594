import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createBicyclesGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Fahrradbeleuchtung nicht vorschriftsmäßig',
      frequency: 'common',
      synonyms: ['Fahrrad ohne Licht', 'Fahrradlicht defekt', 'Fahrrad ohne Reflektoren', 'Fahrrad Rücklicht fehlt', 'Dynamo', 'Fahrrad Licht defekt', 'Fahrrad keine Lampe'],
      rows: [
        ['367100', {}, 2000, 0, 0, null, [], ['§ 67, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '230 BKat']],
      ],
    },
    {
      title: 'Beleuchtung am Fahrradanhänger nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['367106', {}, 2000, 0, 0, null, [], ['§ 67a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '230 BKat']],
      ],
    },
    {
      title: 'Fahrradbremsen nicht vorschriftsmäßig',
      frequency: 'occasional',
      synonyms: ['Fahrrad ohne Bremse', 'Fahrrad Bremse defekt', 'Fixie'],
      rows: [
        ['365000', {}, 1000, 0, 0, null, [], ['§ 65 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Fahrradklingel fehlt oder ist nicht vorschriftsmäßig',
      frequency: 'occasional',
      synonyms: ['Fahrrad ohne Klingel', 'Klingel defekt'],
      rows: [
        ['364100', {}, 1500, 0, 0, null, [], ['§ 64a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '229 BKat']],
      ],
    },
    {
      title: 'Benutzungspflichtigen Radweg nicht benutzt',
      frequency: 'common',
      synonyms: ['Radwegbenutzungspflicht', 'Radfahrer auf der Straße trotz Radweg', 'Rennrad auf der Fahrbahn'],
      rows: [
        ['141446', {}, 2000, 0, 0, null, ['237', '240', '241'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.1 BKat']],
        ['141447', { consequence: 'obstruction' }, 2500, 0, 0, null, ['237', '240', '241'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.1.1 BKat', '§ 19 OWiG']],
        ['141448', { consequence: 'danger' }, 3000, 0, 0, null, ['237', '240', '241'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.1.2 BKat', '§ 19 OWiG']],
        ['141449', { consequence: 'accident' }, 3500, 0, 0, null, ['237', '240', '241'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.1.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Radweg in falscher Richtung befahren, obwohl rechts einer vorhanden war',
      frequency: 'common',
      synonyms: ['Geisterradler', 'Radweg in falscher Richtung', 'Radfahrer auf der falschen Seite', 'Radfahrer entgegen der Fahrtrichtung'],
      rows: [
        ['102173', {}, 2000, 0, 0, null, [], ['§ 2 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.3 BKat']],
        ['102174', { consequence: 'obstruction' }, 2500, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.3.1 BKat', '§ 19 OWiG']],
        ['102175', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.3.2 BKat', '§ 19 OWiG']],
        ['102176', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.3.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Linken Radweg ohne Freigabe benutzt',
      frequency: 'occasional',
      synonyms: ['Geisterradler', 'Radfahrer auf der falschen Seite', 'Radweg in falscher Richtung'],
      rows: [
        ['102126', {}, 5500, 0, 0, null, [], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2 BKat']],
        ['102736', { consequence: 'obstruction' }, 7000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.1 BKat', '§ 19 OWiG']],
        ['102737', { consequence: 'danger' }, 8000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.2 BKat', '§ 19 OWiG']],
        ['102738', { consequence: 'accident' }, 10000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit dem Fahrrad den Schutzstreifen nicht benutzt',
      frequency: 'rare',
      synonyms: ['Rechtsfahrgebot Radfahrer'],
      rows: [
        ['102142', {}, 1500, 0, 0, null, [], ['§ 2 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '3.4 BKat']],
        ['102143', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '3.4.1 BKat', '§ 19 OWiG']],
        ['102144', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '3.4.2 BKat', '§ 19 OWiG']],
        ['102145', { consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '3.4.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit dem Fahrrad den Seitenstreifen statt des Radwegs benutzt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['102180', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.2.1 BKat', '§ 19 OWiG']],
        ['102181', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.2.2 BKat', '§ 19 OWiG']],
        ['102182', { consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.2.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit Fahrrad oder Mofa nebeneinander gefahren',
      frequency: 'occasional',
      synonyms: ['Radfahrer nebeneinander'],
      rows: [
        ['102167', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 2 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.2.1 BKat']],
        ['102168', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.2.2 BKat', '§ 19 OWiG']],
        ['102169', { consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '7.2.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Freihändiges Fahren',
      frequency: 'occasional',
      synonyms: ['freihändig gefahren', 'Radfahrer freihändig', 'Hände nicht am Lenker'],
      rows: [
        ['123006', {}, 500, 0, 0, null, [], ['§ 23 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'An ein fahrendes Fahrzeug angehängt',
      frequency: 'rare',
      synonyms: ['Radfahrer lässt sich ziehen', 'Radfahrer hängt sich dran', 'am Auto festgehalten'],
      rows: [
        ['123000', {}, 500, 0, 0, null, [], ['§ 23 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Person auf einem dafür nicht gebauten Fahrrad befördert',
      frequency: 'occasional',
      synonyms: ['zu zweit auf dem Fahrrad', 'auf dem Gepäckträger mitgenommen', 'auf Lenker oder Stange'],
      rows: [
        ['121000', {}, 500, 0, 0, null, [], ['§ 21 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Person ab 7 Jahren auf einsitzigem Fahrrad befördert',
      frequency: 'occasional',
      synonyms: ['zu zweit auf dem Fahrrad', 'auf dem Gepäckträger mitgenommen'],
      rows: [
        ['121160', {}, 500, 0, 0, null, [], ['§ 21 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Kind ohne Sicherheitsvorrichtung auf dem Fahrrad befördert',
      frequency: 'rare',
      synonyms: ['Fahrrad ohne Kindersitz', 'Kind im Lastenrad nicht angeschnallt'],
      rows: [
        ['121166', {}, 500, 0, 0, null, [], ['§ 21 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Mehr als zwei Kinder im Fahrradanhänger befördert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['121182', {}, 500, 0, 0, null, [], ['§ 21 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Person ab 7 Jahren im Kinderanhänger am Fahrrad befördert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['121186', {}, 500, 0, 0, null, [], ['§ 21 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Mit dem Fahrrad hinter Kreuzung oder Einmündung unachtsam die Fahrbahn gequert',
      frequency: 'rare',
      synonyms: ['indirektes Linksabbiegen'],
      rows: [
        ['109177', {}, 1500, 0, 0, null, [], ['§ 9 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '38 BKat']],
        ['109178', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 9 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '38.1 BKat', '§ 19 OWiG']],
        ['109179', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 9 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '38.2 BKat', '§ 19 OWiG']],
        ['109180', { consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 9 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '38.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit dem Fahrrad beim Linksabbiegen der Radverkehrsführung nicht gefolgt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['109183', {}, 1500, 0, 0, null, [], ['§ 9 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '38 BKat']],
        ['109184', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 9 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '38.1 BKat', '§ 19 OWiG']],
        ['109185', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 9 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '38.2 BKat', '§ 19 OWiG']],
        ['109186', { consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 9 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '38.3 BKat', '§ 19 OWiG']],
      ],
    },
  ];
}
