import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createTurningGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Ohne Blinker abgebogen',
      frequency: 'common',
      synonyms: ['nicht geblinkt', 'Blinker vergessen', 'Blinker nicht gesetzt', 'Blinkmuffel', 'Kreisverkehr ohne Blinker verlassen', 'Radfahrer ohne Handzeichen abgebogen', 'ohne zu blinken', 'Abbiegen nicht angezeigt', 'Arm nicht rausgehalten'],
      rows: [
        ['109100', {}, 1000, 0, 0, null, [], ['§ 9 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
        ['109101', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 9 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat', '§ 19 OWiG']],
        ['109102', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 9 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Ohne Blinker der abknickenden Vorfahrt gefolgt',
      frequency: 'rare',
      synonyms: ['abknickende Vorfahrtstraße'],
      rows: [
        ['142100', {}, 1000, 0, 0, null, ['306'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
        ['142101', { consequence: 'accident' }, 2000, 0, 0, null, ['306'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Vor dem Abbiegen nicht richtig eingeordnet',
      frequency: 'occasional',
      synonyms: ['falsch eingeordnet'],
      rows: [
        ['109106', {}, 1000, 0, 0, null, [], ['§ 9 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '35 BKat']],
        ['109107', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 9 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '35.1 BKat', '§ 19 OWiG']],
        ['109108', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 9 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '35.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Beim Abbiegen nicht auf den nachfolgenden Verkehr geachtet',
      frequency: 'occasional',
      synonyms: ['Schulterblick vergessen', 'doppelte Rückschau'],
      rows: [
        ['109112', {}, 1000, 0, 0, null, [], ['§ 9 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '35 BKat']],
        ['109113', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 9 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '35.1 BKat', '§ 19 OWiG']],
        ['109114', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 9 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '35.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf den Schienen eingeordnet und Bahn behindert',
      frequency: 'rare',
      synonyms: ['Straßenbahn beim Linksabbiegen behindert'],
      rows: [
        ['109118', {}, 1000, 0, 0, null, [], ['§ 9 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '36 BKat']],
      ],
    },
    {
      title: 'Beim Abbiegen Gegen- oder Längsverkehr nicht durchgelassen',
      frequency: 'common',
      synonyms: ['Linksabbieger übersieht Gegenverkehr', 'Abbiegeunfall', 'Vorrang des Gegenverkehrs beim Linksabbiegen'],
      rows: [
        ['109136', {}, 4000, 0, 0, null, [], ['§ 9 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '39 BKat']],
        ['109600', { consequence: 'danger' }, 14000, 1, 1, 'A', [], ['§ 9 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '39.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['109601', { consequence: 'accident' }, 17000, 1, 1, 'A', [], ['§ 9 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '39.1 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Beim Abbiegen Radfahrer nicht durchgelassen',
      frequency: 'common',
      synonyms: ['Radfahrer beim Rechtsabbiegen übersehen', 'Radfahrer geschnitten', 'Radfahrer angefahren', 'toter Winkel', 'Radfahrer die Vorfahrt genommen'],
      rows: [
        ['109612', { consequence: 'danger' }, 14000, 1, 1, 'A', [], ['§ 9 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '39.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['109613', { consequence: 'accident' }, 17000, 1, 1, 'A', [], ['§ 9 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '39.1 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Beim Abbiegen Fahrrad mit Hilfsmotor nicht durchgelassen',
      frequency: 'rare',
      synonyms: ['Mofa übersehen'],
      rows: [
        ['109618', { consequence: 'danger' }, 14000, 1, 1, 'A', [], ['§ 9 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '39.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['109619', { consequence: 'accident' }, 17000, 1, 1, 'A', [], ['§ 9 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '39.1 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Beim Abbiegen keine Rücksicht auf Fußgänger',
      frequency: 'common',
      synonyms: ['Fußgänger beim Rechtsabbiegen übersehen', 'Fußgänger angefahren', 'Fußgänger nicht durchgelassen'],
      rows: [
        ['109624', { consequence: 'danger' }, 14000, 1, 1, 'A', [], ['§ 9 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '41 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['109625', { consequence: 'accident' }, 17000, 1, 1, 'A', [], ['§ 9 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '41 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Beim Abbiegen Verkehr auf der Busspur nicht durchgelassen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['109142', {}, 4000, 0, 0, null, ['245'], ['§ 9 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '39 BKat']],
        ['109606', { consequence: 'danger' }, 14000, 1, 1, 'A', ['245'], ['§ 9 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '39.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['109607', { consequence: 'accident' }, 17000, 1, 1, 'A', ['245'], ['§ 9 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '39.1 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Als Linksabbieger nicht voreinander abgebogen',
      frequency: 'rare',
      synonyms: ['tangentiales Abbiegen'],
      rows: [
        ['109148', {}, 1000, 0, 0, null, [], ['§ 9 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '42 BKat']],
        ['109630', { consequence: 'danger' }, 7000, 1, 0, 'A', [], ['§ 9 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '42.1 BKat', '§ 19 OWiG']],
        ['109631', { consequence: 'accident' }, 8500, 1, 0, 'A', [], ['§ 9 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '42.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Als Linksabbieger entgegenkommenden Rechtsabbieger nicht durchgelassen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['109172', {}, 4000, 0, 0, null, [], ['§ 9 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '39 BKat']],
        ['109654', { consequence: 'danger' }, 14000, 1, 1, 'A', [], ['§ 9 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '39.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['109655', { consequence: 'accident' }, 17000, 1, 1, 'A', [], ['§ 9 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '39.1 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit Kfz über 3,5 t innerorts nicht im Schritttempo rechts abgebogen',
      frequency: 'occasional',
      synonyms: ['Lkw Rechtsabbiegen Schrittgeschwindigkeit', 'Lkw biegt zu schnell ab'],
      rows: [
        ['109660', {}, 7000, 1, 0, 'A', [], ['§ 9 Abs. 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '45 BKat']],
        ['109661', { consequence: 'danger' }, 8500, 1, 0, 'A', [], ['§ 9 Abs. 6, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '45 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['109662', { consequence: 'accident' }, 10500, 1, 0, 'A', [], ['§ 9 Abs. 6, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '45 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unvorsichtig in ein Grundstück abgebogen',
      frequency: 'occasional',
      synonyms: ['in die Einfahrt abgebogen'],
      rows: [
        ['109636', { consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 9 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '44 BKat']],
        ['109637', { consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 9 Abs. 5, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '44 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unvorsichtig gewendet',
      frequency: 'occasional',
      synonyms: ['beim Wenden', 'Wendemanöver'],
      rows: [
        ['109642', { consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 9 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '44 BKat']],
        ['109643', { consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 9 Abs. 5, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '44 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unvorsichtig rückwärtsgefahren',
      frequency: 'common',
      synonyms: ['beim Rückwärtsfahren', 'zurückgesetzt', 'rückwärts ausgeparkt'],
      rows: [
        ['109648', { consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 9 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '44 BKat']],
        ['109649', { consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 9 Abs. 5, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '44 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Trotz Wendeverbot gewendet',
      frequency: 'common',
      synonyms: ['verboten gewendet', 'Wendeverbot missachtet'],
      rows: [
        ['141205', {}, 2000, 0, 0, null, ['272'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '148 BKat']],
        ['141206', { consequence: 'danger' }, 3000, 0, 0, null, ['272'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '148 BKat', '§ 19 OWiG']],
        ['141207', { consequence: 'accident' }, 3500, 0, 0, null, ['272'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '148 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Im Tunnel gewendet',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['142654', {}, 6000, 1, 0, 'B', ['327'], ['§ 42 Abs. 2 iVm Anlage 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159b BKat']],
        ['142655', { consequence: 'danger' }, 7500, 1, 0, 'B', ['327'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159b BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['142656', { consequence: 'accident' }, 9000, 1, 0, 'B', ['327'], ['§ 42 Abs. 2 iVm Anlage 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '159b BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unachtsam in die Straße eingefahren',
      frequency: 'occasional',
      synonyms: ['aus der Ausfahrt gefahren', 'vom Parkplatz oder von der Tankstelle auf die Straße', 'in den fließenden Verkehr eingefahren', 'rausgefahren', 'aus der Einfahrt herausgefahren', 'aus dem Hof oder der Tiefgarage gefahren', 'beim Herausfahren Radfahrer übersehen'],
      rows: [
        ['110100', { situation: 'aus einem Grundstück', consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47 BKat']],
        ['110101', { situation: 'aus einem Grundstück', consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 10, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47.1 BKat', '§ 19 OWiG']],
        ['110106', { situation: 'aus einer Fußgängerzone', consequence: 'danger' }, 3000, 0, 0, null, ['242.1', '242.2'], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47 BKat']],
        ['110107', { situation: 'aus einer Fußgängerzone', consequence: 'accident' }, 3500, 0, 0, null, ['242.1', '242.2'], ['§ 10, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47.1 BKat', '§ 19 OWiG']],
        ['110112', { situation: 'aus verkehrsberuhigtem Bereich', consequence: 'danger' }, 3000, 0, 0, null, ['325.1', '325.2'], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47 BKat']],
        ['110113', { situation: 'aus verkehrsberuhigtem Bereich', consequence: 'accident' }, 3500, 0, 0, null, ['325.1', '325.2'], ['§ 10, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47.1 BKat', '§ 19 OWiG']],
        ['110118', { situation: 'von anderem Straßenteil', consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47 BKat']],
        ['110119', { situation: 'von anderem Straßenteil', consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 10, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47.1 BKat', '§ 19 OWiG']],
        ['110124', { situation: 'über abgesenkten Bordstein', consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47 BKat']],
        ['110125', { situation: 'über abgesenkten Bordstein', consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 10, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unachtsam vom Fahrbahnrand angefahren',
      frequency: 'occasional',
      synonyms: ['ausparken in den fließenden Verkehr', 'losgefahren ohne zu schauen'],
      rows: [
        ['110130', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47 BKat']],
        ['110131', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 10, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '47.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Ohne Blinker in die Straße eingefahren',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['110142', { situation: 'aus einem Grundstück' }, 1000, 0, 0, null, [], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
        ['110148', { situation: 'aus einer Fußgängerzone' }, 1000, 0, 0, null, ['242.1', '242.2'], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
        ['110154', { situation: 'aus verkehrsberuhigtem Bereich' }, 1000, 0, 0, null, ['325.1', '325.2'], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
        ['110160', { situation: 'von anderem Straßenteil' }, 1000, 0, 0, null, [], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
        ['110166', { situation: 'über abgesenkten Bordstein' }, 1000, 0, 0, null, [], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
      ],
    },
    {
      title: 'Ohne Blinker vom Fahrbahnrand angefahren',
      frequency: 'rare',
      synonyms: ['ausparken ohne zu blinken', 'losgefahren ohne Blinker'],
      rows: [
        ['110172', {}, 1000, 0, 0, null, [], ['§ 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
      ],
    },
  ];
}
