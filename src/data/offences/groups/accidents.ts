import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createAccidentsGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Beim Ein- oder Ausparken ein stehendes Fahrzeug beschädigt',
      frequency: 'common',
      synonyms: ['Parkrempler', 'Parkplatzrempler', 'Parkunfall', 'Parkschaden', 'beim Rangieren angefahren', 'Unfall beim Ausparken', 'Unfall beim Einparken', 'Delle', 'Kratzer', 'beim Ausparken anderes Auto angefahren', 'auf dem Supermarktparkplatz angestoßen'],
      rows: [
        ['101136', {}, 3000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '1.5 BKat']],
      ],
    },
    {
      title: 'Aus Unachtsamkeit aufgefahren',
      frequency: 'common',
      synonyms: ['Auffahrunfall', 'hinten draufgefahren', 'am Stauende aufgefahren', 'an der Ampel aufgefahren'],
      rows: [
        ['101124', { situation: 'auf vorausfahrendes Fahrzeug' }, 3500, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '1.4 BKat']],
        ['101130', { situation: 'auf stehendes Fahrzeug' }, 3500, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '1.4 BKat']],
      ],
    },
    {
      title: 'Von der Fahrbahn abgekommen, mit Sachschaden',
      frequency: 'occasional',
      synonyms: ['Alleinunfall', 'in den Graben gefahren', 'gegen Leitplanke', 'gegen Baum', 'Zaun oder Laterne', 'von der Straße abgekommen', 'gegen Poller oder Mauer oder Verkehrsschild gefahren', 'im Graben gelandet'],
      rows: [
        ['101000', {}, 3500, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Ins Schleudern geraten, mit Sachschaden',
      frequency: 'occasional',
      synonyms: ['ins Rutschen gekommen', 'Kontrolle verloren', 'Heck ausgebrochen', 'Unfall'],
      rows: [
        ['101006', {}, 3500, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Beim Vorbeifahren ein Fahrzeug gestreift, mit Sachschaden',
      frequency: 'occasional',
      synonyms: ['Spiegel abgefahren', 'Spiegelklatscher', 'parkendes Auto touchiert', 'Streifschaden', 'Unfall'],
      rows: [
        ['101012', {}, 3500, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Unfall durch Unachtsamkeit an einer Engstelle',
      frequency: 'rare',
      synonyms: ['Fahrbahnverengung'],
      rows: [
        ['101030', {}, 3500, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Unfallstelle nicht gesichert',
      frequency: 'occasional',
      synonyms: ['nach Unfall kein Warndreieck aufgestellt', 'Unfallstelle nicht abgesichert'],
      rows: [
        ['134100', {}, 3000, 0, 0, null, [], ['§ 34 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '125 BKat']],
        ['134101', { situation: 'mit Folgeunfall' }, 3500, 0, 0, null, [], ['§ 34 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '125.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Nach Bagatellunfall nicht beiseitegefahren',
      frequency: 'occasional',
      synonyms: ['Unfallstelle nicht geräumt', 'nach Unfall Kreuzung nicht geräumt', 'Fahrbahn nach Blechschaden blockiert', 'nicht zur Seite gefahren'],
      rows: [
        ['134106', {}, 3000, 0, 0, null, [], ['§ 34 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '125 BKat']],
        ['134107', { situation: 'mit Folgeunfall' }, 3500, 0, 0, null, [], ['§ 34 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '125.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Nach Unfall nicht sofort angehalten',
      frequency: 'occasional',
      synonyms: ['nach Unfall weitergefahren'],
      rows: [
        ['134000', {}, 3000, 0, 0, null, [], ['§ 34 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Eigene Unfallbeteiligung nicht angegeben',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['134006', {}, 3000, 0, 0, null, [], ['§ 34 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Nach Unfall Namen und Anschrift nicht genannt',
      frequency: 'occasional',
      synonyms: ['Personalien nach Unfall verweigert', 'Personalienaustausch', 'Daten nicht ausgetauscht'],
      rows: [
        ['134012', {}, 3000, 0, 0, null, [], ['§ 34 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Nach Unfall Führerschein oder Fahrzeugschein den Beteiligten nicht gezeigt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['134018', {}, 3000, 0, 0, null, [], ['§ 34 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Nach Unfall keine Angaben zur Haftpflichtversicherung gemacht',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['134024', {}, 3000, 0, 0, null, [], ['§ 34 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Nach Wartezeit am Unfallort Namen und Anschrift nicht hinterlassen',
      frequency: 'rare',
      synonyms: ['kein Zettel hinterlassen'],
      rows: [
        ['134030', {}, 3000, 0, 0, null, [], ['§ 34 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Unfallspuren vor den Feststellungen beseitigt',
      frequency: 'occasional',
      synonyms: ['Spuren verwischt'],
      rows: [
        ['134112', {}, 3000, 0, 0, null, [], ['§ 34 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '126 BKat']],
      ],
    },
    {
      title: 'Pannenfahrzeug nicht abgesichert',
      frequency: 'common',
      synonyms: ['Warndreieck nicht aufgestellt', 'liegen geblieben ohne Absicherung', 'Panne ohne Warndreieck'],
      rows: [
        ['115000', {}, 3000, 0, 0, null, [], ['§ 15, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['115600', { consequence: 'danger' }, 6000, 1, 0, 'B', [], ['§ 15, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '66 BKat', '§ 19 OWiG']],
        ['115601', { consequence: 'accident' }, 7500, 1, 0, 'B', [], ['§ 15, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '66 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Pannenfahrzeug nicht beleuchtet',
      frequency: 'rare',
      synonyms: ['liegen geblieben ohne Licht'],
      rows: [
        ['115006', {}, 3000, 0, 0, null, [], ['§ 15, § 17 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['115606', { consequence: 'danger' }, 6000, 1, 0, 'B', [], ['§ 15, § 17 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '66 BKat', '§ 19 OWiG']],
        ['115607', { consequence: 'accident' }, 7500, 1, 0, 'B', [], ['§ 15, § 17 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '66 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Pannenfahrzeug nicht kenntlich gemacht',
      frequency: 'rare',
      synonyms: ['Panne ohne Warnblinker', 'liegen geblieben'],
      rows: [
        ['115012', {}, 3000, 0, 0, null, [], ['§ 15, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Ohne Warnblinklicht abgeschleppt',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['115112', {}, 500, 0, 0, null, [], ['§ 15a Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '68 BKat']],
      ],
    },
    {
      title: 'Beim Abschleppen die Autobahn nicht an der nächsten Ausfahrt verlassen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['115100', {}, 2000, 0, 0, null, ['330.1'], ['§ 15a Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '67 BKat']],
      ],
    },
    {
      title: 'Beim Abschleppen auf die Autobahn aufgefahren',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['115106', {}, 2000, 0, 0, null, ['330.1'], ['§ 15a Abs. 1, 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '67 BKat']],
      ],
    },
    {
      title: 'Motorrad abgeschleppt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['115118', {}, 1000, 0, 0, null, [], ['§ 15a Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '69 BKat']],
      ],
    },
    {
      title: 'Abschleppseil oder Abschleppstange nicht kenntlich gemacht',
      frequency: 'rare',
      synonyms: ['rotes Tuch'],
      rows: [
        ['343100', {}, 500, 0, 0, null, [], ['§ 43 Abs. 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '216 BKat']],
      ],
    },
    {
      title: 'Kfz ohne Ausnahmegenehmigung geschleppt',
      frequency: 'rare',
      synonyms: ['Schleppen', 'Kfz als Anhänger'],
      rows: [
        ['333100', {}, 2500, 0, 0, null, [], ['§ 33, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '197 BKat']],
      ],
    },
  ];
}
