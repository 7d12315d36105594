import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createOvertakingGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Im Überholverbot überholt',
      frequency: 'common',
      synonyms: ['Überholverbot missachtet', 'trotz Verbot überholt', 'Lkw Überholverbot', 'Überholverbotsschild'],
      rows: [
        ['141627', {}, 7000, 1, 0, 'A', ['276', '277', '277.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '153a BKat']],
        ['141628', { consequence: 'danger' }, 8500, 1, 0, 'A', ['276', '277', '277.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '153a BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['141629', { consequence: 'accident' }, 10500, 1, 0, 'A', ['276', '277', '277.1'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '153a BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Außerorts rechts überholt',
      frequency: 'common',
      synonyms: ['rechts überholen', 'rechts überholt auf der Autobahn', 'rechts vorbeigezogen'],
      rows: [
        ['105600', {}, 10000, 1, 0, 'A', [], ['§ 5 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '17 BKat']],
        ['105601', { consequence: 'danger' }, 12000, 1, 0, 'A', [], ['§ 5 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '17 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['105602', { consequence: 'accident' }, 14500, 1, 0, 'A', [], ['§ 5 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '17 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Innerorts verboten rechts überholt',
      frequency: 'occasional',
      synonyms: ['rechts überholen in der Stadt'],
      rows: [
        ['105100', {}, 3000, 0, 0, null, [], ['§ 5 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '16 BKat']],
        ['105101', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 5 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '16.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Zu wenig Seitenabstand beim Überholen',
      frequency: 'common',
      synonyms: ['Radfahrer zu eng überholt', 'Radfahrer zu dicht überholt', 'Überholabstand', 'Abstand zum Radfahrer', 'knapp überholt', 'Radfahrer mit wenigen cm überholt', '1,5 m Abstand', 'Fußgänger oder E-Scooter eng überholt'],
      rows: [
        ['105112', {}, 3000, 0, 0, null, [], ['§ 5 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '23 BKat']],
      ],
    },
    {
      title: 'Beim Überholen jemanden gestreift',
      frequency: 'rare',
      synonyms: ['Radfahrer beim Überholen touchiert', 'Spiegel berührt'],
      rows: [
        ['105113', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 5 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '23.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Bei unklarer Verkehrslage überholt',
      frequency: 'occasional',
      synonyms: ['riskant überholt', 'gefährliches Überholmanöver', 'Kolonne überholt', 'Kolonnenspringer'],
      rows: [
        ['105609', {}, 10000, 1, 0, 'A', [], ['§ 5 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19 BKat']],
        ['105610', { consequence: 'danger' }, 12000, 1, 0, 'A', [], ['§ 5 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['105611', { consequence: 'accident' }, 14500, 1, 0, 'A', [], ['§ 5 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['105624', { situation: 'trotz Überholverbot' }, 15000, 1, 0, 'A', ['276', '277'], ['§ 5 Abs. 3, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19.1 BKat', '§ 19 OWIG']],
        ['105625', { situation: 'trotz Überholverbot', consequence: 'danger' }, 25000, 2, 1, 'A', ['276', '277'], ['§ 5 Abs. 3, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105626', { situation: 'trotz Überholverbot', consequence: 'accident' }, 30000, 2, 1, 'A', ['276', '277'], ['§ 5 Abs. 3, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105627', { situation: 'trotz Verbot, Einspurige zu überholen' }, 15000, 1, 0, 'A', ['277.1'], ['§ 5 Abs. 3, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19.1 BKat', '§ 19 OWiG']],
        ['105628', { situation: 'trotz Verbot, Einspurige zu überholen', consequence: 'danger' }, 25000, 2, 1, 'A', ['277.1'], ['§ 5 Abs. 3, § 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105629', { situation: 'trotz Verbot, Einspurige zu überholen', consequence: 'accident' }, 30000, 2, 1, 'A', ['277.1'], ['§ 5 Abs. 3, § 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105636', { situation: 'über durchgezogene Linie' }, 15000, 1, 0, 'A', ['295', '296'], ['§ 5 Abs. 3, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19.1 BKat', '§ 19 OWiG']],
        ['105637', { situation: 'über durchgezogene Linie', consequence: 'danger' }, 25000, 2, 1, 'A', ['295', '296'], ['§ 5 Abs. 3, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105638', { situation: 'über durchgezogene Linie', consequence: 'accident' }, 30000, 2, 1, 'A', ['295', '296'], ['§ 5 Abs. 3, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105648', { situation: 'entgegen Richtungspfeilen' }, 15000, 1, 0, 'A', ['297'], ['§ 5 Abs. 3, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19.1 BKat', '§ 19 OWiG']],
        ['105649', { situation: 'entgegen Richtungspfeilen', consequence: 'danger' }, 25000, 2, 1, 'A', ['297'], ['§ 5 Abs. 3, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105650', { situation: 'entgegen Richtungspfeilen', consequence: 'accident' }, 30000, 2, 1, 'A', ['297'], ['§ 5 Abs. 3, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105615', { situation: 'am Bahnübergang' }, 15000, 1, 0, 'A', ['201'], ['§ 5 Abs. 3, § 19 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19.1 BKat']],
        ['105616', { situation: 'am Bahnübergang', consequence: 'danger' }, 25000, 2, 1, 'A', ['201'], ['§ 5 Abs. 3, § 1 Abs. 2, § 19 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105617', { situation: 'am Bahnübergang', consequence: 'accident' }, 30000, 2, 1, 'A', ['201'], ['§ 5 Abs. 3, § 1 Abs. 2, § 19 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Ohne freie Sicht auf den Gegenverkehr überholt',
      frequency: 'occasional',
      synonyms: ['trotz Gegenverkehr überholt', 'in der Kurve überholt', 'vor Kuppe überholt', 'an unübersichtlicher Stelle überholt'],
      rows: [
        ['105606', {}, 10000, 1, 0, 'A', [], ['§ 5 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19 BKat']],
        ['105607', { consequence: 'danger' }, 12000, 1, 0, 'A', [], ['§ 5 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['105608', { consequence: 'accident' }, 14500, 1, 0, 'A', [], ['§ 5 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['105618', { situation: 'trotz Überholverbot' }, 15000, 1, 0, 'A', ['276', '277'], ['§ 5 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19.1 BKat', '§ 19 OWiG']],
        ['105619', { situation: 'trotz Überholverbot', consequence: 'danger' }, 25000, 2, 1, 'A', ['276', '277'], ['§ 5 Abs. 2, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105620', { situation: 'trotz Überholverbot', consequence: 'accident' }, 30000, 2, 1, 'A', ['276', '277'], ['§ 5 Abs. 2, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105621', { situation: 'trotz Verbot, Einspurige zu überholen' }, 15000, 1, 0, 'A', ['277.1'], ['§ 5 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19.1 BKat', '§ 19 OWiG']],
        ['105622', { situation: 'trotz Verbot, Einspurige zu überholen', consequence: 'danger' }, 25000, 2, 1, 'A', ['277.1'], ['§ 5 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105623', { situation: 'trotz Verbot, Einspurige zu überholen', consequence: 'accident' }, 30000, 2, 1, 'A', ['277.1'], ['§ 5 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105630', { situation: 'über durchgezogene Linie' }, 15000, 1, 0, 'A', ['295', '296'], ['§ 5 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19.1 BKat', '§ 19 OWiG']],
        ['105631', { situation: 'über durchgezogene Linie', consequence: 'danger' }, 25000, 2, 1, 'A', ['295', '296'], ['§ 5 Abs. 2, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105632', { situation: 'über durchgezogene Linie', consequence: 'accident' }, 30000, 2, 1, 'A', ['295', '296'], ['§ 5 Abs. 2, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105642', { situation: 'entgegen Richtungspfeilen' }, 15000, 1, 0, 'A', ['297'], ['§ 5 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19.1 BKat', '§ 19 OWiG']],
        ['105643', { situation: 'entgegen Richtungspfeilen', consequence: 'danger' }, 25000, 2, 1, 'A', ['297'], ['§ 5 Abs. 2, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105644', { situation: 'entgegen Richtungspfeilen', consequence: 'accident' }, 30000, 2, 1, 'A', ['297'], ['§ 5 Abs. 2, § 1 Abs. 2, § 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105612', { situation: 'am Bahnübergang' }, 15000, 1, 0, 'A', ['201'], ['§ 5 Abs. 2, § 19 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '19.1 BKat', '§ 19 OWiG']],
        ['105613', { situation: 'am Bahnübergang', consequence: 'danger' }, 25000, 2, 1, 'A', ['201'], ['§ 5 Abs. 2, § 1 Abs. 2, § 19 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105614', { situation: 'am Bahnübergang', consequence: 'accident' }, 30000, 2, 1, 'A', ['201'], ['§ 5 Abs. 2, § 1 Abs. 2, § 19 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '19.1.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit zu geringem Tempounterschied überholt',
      frequency: 'occasional',
      synonyms: ['Elefantenrennen', 'Lkw überholt Lkw zu langsam', 'Differenzgeschwindigkeit', 'Überholvorgang dauert zu lange', 'Lkw überholt ewig'],
      rows: [
        ['105604', {}, 8000, 1, 0, 'A', [], ['§ 5 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '18 BKat']],
        ['105605', { consequence: 'accident' }, 12000, 1, 0, 'A', [], ['§ 5 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '18 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Beim Überholtwerden beschleunigt',
      frequency: 'occasional',
      synonyms: ['Gas gegeben beim Überholtwerden', 'schneller geworden', 'nicht überholen lassen', 'Überholen verhindert'],
      rows: [
        ['105142', {}, 3000, 0, 0, null, [], ['§ 5 Abs. 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '26 BKat']],
      ],
    },
    {
      title: 'Als langsames Fahrzeug die Kolonne nicht überholen lassen',
      frequency: 'rare',
      synonyms: ['Traktor lässt Schlange nicht vorbei'],
      rows: [
        ['105148', {}, 1000, 0, 0, null, [], ['§ 5 Abs. 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '27 BKat']],
      ],
    },
    {
      title: 'Eingeordneten Linksabbieger links überholt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['105154', {}, 2500, 0, 0, null, [], ['§ 5 Abs. 7, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '28 BKat']],
        ['105155', { consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 5 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '28.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Zum Überholen ausgeschert, ohne auf Nachfolgende zu achten',
      frequency: 'occasional',
      synonyms: ['rausgezogen', 'ausscheren ohne Schulterblick'],
      rows: [
        ['105672', { consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 5 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '22 BKat']],
        ['105673', { consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 5 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '22 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Nach dem Überholen zu knapp eingeschert',
      frequency: 'occasional',
      synonyms: ['geschnitten', 'schneiden', 'Wiedereinordnen'],
      rows: [
        ['105124', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 5 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '25 BKat']],
        ['105125', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 5 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '25 BKat', '§ 19 OWiG']],
        ['105126', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 5 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '25 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Nach dem Überholen nicht wieder rechts eingeordnet',
      frequency: 'rare',
      synonyms: ['links geblieben'],
      rows: [
        ['105118', {}, 1000, 0, 0, null, [], ['§ 5 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '24 BKat']],
        ['105119', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 5 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '25 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Ohne Blinker zum Überholen ausgeschert',
      frequency: 'occasional',
      synonyms: ['überholen ohne zu blinken'],
      rows: [
        ['105130', {}, 1000, 0, 0, null, [], ['§ 5 Abs. 4a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
        ['105131', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 5 Abs. 4a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat', '§ 19 OWiG']],
        ['105132', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 5 Abs. 4a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Ohne Blinker nach dem Überholen eingeschert',
      frequency: 'rare',
      synonyms: ['Wiedereinordnen ohne zu blinken'],
      rows: [
        ['105136', {}, 1000, 0, 0, null, [], ['§ 5 Abs. 4a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
        ['105137', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 5 Abs. 4a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Überholen mit Fernlicht angekündigt und Gegenverkehr geblendet',
      frequency: 'rare',
      synonyms: ['Lichthupe vor dem Überholen'],
      rows: [
        ['105000', {}, 2000, 0, 0, null, [], ['§ 5 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Schienenfahrzeug unzulässig links überholt',
      frequency: 'rare',
      synonyms: ['Straßenbahn links überholt'],
      rows: [
        ['105006', {}, 3500, 0, 0, null, [], ['§ 5 Abs. 7, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Mit Kfz über 7,5 t bei Sicht unter 50 m überholt',
      frequency: 'rare',
      synonyms: ['Lkw überholt bei Nebel', 'Lkw überholt bei Schneefall oder Regen'],
      rows: [
        ['105660', {}, 12000, 1, 0, 'A', [], ['§ 5 Abs. 3a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '21 BKat']],
        ['105661', { consequence: 'danger' }, 20000, 2, 1, 'A', [], ['§ 5 Abs. 3a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '21.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105662', { consequence: 'accident' }, 24000, 2, 1, 'A', [], ['§ 5 Abs. 3a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG, 21.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105666', { vehicle: 'hazmatOrCoach' }, 18000, 1, 0, 'A', [], ['§ 5 Abs. 3a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '21 BKat', '§ 3 Abs. 4 BKatV']],
        ['105667', { vehicle: 'hazmatOrCoach', consequence: 'danger' }, 30000, 2, 1, 'A', [], ['§ 5 Abs. 3a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG, 21.1 BKat', '§ 3 Abs. 4, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['105668', { vehicle: 'hazmatOrCoach', consequence: 'accident' }, 36000, 2, 1, 'A', [], ['§ 5 Abs. 3a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '21.2 BKat', '§ 3 Abs. 4, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf dem mittleren von drei oder fünf Fahrstreifen beider Richtungen überholt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['107124', {}, 3000, 0, 0, null, ['340'], ['§ 7 Abs. 3a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31a BKat']],
        ['107600', { consequence: 'danger' }, 4000, 0, 0, null, ['340'], ['§ 7 Abs. 3a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31a.1 BKat', '§ 19 OWiG']],
        ['107601', { consequence: 'accident' }, 5000, 0, 0, null, ['340'], ['§ 7 Abs. 3a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31a.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf markiertem Fahrstreifen des Gegenverkehrs überholt',
      frequency: 'rare',
      synonyms: ['Gegenspur', 'Leitlinie'],
      rows: [
        ['107130', { situation: 'bei vier Fahrstreifen' }, 3000, 0, 0, null, ['340'], ['§ 7 Abs. 3b, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31a BKat']],
        ['107606', { situation: 'bei vier Fahrstreifen', consequence: 'danger' }, 4000, 0, 0, null, ['340'], ['§ 7 Abs. 3b, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31a.1 BKat', '§ 19 OWiG']],
        ['107607', { situation: 'bei vier Fahrstreifen', consequence: 'accident' }, 5000, 0, 0, null, ['340'], ['§ 7 Abs. 3b, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31a.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['107136', { situation: 'bei sechs Fahrstreifen' }, 3000, 0, 0, null, ['340'], ['§ 7 Abs. 3b, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31a BKat']],
        ['107612', { situation: 'bei sechs Fahrstreifen', consequence: 'danger' }, 4000, 0, 0, null, ['340'], ['§ 7 Abs. 3b, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31a.1 BKat', '§ 19 OWiG']],
        ['107613', { situation: 'bei sechs Fahrstreifen', consequence: 'accident' }, 5000, 0, 0, null, ['340'], ['§ 7 Abs. 3b, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31a.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'An Engstelle oder Hindernis den Gegenverkehr nicht durchgelassen',
      frequency: 'occasional',
      synonyms: ['an parkenden Autos vorbei trotz Gegenverkehr', 'Hindernis auf eigener Seite nicht gewartet', 'Fahrbahnverengung'],
      rows: [
        ['106100', {}, 2000, 0, 0, null, [], ['§ 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '30 BKat']],
        ['106101', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 6, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '30.1 BKat', '§ 19 OWiG']],
        ['106102', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 6, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '30.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Ohne Blinker an Hindernis oder Engstelle vorbeigefahren',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['106106', { situation: 'beim Ausscheren' }, 1000, 0, 0, null, [], ['§ 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
        ['106112', { situation: 'beim Wiedereinordnen' }, 1000, 0, 0, null, [], ['§ 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
      ],
    },
  ];
}
