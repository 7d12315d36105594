import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createRegistrationGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Zulassungsbescheinigung Teil I',
      frequency: 'common',
      synonyms: ['Fahrzeugschein vergessen', 'Fahrzeugpapiere nicht dabei', 'Papiere nicht dabei', 'ohne Fahrzeugschein', 'Zulassung nicht dabei', 'nur Kopie', 'Fahrzeugschein nicht dabei', 'Fahrzeugschein zu Hause', 'Fahrzeugschein daheim'],
      rows: [
        ['813124', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 13 Abs. 6, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '174 BKat']],
        ['813130', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 13 Abs. 6, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '252 BKat']],
      ],
    },
    {
      title: 'Ohne Zulassung gefahren',
      frequency: 'common',
      synonyms: ['nicht zugelassen', 'abgemeldetes Auto gefahren', 'nicht angemeldet', 'entstempelt gefahren', 'stillgelegt'],
      rows: [
        ['803600', {}, 7000, 1, 0, 'A', [], ['§ 3 Abs. 1, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '175 BKat']],
        ['803500', { role: 'ownerPermitting' }, 7000, 0, 0, null, [], ['§ 3 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Ohne amtliches Kennzeichen gefahren',
      frequency: 'common',
      synonyms: ['Kennzeichen fehlt', 'ohne Kennzeichen gefahren', 'vorderes Kennzeichen fehlt', 'hinteres Kennzeichen fehlt', 'Kennzeichen verloren', 'vorne kein Kennzeichen', 'hinten kein Kennzeichen', 'Kennzeichen abgefallen', 'Kennzeichen abmontiert'],
      rows: [
        ['812600', {}, 6000, 0, 0, null, [], ['§ 12 Abs. 5, 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179a BKat']],
      ],
    },
    {
      title: 'Schlecht lesbares Kennzeichen',
      frequency: 'common',
      synonyms: ['Kennzeichen verschmutzt', 'Kennzeichen unleserlich', 'Kennzeichen zugeschneit', 'Kennzeichen nicht erkennbar'],
      rows: [
        ['123130', {}, 500, 0, 0, null, [], ['§ 23 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '107.3 BKat']],
      ],
    },
    {
      title: 'Kennzeichen falsch ausgestaltet oder angebracht',
      frequency: 'occasional',
      synonyms: ['Kennzeichen hinter der Windschutzscheibe', 'Kennzeichen auf dem Armaturenbrett', 'Kennzeichen zu steil', 'Klebekennzeichen', 'Kennzeichen hochgebogen', 'Kennzeichen schräg'],
      rows: [
        ['812106', { situation: 'vorn' }, 1000, 0, 0, null, [], ['§ 12 Abs. 1, 8, 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179 BKat']],
        ['812100', { situation: 'hinten' }, 1000, 0, 0, null, [], ['§ 12 Abs. 1, 6, 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179 BKat']],
      ],
    },
    {
      title: 'Kennzeichenschilder in nicht ordnungsgemäßem Zustand',
      frequency: 'occasional',
      synonyms: ['Kennzeichen beschädigt', 'verbogen oder verblasst', 'Aufkleber auf dem Kennzeichen', 'Eurofeld überklebt'],
      rows: [
        ['812112', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 2, 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179 BKat']],
      ],
    },
    {
      title: 'Kennzeichen mit Glas, Folie oder Ähnlichem abgedeckt',
      frequency: 'occasional',
      synonyms: ['Kennzeichen verdeckt', 'Kennzeichen abgeklebt', 'Antiblitzfolie', 'Plexiglas'],
      rows: [
        ['812618', {}, 6500, 0, 0, null, [], ['§ 12 Abs. 2, 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179b BKat']],
        ['812619', { situation: 'zulassungsfreier Anhänger' }, 6500, 0, 0, null, [], ['§ 12 Abs. 2, 9, 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179b BKat']],
      ],
    },
    {
      title: 'Kennzeichenbeleuchtung nicht vorschriftsmäßig',
      frequency: 'occasional',
      synonyms: ['Kennzeichenbeleuchtung defekt', 'Kennzeichenleuchte'],
      rows: [
        ['812118', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 7, 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179 BKat']],
      ],
    },
    {
      title: 'Verdecktes Kennzeichen am Ladungsträger nicht wiederholt',
      frequency: 'occasional',
      synonyms: ['Fahrradträger ohne Kennzeichen', 'Heckträger', 'drittes Kennzeichen'],
      rows: [
        ['812613', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 10, 13, 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179 BKat']],
      ],
    },
    {
      title: 'Kein Kennzeichen am letzten zulassungsfreien Anhänger',
      frequency: 'rare',
      synonyms: ['Wiederholungskennzeichen', 'Folgekennzeichen'],
      rows: [
        ['812612', {}, 6000, 0, 0, null, [], ['§ 12 Abs. 5, 9, 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179a BKat']],
      ],
    },
    {
      title: 'CC- oder CD-Zeichen ohne Berechtigung oder Eintragung',
      frequency: 'rare',
      synonyms: ['Diplomatenschild'],
      rows: [
        ['812124', {}, 1000, 0, 0, null, [], ['§ 12 Abs. 12, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179c BKat']],
      ],
    },
    {
      title: 'Saisonkennzeichen außerhalb des Betriebszeitraums',
      frequency: 'occasional',
      synonyms: ['außerhalb der Saison', 'Saison abgelaufen'],
      rows: [
        ['810130', { situation: 'gefahren' }, 5000, 0, 0, null, [], ['§ 10 Abs. 3, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '175a BKat']],
        ['810136', { situation: 'abgestellt' }, 4000, 0, 0, null, [], ['§ 10 Abs. 3, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '177 BKat']],
      ],
    },
    {
      title: 'Wechselkennzeichen fehlt oder ist unvollständig',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['809112', { situation: 'gefahren' }, 5000, 0, 0, null, [], ['§ 9 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '175a BKat']],
        ['809118', { situation: 'abgestellt' }, 4000, 0, 0, null, [], ['§ 9 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '177 BKat']],
      ],
    },
    {
      title: 'Ohne gültiges Versicherungskennzeichen gefahren',
      frequency: 'common',
      synonyms: ['Versicherungskennzeichen abgelaufen', 'Roller mit altem Kennzeichen', 'Mofa ohne Kennzeichen', 'falsche Farbe', 'Mopedschild vom Vorjahr'],
      rows: [
        ['804118', {}, 4000, 0, 0, null, [], ['§ 4 Abs. 3, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '176 BKat']],
        ['804006', { role: 'ownerPermitting' }, 4000, 0, 0, null, [], ['§ 4 Abs. 6, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Versicherungskennzeichen nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: ['Versicherungskennzeichen falsch angebracht'],
      rows: [
        ['853100', {}, 1000, 0, 0, null, [], ['§ 53 Abs. 7, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '184 BKat']],
      ],
    },
    {
      title: 'Bescheinigung über das Versicherungskennzeichen',
      frequency: 'rare',
      synonyms: ['Versicherungsnachweis für Roller oder Mofa'],
      rows: [
        ['852100', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 52 Abs. 1, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '174 BKat']],
        ['852106', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 52 Abs. 1, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '252 BKat']],
      ],
    },
    {
      title: 'Fahrzeug nach Ende der Haftpflichtversicherung nicht abgemeldet',
      frequency: 'rare',
      synonyms: ['Versicherung erloschen'],
      rows: [
        ['851000', {}, 1500, 0, 0, null, [], ['§ 51 Abs. 3, § 16 Abs. 1, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Zulassungsfreies Fahrzeug ohne vorgeschriebenes Kennzeichen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['804112', {}, 4000, 0, 0, null, [], ['§ 4 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '176 BKat']],
        ['804000', { role: 'ownerPermitting' }, 4000, 0, 0, null, [], ['§ 4 Abs. 6, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Zulassungsfreies Fahrzeug ohne Genehmigung betrieben',
      frequency: 'rare',
      synonyms: ['Pocketbike', 'Hoverboard', 'E-Skateboard', 'Monowheel'],
      rows: [
        ['804600', {}, 7000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '175 BKat']],
        ['804512', { situation: 'entspricht nicht der Typgenehmigung', role: 'ownerPermitting' }, 7000, 0, 0, null, [], ['§ 4 Abs. 6, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['804518', { situation: 'keine Einzelgenehmigung', role: 'ownerPermitting' }, 7000, 0, 0, null, [], ['§ 4 Abs. 6, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Bescheinigung für zulassungsfreies Fahrzeug',
      frequency: 'rare',
      synonyms: ['Betriebserlaubnis für Mofa oder Roller', 'Übereinstimmungsbescheinigung'],
      rows: [
        ['804100', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 4 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '174 BKat']],
        ['804106', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 4 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '252 BKat']],
      ],
    },
    {
      title: 'Anhängerverzeichnis',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['813136', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 13 Abs. 6, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '174 BKat']],
        ['813142', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 13 Abs. 6, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '252 BKat']],
      ],
    },
    {
      title: 'Trotz Betriebsverbot gefahren',
      frequency: 'rare',
      synonyms: ['Zwangsstilllegung'],
      rows: [
        ['815118', {}, 4000, 0, 0, null, [], ['§ 15 Abs. 1, 4, 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '178a BKat']],
        ['815000', { role: 'ownerPermitting' }, 4000, 0, 0, null, [], ['§ 15 Abs. 1, 4, 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Untersagung oder Beschränkung des Betriebs nicht befolgt',
      frequency: 'rare',
      synonyms: ['Betriebsuntersagung'],
      rows: [
        ['805600', {}, 7000, 1, 0, 'B', [], ['§ 5 Abs. 1, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '253 BKat']],
      ],
    },
    {
      title: 'Der Zulassungsbehörde eine Änderung nicht mitgeteilt',
      frequency: 'occasional',
      synonyms: ['nicht umgemeldet', 'Umzug', 'alte Adresse im Fahrzeugschein', 'Halterwechsel', 'Namensänderung', 'Ummeldung', 'Anschrift'],
      rows: [
        ['815124', {}, 1500, 0, 0, null, [], ['§ 15 Abs. 1, 4, 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '180 BKat']],
      ],
    },
    {
      title: 'Zulassungsbescheinigung nach Verwertung nicht abgeliefert',
      frequency: 'rare',
      synonyms: ['verschrottet'],
      rows: [
        ['817012', {}, 1000, 0, 0, null, [], ['§ 17 Abs. 1, 4, 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Fahrzeug als Halter nicht ordnungsgemäß außer Betrieb setzen lassen',
      frequency: 'rare',
      synonyms: ['Verwertungsnachweis'],
      rows: [
        ['817118', {}, 1500, 0, 0, null, [], ['§ 17 Abs. 1, 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '180a BKat']],
      ],
    },
    {
      title: 'Ausländische Zulassungspapiere nicht mitgeführt oder ausgehändigt',
      frequency: 'rare',
      synonyms: ['ausländischer Fahrzeugschein'],
      rows: [
        ['846100', {}, 1000, 0, 0, null, [], ['§ 46 Abs. 6, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '185 BKat']],
      ],
    },
    {
      title: 'Heimisches Kennzeichen am ausländischen Fahrzeug',
      frequency: 'rare',
      synonyms: ['ausländisches Kennzeichen'],
      rows: [
        ['847112', { situation: 'fehlt' }, 4000, 0, 0, null, [], ['§ 47 Abs. 1, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '185b BKat']],
        ['847100', { situation: 'nicht vorschriftsmäßig' }, 1000, 0, 0, null, [], ['§ 47 Abs. 1, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '185a BKat']],
      ],
    },
    {
      title: 'Unterscheidungszeichen am ausländischen Fahrzeug',
      frequency: 'rare',
      synonyms: ['Länderkennzeichen', 'Nationalitätszeichen'],
      rows: [
        ['847118', { situation: 'fehlt' }, 1500, 0, 0, null, [], ['§ 47 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '185c BKat']],
        ['847106', { situation: 'nicht vorschriftsmäßig' }, 1000, 0, 0, null, [], ['§ 47 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '185a BKat']],
      ],
    },
  ];
}
