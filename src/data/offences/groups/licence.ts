import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createLicenceGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Führerschein oder Übersetzung',
      frequency: 'common',
      synonyms: ['Führerschein vergessen', 'Führerschein zu Hause', 'Papiere nicht dabei', 'ohne Führerschein', 'Führerschein nicht dabei', 'Führerschein daheim', 'Führerschein zuhause', 'Geldbeutel vergessen', 'Portemonnaie vergessen', 'Führerschein nur als Foto oder Kopie'],
      rows: [
        ['204100', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 4 Abs. 2, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '168 BKat']],
        ['204106', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 4 Abs. 2, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '251 BKat']],
      ],
    },
    {
      title: 'Auflage zur Fahrerlaubnis nicht beachtet',
      frequency: 'occasional',
      synonyms: ['ohne Brille gefahren', 'Sehhilfe nicht getragen', 'Kontaktlinsen', 'Schlüsselzahl', 'Führerschein Auflage', 'Brillenpflicht', 'Brillenträger ohne Brille', 'Brille vergessen', 'Hörgerät'],
      rows: [
        ['223100', {}, 2500, 0, 0, null, [], ['§ 23 Abs. 2, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '169 BKat']],
        ['210012', { situation: 'zum Mindestalter' }, 2500, 0, 0, null, [], ['§ 10 Abs. 2, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '169 BKat']],
        ['246100', { situation: 'nachträglich angeordnet' }, 2500, 0, 0, null, [], ['§ 46 Abs. 2, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '169 BKat']],
        ['228100', { situation: 'EU- oder EWR-Fahrerlaubnis' }, 2500, 0, 0, null, [], ['§ 28 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '169 BKat']],
        ['229006', { situation: 'ausländische Fahrerlaubnis' }, 2500, 0, 0, null, [], ['§ 29 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Begleitetes Fahren ab 17 ohne benannte Begleitperson',
      frequency: 'common',
      synonyms: ['BF17 ohne Begleitung', 'mit 17 allein gefahren', 'Führerschein mit 17 ohne Eltern'],
      rows: [
        ['248612', {}, 7000, 1, 0, 'A', [], ['§ 48a Abs. 2, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '251a BKat']],
      ],
    },
    {
      title: 'Prüfungsbescheinigung für begleitetes Fahren nicht mitgeführt oder ausgehändigt',
      frequency: 'rare',
      synonyms: ['BF17 Bescheinigung nicht dabei'],
      rows: [
        ['248130', {}, 1000, 0, 0, null, [], ['§ 48a Abs. 3, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '251 BKat']],
      ],
    },
    {
      title: 'Mofa ohne erforderliche Prüfung gefahren',
      frequency: 'occasional',
      synonyms: ['Mofa ohne Prüfbescheinigung', 'kein Mofaführerschein'],
      rows: [
        ['205000', {}, 2000, 0, 0, null, [], ['§ 5 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Prüfbescheinigung oder Führerschein beim Mofafahren',
      frequency: 'occasional',
      synonyms: ['Mofa Prüfbescheinigung vergessen'],
      rows: [
        ['205100', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 5 Abs. 4, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '168 BKat']],
        ['205106', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 5 Abs. 4, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '251 BKat']],
      ],
    },
    {
      title: 'Fahrerlaubnisfreies Kfz unter 15 Jahren geführt',
      frequency: 'rare',
      synonyms: ['zu jung für Mofa', 'Mindestalter'],
      rows: [
        ['210000', {}, 1000, 0, 0, null, [], ['§ 10 Abs. 3, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Unter 16 Jahren ein Kind unter 7 auf dem Mofa mitgenommen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['210006', {}, 1000, 0, 0, null, [], ['§ 10 Abs. 4, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Mofa-Ausbildung ohne Fahrlehrerlaubnis durchgeführt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['205006', {}, 2500, 0, 0, null, [], ['§ 5 Abs. 2, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Mofa-Ausbildung ohne Mindestanforderungen bescheinigt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['205012', {}, 2500, 0, 0, null, [], ['§ 5 Abs. 2, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Fahrgäste ohne Fahrerlaubnis zur Fahrgastbeförderung befördert',
      frequency: 'occasional',
      synonyms: ['ohne Personenbeförderungsschein', 'Taxi ohne P-Schein', 'Uber oder Mietwagen ohne Taxischein'],
      rows: [
        ['248600', {}, 7500, 1, 0, 'A', [], ['§ 48 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '171 BKat']],
        ['248606', { role: 'ownerPermitting' }, 7500, 1, 0, 'A', [], ['§ 48 Abs. 8, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '172 BKat']],
      ],
    },
    {
      title: 'Führerschein zur Fahrgastbeförderung',
      frequency: 'rare',
      synonyms: ['Personenbeförderungsschein vergessen'],
      rows: [
        ['248100', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 48 Abs. 3, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '168 BKat']],
        ['248124', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 48 Abs. 3, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '251 BKat']],
      ],
    },
    {
      title: 'Führerschein zur Fahrgastbeförderung nicht abgeliefert',
      frequency: 'rare',
      synonyms: ['Personenbeförderungsschein nicht abgegeben'],
      rows: [
        ['248112', { situation: 'nach deren Entziehung' }, 2500, 0, 0, null, [], ['§ 48 Abs. 10, § 47 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '170 BKat']],
        ['248118', { situation: 'nach Entziehung der allgemeinen Fahrerlaubnis' }, 2500, 0, 0, null, [], ['§ 48 Abs. 10, § 47 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '170 BKat']],
      ],
    },
    {
      title: 'Führerschein nach Entziehung nicht abgeliefert',
      frequency: 'rare',
      synonyms: ['Führerschein nicht abgegeben'],
      rows: [
        ['247100', {}, 2500, 0, 0, null, [], ['§ 47 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '170 BKat']],
        ['247112', { situation: 'EU- oder EWR-Führerschein' }, 2500, 0, 0, null, [], ['§ 47 Abs. 2, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '170 BKat']],
      ],
    },
    {
      title: 'Führerschein nicht zur Eintragung von Beschränkungen oder Auflagen vorgelegt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['247106', {}, 2500, 0, 0, null, [], ['§ 47 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '170 BKat']],
      ],
    },
    {
      title: 'Ausländischen Führerschein nicht zur Eintragung der Entziehung vorgelegt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['247118', {}, 2500, 0, 0, null, [], ['§ 47 Abs. 3, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '170 BKat']],
      ],
    },
    {
      title: 'Verlust des Führerscheins nicht angezeigt, kein Ersatz ausgestellt',
      frequency: 'rare',
      synonyms: ['Führerschein verloren'],
      rows: [
        ['225106', {}, 1000, 0, 0, null, [], ['§ 25 Abs. 4, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '168a BKat']],
      ],
    },
    {
      title: 'Wiedergefundenen alten Führerschein nicht abgeliefert',
      frequency: 'rare',
      synonyms: ['zwei Führerscheine'],
      rows: [
        ['225100', {}, 2500, 0, 0, null, [], ['§ 25 Abs. 5, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '170 BKat']],
      ],
    },
    {
      title: 'Trotz Untersagung geführt',
      frequency: 'rare',
      synonyms: ['Radfahrverbot'],
      rows: [
        ['203000', { situation: 'Fahrzeug' }, 2500, 0, 0, null, [], ['§ 3 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['203012', { situation: 'Tier' }, 2500, 0, 0, null, [], ['§ 3 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Entgegen vollziehbarer Anordnung oder Auflage geführt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['203006', { situation: 'Fahrzeug' }, 1500, 0, 0, null, [], ['§ 3 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['203018', { situation: 'Tier' }, 1500, 0, 0, null, [], ['§ 3 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Auflagen einer Ausnahme von der Fahrerlaubnis-Verordnung nicht befolgt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['274100', {}, 2500, 0, 0, null, [], ['§ 74 Abs. 3, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '169 BKat']],
      ],
    },
    {
      title: 'Bescheinigung über Ausnahme oder Auflage zur Fahrerlaubnis',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['274106', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 74 Abs. 4, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '168 BKat']],
        ['274112', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 74 Abs. 4, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '251 BKat']],
      ],
    },
  ];
}
