import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createInspectionGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Hauptuntersuchung überzogen',
      frequency: 'common',
      synonyms: ['HU abgelaufen', 'kein TÜV', 'HU fällig', 'Plakette abgelaufen', 'Hauptuntersuchung versäumt', 'ohne HU gefahren', 'Anhänger ohne HU', 'Motorrad ohne HU', 'Abgasuntersuchung', 'HU verpasst', 'HU vergessen'],
      rows: [
        ['329113', { overdue: '2To4' }, 1500, 0, 0, null, [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.2.1 BKat']],
        ['329119', { overdue: '4To8' }, 2500, 0, 0, null, [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.2.2 BKat']],
        ['329610', { overdue: 'over8' }, 6000, 1, 0, 'B', [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.2.3 BKat']],
      ],
    },
    {
      title: 'Hauptuntersuchung bei SP-pflichtigem Fahrzeug überzogen',
      frequency: 'occasional',
      synonyms: ['Lkw HU abgelaufen', 'Bus HU abgelaufen', 'Nutzfahrzeug'],
      rows: [
        ['329101', { overdue: 'upTo2' }, 1500, 0, 0, null, [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.1.1 BKat']],
        ['329107', { overdue: '2To4' }, 2500, 0, 0, null, [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.1.2 BKat']],
        ['329601', { overdue: '4To8' }, 6000, 1, 0, 'B', [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.1.3 BKat']],
        ['329607', { overdue: 'over8' }, 7500, 1, 0, 'B', [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.1.4 BKat']],
      ],
    },
    {
      title: 'Sicherheitsprüfung überzogen',
      frequency: 'occasional',
      synonyms: ['SP abgelaufen', 'SP fällig', 'Prüfmarke abgelaufen'],
      rows: [
        ['329102', { overdue: 'upTo2' }, 1500, 0, 0, null, [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.1.1 BKat']],
        ['329108', { overdue: '2To4' }, 2500, 0, 0, null, [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.1.2 BKat']],
        ['329602', { overdue: '4To8' }, 6000, 1, 0, 'B', [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.1.3 BKat']],
        ['329608', { overdue: 'over8' }, 7500, 1, 0, 'B', [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '186.1.4 BKat']],
      ],
    },
    {
      title: 'Keine Prüfplakette auf dem Kennzeichen',
      frequency: 'occasional',
      synonyms: ['HU-Plakette fehlt', 'Plakette am Kennzeichen fehlt'],
      rows: [
        ['329006', {}, 1000, 0, 0, null, [], ['§ 29 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Keine Prüfmarke mit SP-Schild',
      frequency: 'rare',
      synonyms: ['Sicherheitsprüfung'],
      rows: [
        ['329012', {}, 1000, 0, 0, null, [], ['§ 29 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Prüfplakette oder Prüfmarke verdeckt, verschmutzt oder beschädigt',
      frequency: 'rare',
      synonyms: ['HU-Plakette unleserlich'],
      rows: [
        ['329018', {}, 500, 0, 0, null, [], ['§ 29 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Mit Prüfplakette oder Prüfmarke verwechselbare Einrichtung angebracht',
      frequency: 'rare',
      synonyms: ['Aufkleber', 'Spaßplakette'],
      rows: [
        ['329030', {}, 1000, 0, 0, null, [], ['§ 29 Abs. 8, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Festgestellte Mängel nicht binnen eines Monats behoben',
      frequency: 'rare',
      synonyms: ['HU Mängel nicht beseitigt', 'Mängelbericht', 'Mängelkarte'],
      rows: [
        ['329000', {}, 1000, 0, 0, null, [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Nicht rechtzeitig zur Nachprüfung vorgeführt',
      frequency: 'rare',
      synonyms: ['HU Nachuntersuchung versäumt', 'Wiedervorführung'],
      rows: [
        ['329124', {}, 1500, 0, 0, null, [], ['§ 29 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '187 BKat']],
      ],
    },
    {
      title: 'Betriebsverbot oder Beschränkung wegen fehlender Prüfplakette missachtet',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['329612', {}, 6000, 1, 0, 'B', [], ['§ 29 Abs. 7, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '187a BKat']],
      ],
    },
    {
      title: 'Trotz Betriebsverbot wegen fehlender Prüfplakette nicht entstempeln lassen und Papiere nicht abgeliefert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['329024', {}, 1500, 0, 0, null, [], ['§ 29 Abs. 7, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Untersuchungsbericht nicht aufbewahrt oder ausgehändigt',
      frequency: 'rare',
      synonyms: ['HU-Bericht'],
      rows: [
        ['329036', {}, 1500, 0, 0, null, [], ['§ 29 Abs. 10, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Prüfprotokoll der Sicherheitsprüfung nicht aufbewahrt oder ausgehändigt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['329042', {}, 1500, 0, 0, null, [], ['§ 29 Abs. 10, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Prüfbuch',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['329048', { situation: 'nicht vorschriftsmäßig geführt' }, 1500, 0, 0, null, [], ['§ 29 Abs. 11, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['329054', { situation: 'nicht aufbewahrt' }, 1500, 0, 0, null, [], ['§ 29 Abs. 13, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Mit erloschener Betriebserlaubnis gefahren',
      frequency: 'common',
      synonyms: ['Betriebserlaubnis erloschen', 'Tuning nicht eingetragen', 'Felgen nicht eingetragen', 'tiefergelegt', 'Fahrwerk', 'Spurplatten', 'Sportauspuff ohne ABE', 'Umbau ohne Abnahme', 'Chiptuning', 'frisiert', 'Kat entfernt', 'dB-Killer ausgebaut', 'Spoiler', 'Frontscheibe foliert', 'getönte Scheiben', 'Distanzscheiben', 'Spurverbreiterung', 'Reifengröße nicht eingetragen', 'falsche Rad-Reifen-Kombination', 'Tuning', 'nicht eingetragene Anbauteile', 'Downpipe', 'Luftfilter offen', 'dB-Eater', 'Tönungsfolie vorne', 'Seitenscheiben getönt', 'Auspuff manipuliert', 'bauliche Veränderung', 'Roller frisiert'],
      rows: [
        ['319500', {}, 7000, 0, 0, null, [], ['§ 19 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['319506', { role: 'ownerPermitting' }, 10500, 0, 0, null, [], ['§ 19 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['319606', { situation: 'Verkehrssicherheit wesentlich beeinträchtigt' }, 9000, 1, 0, 'B', [], ['§ 19 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '214a.2 BKat']],
        ['319618', { situation: 'Verkehrssicherheit wesentlich beeinträchtigt', role: 'ownerPermitting' }, 13500, 1, 0, 'B', [], ['§ 19 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189a.2 BKat']],
        ['319600', { situation: 'Verkehrssicherheit wesentlich beeinträchtigt', vehicle: 'truckOrBus' }, 18000, 1, 0, 'B', [], ['§ 19 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '214a.1 BKat']],
        ['319612', { situation: 'Verkehrssicherheit wesentlich beeinträchtigt', vehicle: 'truckOrBus', role: 'ownerPermitting' }, 27000, 1, 0, 'B', [], ['§ 19 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189a.1 BKat']],
        ['319609', { situation: 'Umwelt wesentlich beeinträchtigt' }, 9000, 0, 0, null, [], ['§ 19 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '214b.2 BKat']],
        ['319621', { situation: 'Umwelt wesentlich beeinträchtigt', role: 'ownerPermitting' }, 13500, 0, 0, null, [], ['§ 19 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189b.2 BKat']],
        ['319603', { situation: 'Umwelt wesentlich beeinträchtigt', vehicle: 'truckOrBus' }, 18000, 0, 0, null, [], ['§ 19 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '214b.1 BKat']],
        ['319615', { situation: 'Umwelt wesentlich beeinträchtigt', vehicle: 'truckOrBus', role: 'ownerPermitting' }, 27000, 0, 0, null, [], ['§ 19 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189b.1 BKat']],
      ],
    },
    {
      title: 'Besondere Betriebserlaubnis oder Bauartgenehmigung nicht mitgeführt oder ausgehändigt',
      frequency: 'occasional',
      synonyms: ['ABE nicht dabei', 'Teilegutachten nicht dabei', 'Anbaubescheinigung'],
      rows: [
        ['319000', {}, 1000, 0, 0, null, [], ['§ 19 Abs. 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Änderung vorgenommen, durch die die Betriebserlaubnis erlischt',
      frequency: 'rare',
      synonyms: ['Werkstatt', 'Tuner'],
      rows: [
        ['319624', { situation: 'als Hersteller oder Importeur' }, 80000, 0, 0, null, [], ['§ 19 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '253a.1 BKat']],
        ['319625', { situation: 'als Gewerbetreibender' }, 40000, 0, 0, null, [], ['§ 19 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '253a.2 BKat']],
      ],
    },
    {
      title: 'Auflagen der Ausnahmegenehmigung für das Fahrzeug nicht erfüllt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['371100', {}, 1500, 0, 0, null, [], ['§ 71, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '232 BKat']],
        ['371606', { role: 'ownerDriving' }, 7000, 1, 0, 'B', [], ['§ 71, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '233 BKat']],
        ['371600', { role: 'ownerPermitting' }, 7000, 1, 0, 'B', [], ['§ 71, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '233 BKat']],
      ],
    },
    {
      title: 'Urkunde über die Ausnahmegenehmigung für das Fahrzeug',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['370100', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 70 Abs. 3a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '231 BKat']],
        ['370106', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 70 Abs. 3a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '255 BKat']],
      ],
    },
    {
      title: 'Betrieb eines Fahrzeugs außerhalb der FZV',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['317500', { situation: 'trotz Untersagung', role: 'ownerPermitting' }, 5000, 0, 0, null, [], ['§ 17 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['317506', { situation: 'entgegen Beschränkungen', role: 'ownerPermitting' }, 5000, 0, 0, null, [], ['§ 17 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Auferlegtes Fahrtenbuch',
      frequency: 'rare',
      synonyms: ['Fahrtenbuchauflage'],
      rows: [
        ['331992', { document: 'notHandedOver' }, 10000, 0, 0, null, [], ['§ 31a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '190 BKat']],
        ['331980', { situation: 'nicht oder falsch geführt' }, 10000, 0, 0, null, [], ['§ 31a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '190 BKat']],
        ['331986', { situation: 'nicht aufbewahrt' }, 10000, 0, 0, null, [], ['§ 31a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '190 BKat']],
      ],
    },
  ];
}
