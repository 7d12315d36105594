import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createLanesGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Rechtsfahrgebot auf Autobahn oder Kraftfahrstraße missachtet',
      frequency: 'common',
      synonyms: ['Mittelspurschleicher', 'Linksfahrer', 'dauerhaft linke Spur', 'mittlere Spur blockiert', 'Mittelspur', 'Linksspurblockierer', 'Dauerlinksfahrer', 'Überholspur blockiert', 'schleicht auf der linken Spur', 'bleibt auf der mittleren Spur', 'rechte Spur frei', 'Linksschleicher', 'nur links gefahren'],
      rows: [
        ['102672', { consequence: 'obstruction' }, 8000, 1, 0, 'A', ['330.1', '331.1'], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.2 BKat', '§ 19 OWiG']],
        ['102673', { consequence: 'accident' }, 10000, 1, 0, 'A', ['330.1', '331.1'], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Nicht so weit rechts wie möglich gefahren',
      frequency: 'occasional',
      synonyms: ['Rechtsfahrgebot', 'mittig gefahren'],
      rows: [
        ['102006', {}, 500, 0, 0, null, [], ['§ 2 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Nicht auf der rechten Fahrbahnseite gefahren',
      frequency: 'occasional',
      synonyms: ['Rechtsfahrgebot', 'falsche Straßenseite', 'links gefahren'],
      rows: [
        ['102130', {}, 1500, 0, 0, null, [], ['§ 2 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '3.1 BKat']],
        ['102131', { consequence: 'obstruction' }, 2500, 0, 0, null, [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '3.1.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Rechten Fahrstreifen nicht benutzt',
      frequency: 'rare',
      synonyms: ['Rechtsfahrgebot', 'linke Spur'],
      rows: [
        ['102136', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '3.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Bei getrennten Fahrbahnen die linke benutzt',
      frequency: 'rare',
      synonyms: ['falsche Richtungsfahrbahn', 'links am Mittelstreifen vorbei'],
      rows: [
        ['102124', {}, 2500, 0, 0, null, [], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '3.3 BKat']],
        ['102125', { consequence: 'danger' }, 3500, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '3.3.1 BKat', '§ 19 OWiG']],
        ['102603', { consequence: 'accident' }, 4000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '3.3.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Rechtsfahrgebot missachtet',
      frequency: 'occasional',
      synonyms: ['Kurve geschnitten', 'zu weit links'],
      rows: [
        ['102624', { situation: 'bei Gegenverkehr', consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 19 OWiG']],
        ['102625', { situation: 'bei Gegenverkehr', consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102630', { situation: 'beim Überholtwerden', consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 19 OWiG']],
        ['102631', { situation: 'beim Überholtwerden', consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102636', { situation: 'an einer Kuppe', consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 19 OWiG']],
        ['102637', { situation: 'an einer Kuppe', consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102642', { situation: 'an unübersichtlicher Stelle', consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 19 OWiG']],
        ['102643', { situation: 'an unübersichtlicher Stelle', consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102648', { situation: 'in einer Kurve', consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 19 OWiG']],
        ['102649', { situation: 'in einer Kurve', consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102654', { situation: 'in engem Bogen links abgebogen', consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 19 OWiG']],
        ['102655', { situation: 'in engem Bogen links abgebogen', consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102660', { situation: 'in weitem Bogen rechts abgebogen', consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 19 OWiG']],
        ['102661', { situation: 'in weitem Bogen rechts abgebogen', consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf die linke Fahrbahnseite geraten',
      frequency: 'occasional',
      synonyms: ['in den Gegenverkehr geraten', 'auf die Gegenfahrbahn gekommen', 'Frontalzusammenstoß'],
      rows: [
        ['102666', { consequence: 'danger' }, 8000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 19 OWiG']],
        ['102667', { situation: 'Zusammenstoß mit Gegenverkehr', consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102668', { situation: 'Zusammenstoß mit stehendem Fahrzeug', consequence: 'accident' }, 10000, 1, 0, 'A', [], ['§ 2 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '4.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unerlaubt auf dem Gehweg gefahren',
      frequency: 'common',
      synonyms: ['Radfahrer auf dem Gehweg', 'mit dem Auto über den Gehweg', 'Gehwegradler', 'Gehweg befahren'],
      rows: [
        ['102100', {}, 5500, 0, 0, null, [], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2 BKat']],
        ['102712', { consequence: 'obstruction' }, 7000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.1 BKat', '§ 19 OWiG']],
        ['102713', { consequence: 'danger' }, 8000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.2 BKat', '§ 19 OWiG']],
        ['102714', { consequence: 'accident' }, 10000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unerlaubt auf dem Seitenstreifen gefahren',
      frequency: 'rare',
      synonyms: ['Bankett befahren'],
      rows: [
        ['102106', {}, 5500, 0, 0, null, [], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2 BKat']],
        ['102718', { consequence: 'obstruction' }, 7000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.1 BKat', '§ 19 OWiG']],
        ['102719', { consequence: 'danger' }, 8000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.2 BKat', '§ 19 OWiG']],
        ['102720', { consequence: 'accident' }, 10000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Über eine Verkehrsinsel gefahren',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['102112', {}, 5500, 0, 0, null, [], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2 BKat']],
        ['102724', { consequence: 'obstruction' }, 7000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.1 BKat', '§ 19 OWiG']],
        ['102725', { consequence: 'danger' }, 8000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.2 BKat', '§ 19 OWiG']],
        ['102726', { consequence: 'accident' }, 10000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Über einen Grünstreifen gefahren',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['102118', {}, 5500, 0, 0, null, [], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2 BKat']],
        ['102730', { consequence: 'obstruction' }, 7000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.1 BKat', '§ 19 OWiG']],
        ['102731', { consequence: 'danger' }, 8000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.2 BKat', '§ 19 OWiG']],
        ['102732', { consequence: 'accident' }, 10000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '2.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unerlaubt neben der Fahrbahn gefahren',
      frequency: 'rare',
      synonyms: ['Fahrbahn nicht benutzt', 'Fahrbahnbenutzungspflicht'],
      rows: [
        ['102000', {}, 1000, 0, 0, null, [], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['102001', { consequence: 'obstruction' }, 1500, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['102002', { consequence: 'danger' }, 2000, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['102003', { consequence: 'accident' }, 2500, 0, 0, null, [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Schienenbahn in Längsrichtung nicht durchfahren lassen',
      frequency: 'rare',
      synonyms: ['Straßenbahn behindert', 'Straßenbahn Vorrang'],
      rows: [
        ['102148', {}, 500, 0, 0, null, [], ['§ 2 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '5 BKat']],
      ],
    },
    {
      title: 'Fahrstreifen ohne Blinker gewechselt',
      frequency: 'common',
      synonyms: ['Spurwechsel ohne zu blinken', 'nicht geblinkt'],
      rows: [
        ['107106', {}, 1000, 0, 0, null, [], ['§ 7 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '29 BKat']],
      ],
    },
    {
      title: 'Unachtsam den Fahrstreifen gewechselt',
      frequency: 'common',
      synonyms: ['Spurwechsel', 'abgedrängt', 'toter Winkel', 'rübergezogen', 'beim Spurwechsel geschnitten', 'Spurwechsel ohne Schulterblick', 'Unfall beim Spurwechsel', 'seitlich kollidiert', 'Fahrzeug auf der Nebenspur übersehen'],
      rows: [
        ['107100', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 7 Abs. 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31 BKat']],
        ['107101', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 7 Abs. 5, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Einordnen im Reißverschluss verhindert',
      frequency: 'occasional',
      synonyms: ['Reißverschlussverfahren missachtet', 'nicht einfädeln lassen', 'nicht reingelassen'],
      rows: [
        ['101036', {}, 2000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Mit Lkw über 3,5 t außerorts den linken Fahrstreifen benutzt',
      frequency: 'rare',
      synonyms: ['Lkw auf der linken Spur', 'Lkw ganz links auf dreispuriger Autobahn'],
      rows: [
        ['107112', {}, 1500, 0, 0, null, [], ['§ 7 Abs. 3c, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31b BKat']],
        ['107113', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 7 Abs. 3c, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31b.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit Anhänger außerorts den linken Fahrstreifen benutzt',
      frequency: 'rare',
      synonyms: ['Gespann auf der linken Spur', 'Wohnwagen ganz links'],
      rows: [
        ['107118', {}, 1500, 0, 0, null, [], ['§ 7 Abs. 3c, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31b BKat']],
        ['107119', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 7 Abs. 3c, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '31b.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Durchgezogene Linie überfahren',
      frequency: 'common',
      synonyms: ['über die durchgezogene Linie'],
      rows: [
        ['141253', {}, 1000, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155 BKat']],
        ['141254', { consequence: 'accident' }, 3500, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.1 BKat', '§ 19 OWiG']],
        ['141259', { situation: 'beim Überholen' }, 3000, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.2 BKat']],
        ['141268', { situation: 'beim Linksabbiegen' }, 3000, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3 BKat']],
        ['141269', { situation: 'beim Linksabbiegen', consequence: 'danger' }, 3500, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3.1 BKat', '§ 19 OWiG']],
        ['141500', { situation: 'beim Linksabbiegen', consequence: 'accident' }, 4000, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['141277', { situation: 'beim Wenden' }, 3000, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3 BKat']],
        ['141278', { situation: 'beim Wenden', consequence: 'danger' }, 3500, 0, 0, null, ['295', '296'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Sperrfläche befahren',
      frequency: 'occasional',
      synonyms: ['über die Sperrfläche gefahren', 'schraffierte Fläche überfahren'],
      rows: [
        ['141256', {}, 1000, 0, 0, null, ['298'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155 BKat']],
        ['141257', { consequence: 'accident' }, 3500, 0, 0, null, ['298'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.1 BKat', '§ 19 OWiG']],
        ['141265', { situation: 'beim Überholen' }, 3000, 0, 0, null, ['298'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.2 BKat']],
        ['141274', { situation: 'beim Linksabbiegen' }, 3000, 0, 0, null, ['298'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3 BKat']],
        ['141275', { situation: 'beim Linksabbiegen', consequence: 'danger' }, 3500, 0, 0, null, ['298'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3.1 BKat', '§ 19 OWiG']],
        ['141506', { situation: 'beim Linksabbiegen', consequence: 'accident' }, 4000, 0, 0, null, ['298'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['141283', { situation: 'beim Wenden' }, 3000, 0, 0, null, ['298'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3 BKat']],
        ['141284', { situation: 'beim Wenden', consequence: 'danger' }, 3500, 0, 0, null, ['298'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3.1 BKat', '§ 19 OWiG']],
        ['141515', { situation: 'beim Wenden', consequence: 'accident' }, 4000, 0, 0, null, ['298'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Richtungspfeilen auf der Fahrbahn nicht gefolgt',
      frequency: 'occasional',
      synonyms: ['Pfeilmarkierung missachtet', 'geradeaus auf der Abbiegespur', 'von der Geradeausspur abgebogen', 'falsche Spur'],
      rows: [
        ['141251', {}, 1000, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155 BKat']],
        ['141252', { consequence: 'accident' }, 3500, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.1 BKat', '§ 19 OWiG']],
        ['141262', { situation: 'beim Überholen' }, 3000, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.2 BKat']],
        ['141271', { situation: 'beim Linksabbiegen' }, 3000, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3 BKat']],
        ['141272', { situation: 'beim Linksabbiegen', consequence: 'danger' }, 3500, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3.1 BKat', '§ 19 OWiG']],
        ['141503', { situation: 'beim Linksabbiegen', consequence: 'accident' }, 4000, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['141280', { situation: 'beim Wenden' }, 3000, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3 BKat']],
        ['141281', { situation: 'beim Wenden', consequence: 'danger' }, 3500, 0, 0, null, ['297'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '155.3.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Busspur unberechtigt befahren',
      frequency: 'common',
      synonyms: ['auf der Busspur gefahren', 'Busspur benutzt'],
      rows: [
        ['141202', {}, 1500, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '147 BKat']],
        ['141203', { consequence: 'obstruction' }, 3500, 0, 0, null, ['245'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '147.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unberechtigt auf Radweg, Reitweg oder Fahrradstraße gefahren',
      frequency: 'occasional',
      synonyms: ['mit dem Auto auf dem Radweg gefahren', 'Motorrad auf dem Radweg', 'Fahrradstraße befahren', 'Fahrradzone', 'Durchfahrt Fahrradstraße'],
      rows: [
        ['141154', {}, 1500, 0, 0, null, ['237', '238', '240', '241', '244.1', '244.3'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '140 BKat']],
        ['141155', { consequence: 'obstruction' }, 2000, 0, 0, null, ['237', '238', '240', '241', '244.1', '244.3'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2', '§ 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '140.1 BKat', '§ 19 OWiG']],
        ['141156', { consequence: 'danger' }, 2500, 0, 0, null, ['237', '238', '240', '241', '244.1', '244.3'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2', '§ 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '140.2 BKat', '§ 19 OWiG']],
        ['141157', { consequence: 'accident' }, 3000, 0, 0, null, ['237', '238', '240', '241', '244.1', '244.3'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2', '§ 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '140.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit dem Mofa innerorts auf dem Radweg gefahren',
      frequency: 'rare',
      synonyms: ['Roller auf dem Radweg'],
      rows: [
        ['102018', {}, 2000, 0, 0, null, [], ['§ 2 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['102019', { consequence: 'obstruction' }, 2500, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['102020', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['102021', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 2 Abs. 4, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
  ];
}
