import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createPedestriansGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Fahrbahn zu Fuß unachtsam, auf Umweg oder an falscher Stelle überquert',
      frequency: 'occasional',
      synonyms: ['Fußgänger läuft über die Straße', 'ohne zu schauen auf die Straße gelaufen', 'über die Straße gerannt', 'zwischen Autos auf die Fahrbahn getreten', 'neben der Ampel überquert'],
      rows: [
        ['125112', { consequence: 'danger' }, 500, 0, 0, null, [], ['§ 25 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '112.1 BKat', '§ 19 OWiG']],
        ['125113', { consequence: 'accident' }, 1000, 0, 0, null, [], ['§ 25 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '112.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Trotz Gehweg oder Seitenstreifen auf der Fahrbahn gegangen',
      frequency: 'occasional',
      synonyms: ['Fußgänger auf der Fahrbahn', 'Fußgänger läuft auf der Straße'],
      rows: [
        ['125100', {}, 500, 0, 0, null, [], ['§ 25 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '111 BKat']],
      ],
    },
    {
      title: 'Außerorts nicht am linken Fahrbahnrand gegangen',
      frequency: 'rare',
      synonyms: ['Fußgänger auf der Landstraße'],
      rows: [
        ['125106', {}, 500, 0, 0, null, [], ['§ 25 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '111 BKat']],
      ],
    },
    {
      title: 'Absperrung überstiegen',
      frequency: 'rare',
      synonyms: ['Fußgänger über Geländer geklettert'],
      rows: [
        ['125006', {}, 500, 0, 0, null, [], ['§ 25 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['125007', { consequence: 'accident' }, 1000, 0, 0, null, [], ['§ 25 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Zu Fuß im verkehrsberuhigten Bereich den Fahrverkehr unnötig behindert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['142000', {}, 500, 0, 0, null, ['325.1', '325.2'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Mit Inlineskates oder Rollschuhen unzulässig auf Fahrbahn, Seitenstreifen oder Radweg',
      frequency: 'occasional',
      synonyms: ['Inliner auf der Straße'],
      rows: [
        ['131100', {}, 1000, 0, 0, null, [], ['§ 31 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '120a BKat']],
        ['131101', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 31 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '120a.1 BKat', '§ 19 OWiG']],
        ['131102', { consequence: 'danger' }, 2000, 0, 0, null, [], ['§ 31 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '120a.2 BKat', '§ 19 OWiG']],
        ['131000', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 31 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Beim erlaubten Skaten keine Rücksicht auf den Verkehr',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['131106', {}, 1000, 0, 0, null, [], ['§ 31 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '120a BKat']],
        ['131107', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 31 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '120a.1 BKat', '§ 19 OWiG']],
        ['131108', { consequence: 'danger' }, 2000, 0, 0, null, [], ['§ 31 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '120a.2 BKat', '§ 19 OWiG']],
        ['131006', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 31 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Beim erlaubten Skaten Fahrzeuge nicht überholen lassen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['131112', {}, 1000, 0, 0, null, [], ['§ 31 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '120a BKat']],
        ['131113', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 31 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '120a.1 BKat', '§ 19 OWiG']],
        ['131114', { consequence: 'danger' }, 2000, 0, 0, null, [], ['§ 31 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '120a.2 BKat', '§ 19 OWiG']],
        ['131012', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 31 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Tiere ohne geeignete Begleitung auf die Straße gelassen',
      frequency: 'rare',
      synonyms: ['Hund läuft frei auf der Straße', 'Pferd ausgebrochen', 'Kühe oder Schafe auf der Fahrbahn'],
      rows: [
        ['128000', { consequence: 'danger' }, 500, 0, 0, null, [], ['§ 28 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['128001', { consequence: 'accident' }, 1000, 0, 0, null, [], ['§ 28 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Tier vom Kfz aus geführt',
      frequency: 'rare',
      synonyms: ['Hund an der Leine neben dem Auto', 'Gassi aus dem Auto'],
      rows: [
        ['128006', {}, 500, 0, 0, null, [], ['§ 28 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Gruppe als Verantwortlicher nicht auf dem Gehweg geführt',
      frequency: 'rare',
      synonyms: ['Schulklasse', 'Kindergruppe'],
      rows: [
        ['127000', {}, 1000, 0, 0, null, [], ['§ 27 Abs. 1, 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Geschlossenen Verband unterbrochen',
      frequency: 'rare',
      synonyms: ['Kolonne unterbrochen', 'Konvoi', 'Leichenzug', 'Prozession'],
      rows: [
        ['127006', {}, 500, 0, 0, null, [], ['§ 27 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['127007', { consequence: 'accident' }, 2000, 0, 0, null, [], ['§ 27 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Als Verantwortlicher Regeln für geschlossene Verbände nicht durchgesetzt',
      frequency: 'rare',
      synonyms: ['Konvoi'],
      rows: [
        ['127012', {}, 1000, 0, 0, null, [], ['§ 27 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'In nicht genehmigtem geschlossenem Verband gefahren',
      frequency: 'rare',
      synonyms: ['Konvoi', 'Hochzeitskorso', 'Autokorso'],
      rows: [
        ['129000', {}, 2500, 0, 0, null, [], ['§ 29 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
  ];
}
