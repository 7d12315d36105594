import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createOccupantsGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Ohne Sicherheitsgurt gefahren',
      frequency: 'common',
      synonyms: ['Gurt nicht angelegt', 'nicht angeschnallt', 'ohne Gurt', 'Gurtpflicht', 'Gurtmuffel', 'Gurtverstoß', 'Beifahrer nicht angeschnallt', 'Mitfahrer auf der Rückbank ohne Gurt', 'Gurt vergessen', 'Gurt falsch angelegt', 'Gurt unter dem Arm', 'Gurt hinter dem Rücken', 'Gurtadapter', 'Gurt nicht um'],
      rows: [
        ['121172', {}, 3000, 0, 0, null, [], ['§ 21a Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '100 BKat']],
      ],
    },
    {
      title: 'Kind ohne jede Sicherung befördert',
      frequency: 'common',
      synonyms: ['Kind nicht angeschnallt', 'Kind ungesichert im Auto', 'Kind auf dem Schoß', 'Kind ohne Gurt und Kindersitz', 'Kind steht im Auto', 'Kind turnt auf der Rückbank', 'Kind auf dem Arm'],
      rows: [
        ['121600', { situation: 'ein Kind' }, 6000, 1, 0, 'B', [], ['§ 21 Abs. 1a, § 21a Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '99.1 BKat']],
        ['121606', { situation: 'mehrere Kinder' }, 7000, 1, 0, 'B', [], ['§ 21 Abs. 1a, § 21a Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '99.2 BKat']],
      ],
    },
    {
      title: 'Kind nicht vorschriftsmäßig gesichert',
      frequency: 'common',
      synonyms: ['Kind ohne Kindersitz', 'kein Kindersitz', 'falscher Kindersitz', 'Kind nur mit Gurt', 'Sitzerhöhung fehlt', 'Kind falsch angeschnallt', 'Kind ohne Sitz', 'Kind zu klein', 'Kindersitz nicht befestigt', 'Kind angeschnallt aber ohne Kindersitz'],
      rows: [
        ['121118', { situation: 'ein Kind' }, 3000, 0, 0, null, [], ['§ 21 Abs. 1a, § 21a Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '98.1 BKat']],
        ['121124', { situation: 'mehrere Kinder' }, 3500, 0, 0, null, [], ['§ 21 Abs. 1a, § 21a Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '98.2 BKat']],
      ],
    },
    {
      title: 'Ohne geeigneten Schutzhelm gefahren',
      frequency: 'common',
      synonyms: ['ohne Helm', 'Helmpflicht', 'Motorrad ohne Helm', 'Roller oder Mofa ohne Helm', 'Sozius ohne Helm', 'Quad ohne Helm', 'Helm nicht auf', 'Helm offen', 'Kinnriemen', 'Braincap', 'falscher Helm', 'Fahrradhelm auf dem Roller'],
      rows: [
        ['121178', {}, 1500, 0, 0, null, [], ['§ 21a Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '101 BKat']],
      ],
    },
    {
      title: 'Kind ohne Helm auf dem Motorrad befördert',
      frequency: 'occasional',
      synonyms: ['Kind auf dem Roller ohne Helm'],
      rows: [
        ['121612', { situation: 'ein Kind' }, 6000, 1, 0, 'B', [], ['§ 21a Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '99.1 BKat']],
        ['121618', { situation: 'mehrere Kinder' }, 7000, 1, 0, 'B', [], ['§ 21a Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '99.2 BKat']],
      ],
    },
    {
      title: 'Mehr Personen befördert als Sitzplätze mit Gurt',
      frequency: 'occasional',
      synonyms: ['zu viele Personen im Auto', 'überbesetzt', 'zu viele Mitfahrer', 'zu sechst im Auto', 'sechs Personen im Auto', 'sieben Personen im Auto', 'vier Personen auf der Rückbank', 'mehr Insassen als Sitze', 'Auto überfüllt', 'Fünfsitzer', 'eine Person zu viel'],
      rows: [
        ['121101', {}, 500, 0, 0, null, [], ['§ 21 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Mehr Personen befördert als Sitzplätze, Kfz ohne Gurtpflicht auf allen Plätzen',
      frequency: 'rare',
      synonyms: ['zu viele Personen', 'überbesetzt'],
      rows: [
        ['121102', {}, 500, 0, 0, null, [], ['§ 21 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Personen auf Ladefläche oder im Laderaum befördert',
      frequency: 'occasional',
      synonyms: ['Person im Kofferraum', 'Mitfahrer hinten im Transporter', 'Pritsche'],
      rows: [
        ['121130', {}, 500, 0, 0, null, [], ['§ 21 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Personen auf oder in einem Anhänger befördert',
      frequency: 'rare',
      synonyms: ['Ladefläche des Anhängers'],
      rows: [
        ['121136', {}, 500, 0, 0, null, [], ['§ 21 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Personen ohne Sitzgelegenheit auf land- oder forstwirtschaftlichem Anhänger befördert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['121142', {}, 500, 0, 0, null, [], ['§ 21 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Während der Fahrt unnötig auf der Ladefläche gestanden',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['121148', { situation: 'selbst gestanden' }, 500, 0, 0, null, [], ['§ 21 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
        ['121154', { situation: 'Stehen zugelassen' }, 500, 0, 0, null, [], ['§ 21 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Personen im Wohnwagen befördert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['121112', {}, 500, 0, 0, null, [], ['§ 21 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Personen ohne Sitzgelegenheit auf der Zugmaschine befördert',
      frequency: 'rare',
      synonyms: ['Mitfahrer auf dem Traktor'],
      rows: [
        ['121106', {}, 500, 0, 0, null, [], ['§ 21 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Person ohne eigenen Sitz auf dem Motorrad befördert',
      frequency: 'occasional',
      synonyms: ['zu zweit auf dem Mofa', 'Sozius ohne Sitz', 'zu dritt auf dem Roller'],
      rows: [
        ['121100', {}, 500, 0, 0, null, [], ['§ 21 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '97 BKat']],
      ],
    },
    {
      title: 'Kind unter 7 ohne Kindersitz oder Fußschutz auf dem Motorrad befördert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['335012', {}, 500, 0, 0, null, [], ['§ 35a Abs. 9, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Beifahrer auf Motorrad ohne Haltesystem befördert',
      frequency: 'rare',
      synonyms: ['Sozius ohne Haltegriff oder Fußrasten'],
      rows: [
        ['361000', {}, 500, 0, 0, null, [], ['§ 61 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Sicherheitsgurte oder Rückhaltesysteme fehlen oder sind nicht betriebsbereit',
      frequency: 'rare',
      synonyms: ['Gurt defekt', 'Gurt ausgebaut'],
      rows: [
        ['335000', {}, 2000, 0, 0, null, [], ['§ 35a Abs. 5, 7, 8, 9, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Rückwärts gerichteter Kindersitz vor aktivem Beifahrerairbag',
      frequency: 'occasional',
      synonyms: ['Babyschale auf dem Beifahrersitz', 'Airbag nicht abgeschaltet', 'Reboarder'],
      rows: [
        ['335100', {}, 2500, 0, 0, null, [], ['§ 35a Abs. 8, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '203.1 BKat']],
      ],
    },
    {
      title: 'Warnhinweis zum Kindersitz am Beifahrerairbag fehlt',
      frequency: 'rare',
      synonyms: ['Aufkleber'],
      rows: [
        ['335106', {}, 500, 0, 0, null, [], ['§ 35a Abs. 8, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '203.2 BKat']],
      ],
    },
    {
      title: 'Kindersitz für Kind bis 15 Monate nicht rückwärts oder seitlich gerichtet',
      frequency: 'rare',
      synonyms: ['Babyschale in Fahrtrichtung'],
      rows: [
        ['335109', {}, 2500, 0, 0, null, [], ['§ 35a Abs. 13, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '203.3 BKat']],
      ],
    },
    {
      title: 'Rückhaltesystem für Rollstuhl oder Rollstuhlnutzer nicht angelegt',
      frequency: 'rare',
      synonyms: ['Rollstuhlfahrer nicht angeschnallt'],
      rows: [
        ['121175', {}, 3000, 0, 0, null, [], ['§ 21a Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '100.1 BKat']],
      ],
    },
    {
      title: 'Rollstuhlnutzer im Pkw ohne Rollstuhlstellplatz befördert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['335130', {}, 3500, 0, 0, null, [], ['§ 35a Abs. 4a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '203b BKat']],
        ['331154', { role: 'ownerPermitting' }, 3500, 0, 0, null, [], ['§ 31 Abs. 2, § 35a Abs. 4a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '203a BKat']],
      ],
    },
    {
      title: 'Rollstuhlstellplatz ohne vorgeschriebenes Rückhaltesystem',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['335136', {}, 3000, 0, 0, null, [], ['§ 35a Abs. 4a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '203d BKat']],
        ['331160', { role: 'ownerPermitting' }, 3000, 0, 0, null, [], ['§ 31 Abs. 2, § 35a Abs. 4a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '203c BKat']],
      ],
    },
    {
      title: 'Rollstuhl-Rückhaltesystem nicht nach Herstellervorgabe verwendet',
      frequency: 'rare',
      synonyms: ['Rollstuhl falsch gesichert'],
      rows: [
        ['335142', {}, 3000, 0, 0, null, [], ['§ 35a Abs. 4a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '203e BKat']],
        ['331164', { role: 'owner' }, 3000, 0, 0, null, [], ['§ 31 Abs. 2, § 35a Abs. 4a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '203f BKat']],
      ],
    },
    {
      title: 'Im Bus mehr Personen befördert als eingetragen',
      frequency: 'rare',
      synonyms: ['Bus überfüllt', 'zu viele Fahrgäste'],
      rows: [
        ['334852', {}, 6000, 1, 0, 'B', [], ['§ 34a Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '201 BKat']],
        ['331684', { role: 'ownerPermitting' }, 7500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 34a Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '202 BKat']],
      ],
    },
    {
      title: 'Im Bus mehr Gepäck befördert als angeschrieben',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['334858', {}, 6000, 1, 0, 'B', [], ['§ 34a Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '201 BKat']],
      ],
    },
    {
      title: 'Verkehrssicherheit durch die Besetzung wesentlich beeinträchtigt',
      frequency: 'rare',
      synonyms: ['überbesetzt'],
      rows: [
        ['123612', {}, 8000, 1, 0, 'B', [], ['§ 23 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '108 BKat']],
        ['123613', { consequence: 'accident' }, 12000, 1, 0, 'B', [], ['§ 23 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '108 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
  ];
}
