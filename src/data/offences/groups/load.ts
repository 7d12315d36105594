import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createLoadGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Ladung nicht ausreichend gesichert',
      frequency: 'common',
      synonyms: ['Ladungssicherung mangelhaft', 'Ladung ungesichert', 'keine Spanngurte', 'nicht verzurrt', 'Ladung verloren', 'Ladung verrutscht', 'Anhänger ohne Netz', 'lose Ladung', 'Zurrgurte', 'Dachlast', 'Paletten', 'Ladung fällt herunter', 'Ladung nicht festgebunden', 'nicht festgezurrt', 'Kies oder Sand oder Schotter fällt vom Lkw', 'Sofa oder Matratze oder Möbel auf dem Dach', 'Grünschnitt oder Bauschutt ohne Plane', 'Werkzeug lose im Transporter', 'Antirutschmatten', 'Formschluss', 'Ladung fliegt weg', 'Bretter nicht gesichert', 'Kisten ungesichert', 'Weihnachtsbaum auf dem Dach'],
      rows: [
        ['122100', {}, 3500, 0, 0, null, [], ['§ 22 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '102.2 BKat']],
        ['122608', { consequence: 'danger' }, 6000, 1, 0, 'B', [], ['§ 22 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '102.2.1 BKat', '§ 19 OWiG']],
        ['122609', { consequence: 'accident' }, 7500, 1, 0, 'B', [], ['§ 22 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '102.2.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['122600', { vehicle: 'truckOrBus' }, 6000, 1, 0, 'B', [], ['§ 22 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '102.1 BKat']],
        ['122602', { vehicle: 'truckOrBus', consequence: 'danger' }, 7500, 1, 0, 'B', [], ['§ 22 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '102.1.1 BKat', '§ 19 OWiG']],
        ['122603', { vehicle: 'truckOrBus', consequence: 'accident' }, 10000, 1, 0, 'B', [], ['§ 22 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '102.1.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Verkehrssicherheit durch die Ladung wesentlich beeinträchtigt',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['123606', {}, 8000, 1, 0, 'B', [], ['§ 23 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '108 BKat']],
        ['123607', { consequence: 'accident' }, 12000, 1, 0, 'B', [], ['§ 23 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '108 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Ladung oder Besetzung nicht vorschriftsmäßig',
      frequency: 'occasional',
      synonyms: ['Hund ungesichert im Auto', 'Hund frei im Auto', 'Hund auf dem Schoß', 'Hund ohne Box'],
      rows: [
        ['123118', {}, 2500, 0, 0, null, [], ['§ 23 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '107.2 BKat']],
        ['123119', { situation: 'Verkehrssicherheit beeinträchtigt' }, 2500, 0, 0, null, [], ['§ 23 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '107.2 BKat']],
      ],
    },
    {
      title: 'Verkehrssicherheit durch Ladung oder Besetzung wesentlich beeinträchtigt',
      frequency: 'rare',
      synonyms: ['Halter Ladungssicherung'],
      rows: [
        ['331630', { role: 'ownerPermitting' }, 13500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189.3.2 BKat']],
        ['331631', { role: 'ownerPermitting', consequence: 'danger' }, 16500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189.3.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['331632', { role: 'ownerPermitting', consequence: 'accident' }, 20000, 1, 0, 'B', [], ['§ 31 Abs. 2, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189.3.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['331618', { vehicle: 'truckOrBus', role: 'ownerPermitting' }, 27000, 1, 0, 'B', [], ['§ 31 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189.3.1 BKat']],
        ['331619', { vehicle: 'truckOrBus', role: 'ownerPermitting', consequence: 'danger' }, 32500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189.3.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['331620', { vehicle: 'truckOrBus', role: 'ownerPermitting', consequence: 'accident' }, 39000, 1, 0, 'B', [], ['§ 31 Abs. 2, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189.3.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['331624', { vehicle: 'hazmatOrCoach', role: 'ownerPermitting' }, 40500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189.3.1 BKat', '§ 3 Abs. 4 BKatV']],
        ['331625', { vehicle: 'hazmatOrCoach', role: 'ownerPermitting', consequence: 'danger' }, 48750, 1, 0, 'B', [], ['§ 31 Abs. 2, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189.3.1 BKat', '§ 3 Abs. 3, 4 BKatV', '§ 19 OWiG']],
        ['331626', { vehicle: 'hazmatOrCoach', role: 'ownerPermitting', consequence: 'accident' }, 58500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '189.3.1 BKat', '§ 3 Abs. 3, 4 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Ladung nicht gegen vermeidbaren Lärm gesichert',
      frequency: 'rare',
      synonyms: ['Ladung klappert', 'scheppert'],
      rows: [
        ['122106', {}, 1000, 0, 0, null, [], ['§ 22 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '103 BKat']],
      ],
    },
    {
      title: 'Mit Ladung zu hoch',
      frequency: 'occasional',
      synonyms: ['Ladung zu hoch', 'Überhöhe'],
      rows: [
        ['122112', {}, 2000, 0, 0, null, [], ['§ 22 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '105 BKat']],
        ['122606', { situation: 'über 4,20 m' }, 6000, 1, 0, 'B', [], ['§ 22 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '104 BKat']],
      ],
    },
    {
      title: 'Mit Ladung zu breit',
      frequency: 'occasional',
      synonyms: ['Ladung zu breit', 'Überbreite'],
      rows: [
        ['122118', {}, 2000, 0, 0, null, [], ['§ 22 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '105 BKat']],
        ['122124', { situation: 'Land- oder Forstwirtschaft' }, 2000, 0, 0, null, [], ['§ 22 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '105 BKat']],
      ],
    },
    {
      title: 'Länge samt Ladung über 20,75 m',
      frequency: 'rare',
      synonyms: ['Ladung zu lang', 'Überlänge'],
      rows: [
        ['122148', {}, 2000, 0, 0, null, [], ['§ 22 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '105 BKat']],
      ],
    },
    {
      title: 'Ladung ragt zu weit nach hinten',
      frequency: 'occasional',
      synonyms: ['Ladung steht hinten über', 'Überstand', 'Bretter ragen raus', 'Ladung zu lang'],
      rows: [
        ['122136', { situation: 'über 3 m bei Strecke bis 100 km' }, 2000, 0, 0, null, [], ['§ 22 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '105 BKat']],
        ['122142', { situation: 'über 1,5 m bei Strecke über 100 km' }, 2000, 0, 0, null, [], ['§ 22 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '105 BKat']],
      ],
    },
    {
      title: 'Ladung ragt unzulässig nach vorn',
      frequency: 'rare',
      synonyms: ['Ladung steht vorne über'],
      rows: [
        ['122130', {}, 2000, 0, 0, null, [], ['§ 22 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '105 BKat']],
      ],
    },
    {
      title: 'Überstehende Ladung ohne Sicherungsmittel',
      frequency: 'occasional',
      synonyms: ['rote Fahne fehlt', 'Ladung nicht gekennzeichnet', 'Ladung ragt raus ohne Fahne', 'Bretter ragen hinten raus ohne Kennzeichnung', 'Warntafel fehlt'],
      rows: [
        ['122154', {}, 2500, 0, 0, null, [], ['§ 22 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '106 BKat']],
        ['122160', { situation: 'in vorgeschriebener Höhe bei über 1 m Überstand' }, 2500, 0, 0, null, [], ['§ 22 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '106 BKat']],
      ],
    },
    {
      title: 'Seitlich über 40 cm hinausragende Ladung ohne Sicherungsmittel',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['122166', {}, 2500, 0, 0, null, [], ['§ 22 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '106 BKat']],
      ],
    },
    {
      title: 'Schlecht erkennbare Gegenstände ragen seitlich hinaus',
      frequency: 'rare',
      synonyms: ['Stangen', 'Latten'],
      rows: [
        ['122172', {}, 2500, 0, 0, null, [], ['§ 22 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '106 BKat']],
      ],
    },
    {
      title: 'Zulässige Abmessungen überschritten',
      frequency: 'rare',
      synonyms: ['Lkw zu lang', 'Fahrzeug zu hoch', 'Fahrzeug zu breit', 'Überlänge', 'Überbreite'],
      rows: [
        ['332600', {}, 6000, 1, 0, 'B', [], ['§ 32 Abs. 1, 2, 3, 4, § 31d Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '192 BKat']],
      ],
    },
    {
      title: 'Zugelassenes Fahrzeugmaß überschritten',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['331660', { situation: 'Breite', role: 'ownerPermitting' }, 7500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 32 Abs. 1, 2, 3, 4, § 31d Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '193 BKat']],
        ['331666', { situation: 'Höhe', role: 'ownerPermitting' }, 7500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 32 Abs. 1, 2, 3, 4, § 31d Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '193 BKat']],
        ['331672', { situation: 'Länge', role: 'ownerPermitting' }, 7500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 32 Abs. 1, 2, 3, 4, § 31d Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '193 BKat']],
      ],
    },
    {
      title: 'Unzulässiger Kurvenlauf des Fahrzeugs',
      frequency: 'rare',
      synonyms: ['Kurvenlaufeigenschaften', 'Wendekreis'],
      rows: [
        ['332606', {}, 6000, 1, 0, 'B', [], ['§ 32d Abs. 1, 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '195 BKat']],
        ['331678', { role: 'ownerPermitting' }, 7500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 32d Abs. 1, 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '196 BKat']],
      ],
    },
    {
      title: 'Großraum- oder Schwertransport ohne Erlaubnis',
      frequency: 'rare',
      synonyms: ['Schwertransport ohne Genehmigung', 'Sondertransport'],
      rows: [
        ['129606', {}, 6000, 1, 0, 'A', [], ['§ 29 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '116 BKat']],
      ],
    },
    {
      title: 'Fahrzeug mit bauartbedingt eingeschränktem Sichtfeld ohne Erlaubnis geführt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['129612', {}, 6000, 1, 0, 'A', [], ['§ 29 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '116 BKat']],
      ],
    },
    {
      title: 'Stützlast überschritten',
      frequency: 'rare',
      synonyms: ['Anhänger Stützlast zu hoch'],
      rows: [
        ['344006', { situation: 'bis 50 %' }, 2500, 0, 0, null, [], ['§ 44 Abs. 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['344600', { situation: 'um mehr als 50 %' }, 6000, 1, 0, 'B', [], ['§ 44 Abs. 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '217 BKat']],
      ],
    },
    {
      title: 'Stützlast unterschritten',
      frequency: 'rare',
      synonyms: ['Anhänger Stützlast zu gering'],
      rows: [
        ['344012', { situation: 'bis 50 %' }, 2500, 0, 0, null, [], ['§ 44 Abs. 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['344606', { situation: 'um mehr als 50 %' }, 6000, 1, 0, 'B', [], ['§ 44 Abs. 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '217 BKat']],
      ],
    },
    {
      title: 'Anhänger verbotswidrig mitgeführt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['342160', {}, 2500, 0, 0, null, [], ['§ 42 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '215 BKat']],
      ],
    },
    {
      title: 'Wiegen des Fahrzeugs verweigert',
      frequency: 'rare',
      synonyms: ['Verwiegung', 'Waage'],
      rows: [
        ['331994', {}, 5000, 0, 0, null, [], ['§ 31c, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '254 BKat']],
      ],
    },
    {
      title: 'Trotz Weisung nicht um- oder abgeladen',
      frequency: 'rare',
      synonyms: ['Entladung verweigert'],
      rows: [
        ['331998', {}, 5000, 0, 0, null, [], ['§ 31c, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '254 BKat']],
      ],
    },
    {
      title: 'Gefahrgut nicht gesichert',
      frequency: 'occasional',
      synonyms: ['Gefahrgut Ladungssicherung', 'Versandstücke', 'Gasflaschen ungesichert', 'Fässer', 'Kanister'],
      rows: [
        ['529512', { situation: 'als Fahrer' }, 30000, 1, 0, 'B', [], ['§ 29 Abs. 1 GGVSEB', 'Unterabschnitt 7.5.7.1 ADR iVm § 37 Abs. 1 Nr. 21a GGVSEB', '§ 10 Abs. 1 Nr. 1 GGBefG', '250.3 RSEB']],
        ['529500', { situation: 'als Verlader' }, 50000, 1, 0, 'B', [], ['§ 29 Abs. 1 GGVSEB', 'Unterabschnitt 7.5.7.1 ADR iVm § 37 Abs. 1 Nr. 21a GGVSEB', '§ 10 Abs. 1 Nr. 1 GGBefG', '124.3 RSEB']],
      ],
    },
    {
      title: 'Gefahrgut bei Zusammenladung nicht gegen Austreten gesichert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['529518', { situation: 'als Fahrer' }, 30000, 1, 0, 'B', [], ['§ 29 Abs. 1 GGVSEB', 'Unterabschnitt 7.5.7.1 ADR iVm § 37 Abs. 1 Nr. 21a GGVSEB', '§ 10 Abs. 1 Nr. 1 GGBefG', '250.3 RSEB']],
        ['529506', { situation: 'als Verlader' }, 50000, 1, 0, 'B', [], ['§ 29 Abs. 1 GGVSEB', 'Unterabschnitt 7.5.7.1 ADR iVm § 37 Abs. 1 Nr. 21a GGVSEB', '§ 10 Abs. 1 Nr. 1 GGBefG', '124.3 RSEB']],
      ],
    },
    {
      title: 'Als Gefahrgutbeförderer keine Ausrüstung zur Ladungssicherung übergeben',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['519500', {}, 80000, 1, 0, 'B', [], ['§ 19 Abs. 2 GGVSEB', 'Unterabschnitt 7.5.7.1 ADR iVm § 37 Abs. 1 Nr. 6o GGVSEB', '§ 10 Abs. 1 Nr. 1 GGBefG', '51 RSEB']],
      ],
    },
    {
      title: 'Mit Gefahrgut bei Sicht unter 50 m oder Glätte Gefährdung nicht ausgeschlossen',
      frequency: 'rare',
      synonyms: ['Nebel'],
      rows: [
        ['102690', {}, 14000, 1, 0, 'B', [], ['§ 2 Abs. 3a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '6 BKat']],
        ['102691', { consequence: 'accident' }, 20500, 1, 0, 'B', [], ['§ 2 Abs. 3a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '6 BKat', '§ 19 OWiG', '§ 3 Abs. 3 BKatV']],
      ],
    },
    {
      title: 'Mit Gefahrgut bei Sicht unter 50 m oder Glätte nötigen Parkplatz nicht aufgesucht',
      frequency: 'rare',
      synonyms: ['Nebel'],
      rows: [
        ['102696', {}, 14000, 1, 0, 'B', [], ['§ 2 Abs. 3a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '6 BKat']],
      ],
    },
  ];
}
