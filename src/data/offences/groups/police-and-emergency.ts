import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createPoliceAndEmergencyGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Anhaltezeichen zur Verkehrskontrolle missachtet',
      frequency: 'common',
      synonyms: ['Polizeikontrolle nicht angehalten', 'Anhaltesignal ignoriert', 'Kelle missachtet', 'Stopp Polizei', 'Kontrolle entzogen', 'vor der Polizei geflüchtet', 'Anhaltesignalgeber', 'Bitte folgen', 'hält bei der Kontrolle nicht an', 'an der Kontrollstelle weitergefahren', 'der Polizei davongefahren', 'vor der Kontrolle abgehauen'],
      rows: [
        ['136624', {}, 7000, 1, 0, 'A', [], ['§ 36 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '129 BKat']],
      ],
    },
    {
      title: 'Haltgebot der Polizei missachtet',
      frequency: 'occasional',
      synonyms: ['Polizist nicht angehalten', 'Haltezeichen ignoriert'],
      rows: [
        ['136606', {}, 7000, 1, 0, 'A', [], ['§ 36 Abs. 1, 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '129 BKat']],
        ['136607', { consequence: 'accident' }, 10500, 1, 0, 'A', [], ['§ 36 Abs. 1, 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '129 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['136000', { vehicle: 'pedestrian' }, 500, 0, 0, null, [], ['§ 36 Abs. 1, 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['136612', { vehicle: 'nonMotorised' }, 3500, 1, 0, 'A', [], ['§ 36 Abs. 1, 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '129 BKat', '§ 3 Abs. 6 BKatV']],
      ],
    },
    {
      title: 'Zeichen der Polizei nicht befolgt',
      frequency: 'occasional',
      synonyms: ['Handzeichen des Polizisten ignoriert', 'Verkehrsregelung', 'Verkehrsposten'],
      rows: [
        ['136600', {}, 7000, 1, 0, 'B', [], ['§ 36 Abs. 1, 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '129 BKat']],
        ['136006', { vehicle: 'pedestrian' }, 500, 0, 0, null, [], ['§ 36 Abs. 1, 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['136618', { vehicle: 'nonMotorised' }, 3500, 1, 0, 'B', [], ['§ 36 Abs. 1, 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '129 BKat', '§ 3 Abs. 6 BKatV']],
      ],
    },
    {
      title: 'Weisung der Polizei nicht befolgt',
      frequency: 'occasional',
      synonyms: ['Anweisung ignoriert', 'Aufforderung nicht nachgekommen', 'weigert sich auszusteigen'],
      rows: [
        ['136100', {}, 2000, 0, 0, null, [], ['§ 36 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '128 BKat']],
        ['136106', { situation: 'zur Verkehrsregelung' }, 2000, 0, 0, null, [], ['§ 36 Abs. 1, 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '128 BKat']],
        ['136112', { situation: 'bei Verkehrskontrolle oder Zählung' }, 2000, 0, 0, null, [], ['§ 36 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '128 BKat']],
      ],
    },
    {
      title: 'Transportbegleiter eines Großraum- oder Schwertransports missachtet',
      frequency: 'rare',
      synonyms: ['Begleitfahrzeug'],
      rows: [
        ['136118', { situation: 'Weisung' }, 2000, 0, 0, null, [], ['§ 36a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '128a BKat']],
        ['136630', { situation: 'Zeichen' }, 7000, 0, 0, null, [], ['§ 36a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '129a BKat']],
      ],
    },
    {
      title: 'Keine Rettungsgasse gebildet',
      frequency: 'common',
      synonyms: ['Rettungsgasse blockiert', 'Rettungsgasse im Stau nicht freigemacht', 'Rettungsgasse auf der Autobahn', 'in der Rettungsgasse gestanden', 'im Stau keinen Platz gelassen'],
      rows: [
        ['111600', {}, 20000, 2, 1, 'A', ['330.1'], ['§ 11 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '50 BKat', '§ 4 Abs. 1 BKatV']],
        ['111601', { consequence: 'obstruction' }, 24000, 2, 1, 'A', ['330.1'], ['§ 11 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '50.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['111602', { consequence: 'danger' }, 28000, 2, 1, 'A', ['330.1'], ['§ 11 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '50.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['111603', { consequence: 'accident' }, 32000, 2, 1, 'A', ['330.1'], ['§ 11 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '50.3 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Rettungsgasse unberechtigt befahren',
      frequency: 'common',
      synonyms: ['durch die Rettungsgasse gefahren', 'Rettungsgasse benutzt', 'Motorrad in der Rettungsgasse', 'dem Rettungswagen hinterhergefahren'],
      rows: [
        ['111606', {}, 24000, 2, 1, 'A', ['330.1'], ['§ 11 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '50a BKat', '§ 4 Abs. 1 BKatV']],
        ['111607', { consequence: 'obstruction' }, 28000, 2, 1, 'A', ['330.1'], ['§ 11 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '50a.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['111608', { consequence: 'danger' }, 30000, 2, 1, 'A', ['330.1'], ['§ 11 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '50a.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['111609', { consequence: 'accident' }, 32000, 2, 1, 'A', ['330.1'], ['§ 11 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '50a.3 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Einsatzfahrzeug mit Blaulicht und Horn keine freie Bahn geschaffen',
      frequency: 'common',
      synonyms: ['Rettungswagen keinen Platz gemacht', 'Blaulicht ignoriert', 'Martinshorn', 'Wegerecht', 'Streifenwagen nicht durchgelassen', 'Einsatzfahrzeug behindert', 'Feuerwehr blockiert', 'Sondersignal'],
      rows: [
        ['138600', {}, 24000, 2, 1, 'A', [], ['§ 38 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '135 BKat', '§ 4 Abs. 1 BKatV']],
        ['138601', { consequence: 'danger' }, 28000, 2, 1, 'A', [], ['§ 38 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '135.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['138602', { consequence: 'accident' }, 32000, 2, 1, 'A', [], ['§ 38 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '135.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Blaulicht oder Einsatzhorn missbraucht',
      frequency: 'occasional',
      synonyms: ['Blaulicht im Privatauto', 'unberechtigt Blaulicht benutzt', 'Sirene'],
      rows: [
        ['138100', {}, 2000, 0, 0, null, [], ['§ 38 Abs. 1, 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '134 BKat']],
      ],
    },
    {
      title: 'Gelbes Blinklicht missbraucht',
      frequency: 'rare',
      synonyms: ['gelbe Rundumleuchte', 'Rundumlicht unberechtigt'],
      rows: [
        ['138106', {}, 2000, 0, 0, null, [], ['§ 38 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '134 BKat']],
      ],
    },
    {
      title: 'Sonderrechte ohne gebührende Rücksicht ausgeübt',
      frequency: 'rare',
      synonyms: ['Einsatzfahrt'],
      rows: [
        ['135000', {}, 2500, 0, 0, null, [], ['§ 35 Abs. 8, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
  ];
}
