import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createMotorwaysGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Seitenstreifen zum schnelleren Vorankommen benutzt',
      frequency: 'common',
      synonyms: ['auf dem Standstreifen am Stau vorbei', 'Standspur befahren', 'auf dem Standstreifen der Autobahn gefahren', 'über den Standstreifen zur Ausfahrt', 'auf dem Standstreifen überholt'],
      rows: [
        ['102600', {}, 7500, 1, 0, 'A', [], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '88 BKat']],
        ['102601', { consequence: 'danger' }, 9000, 1, 0, 'A', [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '88 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102602', { consequence: 'accident' }, 11000, 1, 0, 'A', [], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '88 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf Autobahn oder Kraftfahrstraße in Gegenrichtung gefahren',
      frequency: 'common',
      synonyms: ['Geisterfahrer', 'Falschfahrer', 'Geisterfahrt', 'Autobahn falsche Richtung'],
      rows: [
        ['102618', { situation: 'auf der Hauptfahrbahn' }, 20000, 2, 1, 'A', ['330.1', '331.1'], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '83.3 BKat', '§ 4 Abs. 1 BKatV']],
        ['102619', { situation: 'auf der Hauptfahrbahn', consequence: 'danger' }, 24000, 2, 1, 'A', ['330.1', '331.1'], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['102620', { situation: 'auf der Hauptfahrbahn', consequence: 'accident' }, 29000, 2, 1, 'A', ['330.1', '331.1'], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '83.3 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['102606', { situation: 'in Ein- oder Ausfahrt' }, 7500, 1, 0, 'A', ['330.1', '331.1'], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.1 BKat']],
        ['102607', { situation: 'in Ein- oder Ausfahrt', consequence: 'danger' }, 9000, 1, 0, 'A', ['330.1', '331.1'], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102608', { situation: 'in Ein- oder Ausfahrt', consequence: 'accident' }, 11000, 1, 0, 'A', ['330.1', '331.1'], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102612', { situation: 'auf Nebenfahrbahn oder Seitenstreifen' }, 13000, 1, 0, 'A', ['330.1', '331.1'], ['§ 2 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.2 BKat']],
        ['102613', { situation: 'auf Nebenfahrbahn oder Seitenstreifen', consequence: 'danger' }, 16000, 1, 0, 'A', ['330.1', '331.1'], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102614', { situation: 'auf Nebenfahrbahn oder Seitenstreifen', consequence: 'accident' }, 19500, 1, 0, 'A', ['330.1', '331.1'], ['§ 2 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf Autobahn oder Kraftfahrstraße gewendet',
      frequency: 'occasional',
      synonyms: ['im Stau gewendet'],
      rows: [
        ['118690', { situation: 'auf der Hauptfahrbahn' }, 20000, 2, 1, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '83.3 BKat', '§ 4 Abs. 1 BKatV']],
        ['118691', { situation: 'auf der Hauptfahrbahn', consequence: 'danger' }, 24000, 2, 1, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '83.3 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['118692', { situation: 'auf der Hauptfahrbahn', consequence: 'accident' }, 29000, 2, 1, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '83.3 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['118666', { situation: 'in Ein- oder Ausfahrt' }, 7500, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.1 BKat']],
        ['118667', { situation: 'in Ein- oder Ausfahrt', consequence: 'danger' }, 9000, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['118668', { situation: 'in Ein- oder Ausfahrt', consequence: 'accident' }, 11000, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['118678', { situation: 'auf Nebenfahrbahn oder Seitenstreifen' }, 13000, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.2 BKat']],
        ['118679', { situation: 'auf Nebenfahrbahn oder Seitenstreifen', consequence: 'danger' }, 16000, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['118680', { situation: 'auf Nebenfahrbahn oder Seitenstreifen', consequence: 'accident' }, 19500, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf Autobahn oder Kraftfahrstraße rückwärtsgefahren',
      frequency: 'occasional',
      synonyms: ['Ausfahrt verpasst und zurückgesetzt'],
      rows: [
        ['118696', { situation: 'auf der Hauptfahrbahn' }, 20000, 2, 1, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '83.3 BKat', '§ 4 Abs. 1 BKatV']],
        ['118697', { situation: 'auf der Hauptfahrbahn', consequence: 'danger' }, 24000, 2, 1, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '83.3 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['118698', { situation: 'auf der Hauptfahrbahn', consequence: 'accident' }, 29000, 2, 1, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '83.3 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['118672', { situation: 'in Ein- oder Ausfahrt' }, 7500, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.1 BKat']],
        ['118673', { situation: 'in Ein- oder Ausfahrt', consequence: 'danger' }, 9000, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['118674', { situation: 'in Ein- oder Ausfahrt', consequence: 'accident' }, 11000, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['118684', { situation: 'auf Nebenfahrbahn oder Seitenstreifen' }, 13000, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.2 BKat']],
        ['118685', { situation: 'auf Nebenfahrbahn oder Seitenstreifen', consequence: 'danger' }, 16000, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['118686', { situation: 'auf Nebenfahrbahn oder Seitenstreifen', consequence: 'accident' }, 19500, 1, 0, 'A', ['330.1', '331.1'], ['§ 18 Abs. 7, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '83.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf Autobahn oder Kraftfahrstraße gehalten',
      frequency: 'occasional',
      synonyms: ['auf dem Standstreifen gehalten', 'Pinkelpause auf dem Standstreifen', 'Tank leer auf der Autobahn', 'ohne Sprit liegen geblieben', 'kein Benzin oder Diesel'],
      rows: [
        ['118178', {}, 3000, 0, 0, null, ['330.1', '331.1'], ['§ 18 Abs. 8, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '84 BKat']],
        ['118012', { consequence: 'obstruction' }, 3500, 0, 0, null, ['330.1', '331.1'], ['§ 18 Abs. 8, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf Autobahn oder Kraftfahrstraße geparkt',
      frequency: 'occasional',
      synonyms: ['auf dem Standstreifen geparkt', 'Lkw parkt in der Zufahrt zum Rastplatz'],
      rows: [
        ['118704', {}, 7000, 1, 0, 'B', ['330.1', '331.1'], ['§ 18 Abs. 8, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '85 BKat']],
        ['118705', { consequence: 'danger' }, 8500, 1, 0, 'B', ['330.1', '331.1'], ['§ 18 Abs. 8, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '85 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['118706', { consequence: 'accident' }, 10500, 1, 0, 'B', ['330.1', '331.1'], ['§ 18 Abs. 8, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '85 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Beim Auffahren auf Autobahn oder Kraftfahrstraße die Vorfahrt missachtet',
      frequency: 'occasional',
      synonyms: ['vom Beschleunigungsstreifen reingezogen', 'einfädeln'],
      rows: [
        ['118624', {}, 7500, 1, 0, 'A', [], ['§ 18 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '82 BKat']],
        ['118625', { consequence: 'danger' }, 9000, 1, 0, 'A', [], ['§ 18 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '82 BKat', '§ 3 Abs. 3 BKatV']],
        ['118626', { consequence: 'accident' }, 11000, 1, 0, 'A', [], ['§ 18 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '82 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Außerhalb einer Anschlussstelle auf die Autobahn gefahren',
      frequency: 'rare',
      synonyms: ['Betriebszufahrt', 'Behelfsauffahrt'],
      rows: [
        ['118142', {}, 2500, 0, 0, null, ['330.1'], ['§ 18 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '80 BKat']],
        ['118612', { consequence: 'danger' }, 7500, 1, 0, 'A', ['330.1'], ['§ 18 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '80.1 BKat', '§ 19 OWiG']],
        ['118613', { consequence: 'accident' }, 9000, 1, 0, 'A', ['330.1'], ['§ 18 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '80.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Außerhalb von Kreuzung oder Einmündung auf die Kraftfahrstraße gefahren',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['118148', {}, 2500, 0, 0, null, ['331.1'], ['§ 18 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '80 BKat']],
        ['118618', { consequence: 'danger' }, 7500, 1, 0, 'A', ['331.1'], ['§ 18 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '80.1 BKat', '§ 19 OWiG']],
        ['118619', { consequence: 'accident' }, 9000, 1, 0, 'A', ['331.1'], ['§ 18 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '80.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Autobahn an unerlaubter Stelle verlassen',
      frequency: 'rare',
      synonyms: ['Betriebsausfahrt', 'Behelfsausfahrt', 'Notausfahrt'],
      rows: [
        ['118196', {}, 2500, 0, 0, null, ['332', '333', '330.1'], ['§ 18 Abs. 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '87 BKat']],
      ],
    },
    {
      title: 'Kraftfahrstraße an unerlaubter Stelle verlassen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['118202', {}, 2500, 0, 0, null, ['331.1'], ['§ 18 Abs. 10, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '87 BKat']],
      ],
    },
    {
      title: 'Autobahn zu Fuß betreten',
      frequency: 'occasional',
      synonyms: ['Fußgänger auf der Autobahn', 'im Stau ausgestiegen', 'Person läuft auf der Autobahn'],
      rows: [
        ['118184', {}, 1000, 0, 0, null, ['330.1'], ['§ 18 Abs. 9, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '86 BKat']],
      ],
    },
    {
      title: 'Kraftfahrstraße zu Fuß an unerlaubter Stelle betreten',
      frequency: 'rare',
      synonyms: ['Fußgänger'],
      rows: [
        ['118190', {}, 1000, 0, 0, null, ['331.1'], ['§ 18 Abs. 9, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '86 BKat']],
      ],
    },
    {
      title: 'Autobahn oder Kraftfahrstraße mit Fahrzeug ohne Motor benutzt',
      frequency: 'occasional',
      synonyms: ['Radfahrer auf der Autobahn'],
      rows: [
        ['118100', {}, 1000, 0, 0, null, ['330.1', '331.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '78 BKat', '§ 2 Abs. 4 BKatV']],
      ],
    },
    {
      title: 'Autobahn mit Fahrzeug bis 60 km/h Bauartgeschwindigkeit benutzt',
      frequency: 'occasional',
      synonyms: ['Mofa auf der Autobahn', 'Roller auf der Autobahn', 'Traktor auf der Autobahn', 'E-Scooter auf der Autobahn', 'zu langsames Fahrzeug'],
      rows: [
        ['118106', {}, 2000, 0, 0, null, ['330.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '78 BKat']],
      ],
    },
    {
      title: 'Kraftfahrstraße mit Fahrzeug bis 60 km/h Bauartgeschwindigkeit benutzt',
      frequency: 'rare',
      synonyms: ['Mofa', 'Roller oder Traktor auf der Kraftfahrstraße'],
      rows: [
        ['118124', {}, 2000, 0, 0, null, ['331.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '78 BKat']],
      ],
    },
    {
      title: 'Mit Ladung höher als 4 m auf der Autobahn',
      frequency: 'rare',
      synonyms: ['zu hoch'],
      rows: [
        ['118112', { situation: 'bis 4,20 m' }, 2000, 0, 0, null, ['330.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '78 BKat']],
        ['118600', { situation: 'über 4,20 m' }, 7000, 1, 0, 'B', ['330.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '79 BKat']],
      ],
    },
    {
      title: 'Mit Ladung höher als 4 m auf der Kraftfahrstraße',
      frequency: 'rare',
      synonyms: ['zu hoch'],
      rows: [
        ['118130', { situation: 'bis 4,20 m' }, 2000, 0, 0, null, ['331.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '78 BKat']],
        ['118606', { situation: 'über 4,20 m' }, 7000, 1, 0, 'B', ['331.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '79 BKat']],
      ],
    },
    {
      title: 'Mit Ladung zu breit auf der Autobahn',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['118118', {}, 2000, 0, 0, null, ['330.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '78 BKat']],
      ],
    },
    {
      title: 'Mit Ladung zu breit auf der Kraftfahrstraße',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['118136', {}, 2000, 0, 0, null, ['331.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '78 BKat']],
      ],
    },
    {
      title: 'Höhenkontrolle am Tunnel ausgelöst und Sperrung verursacht',
      frequency: 'rare',
      synonyms: ['Lkw zu hoch für den Tunnel'],
      rows: [
        ['118500', { situation: 'mit Ladung über 4 m' }, 24000, 0, 0, null, ['330.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['118506', { situation: 'Fahrzeug selbst über 4 m' }, 24000, 0, 0, null, ['330.1'], ['§ 18 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['118512', { situation: 'durch lose Ladung oder Plane' }, 16000, 0, 0, null, [], ['§ 18 Abs. 1, § 22 Abs. 1, 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit Lkw über 7,5 t oder Zugmaschine bei Glätte oder Sicht bis 50 m ganz links gefahren',
      frequency: 'rare',
      synonyms: ['linke Spur bei Schnee'],
      rows: [
        ['118712', {}, 8000, 1, 0, 'B', [], ['§ 18 Abs. 11, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '87a BKat']],
      ],
    },
    {
      title: 'Auf dem Ausfädelungsstreifen schneller als der durchgehende Verkehr',
      frequency: 'rare',
      synonyms: ['auf dem Verzögerungsstreifen rechts überholt'],
      rows: [
        ['107012', {}, 2500, 0, 0, null, [], ['§ 7a Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['107013', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 7a Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Auf dem Ausfädelungsstreifen unvorsichtig am Stau vorbeigefahren',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['107018', {}, 2500, 0, 0, null, [], ['§ 7a Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['107019', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 7a Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
  ];
}
