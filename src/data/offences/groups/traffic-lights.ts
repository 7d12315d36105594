import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createTrafficLightsGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Bei Rot über die Ampel gefahren',
      frequency: 'common',
      synonyms: ['Rotlichtverstoß', 'rote Ampel überfahren', 'Rotlicht missachtet', 'Rotfahrt', 'Rotlichtsünder', 'Ampelblitzer', 'einfacher Rotlichtverstoß', 'Rotphase', 'bei Rot gefahren', 'bei Rot durchgefahren', 'bei Rot geblitzt', 'bei Rot abgebogen', 'bei Rot in die Kreuzung', 'Baustellenampel bei Rot', 'Ampel missachtet'],
      rows: [
        ['137600', { redPhase: 'upTo1' }, 9000, 1, 0, 'A', [], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '132 BKat']],
        ['137601', { redPhase: 'upTo1', consequence: 'danger' }, 20000, 2, 1, 'A', [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '132.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['137602', { redPhase: 'upTo1', consequence: 'accident' }, 24000, 2, 1, 'A', [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '132.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['137618', { redPhase: 'over1' }, 20000, 2, 1, 'A', [], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '132.3 BKat', '§ 4 Abs. 1 BKatV']],
        ['137619', { redPhase: 'over1', consequence: 'danger' }, 32000, 2, 1, 'A', [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '132.3.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['137620', { redPhase: 'over1', consequence: 'accident' }, 36000, 2, 1, 'A', [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '132.3.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['137612', { redPhase: 'upTo1', vehicle: 'bicycleOrScooter' }, 6000, 1, 0, 'A', [], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '132a BKat']],
        ['137613', { redPhase: 'upTo1', vehicle: 'bicycleOrScooter', consequence: 'danger' }, 10000, 1, 0, 'A', [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '132a.1 BKat', '§ 19 OWiG']],
        ['137614', { redPhase: 'upTo1', vehicle: 'bicycleOrScooter', consequence: 'accident' }, 12000, 1, 0, 'A', [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '132a.2 BKat', '§ 19 OWiG']],
        ['137624', { redPhase: 'over1', vehicle: 'bicycleOrScooter' }, 10000, 1, 0, 'A', [], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '132a.3 BKat']],
        ['137625', { redPhase: 'over1', vehicle: 'bicycleOrScooter', consequence: 'danger' }, 16000, 1, 0, 'A', [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '132a.3.1 BKat', '§ 19 OWiG']],
        ['137626', { redPhase: 'over1', vehicle: 'bicycleOrScooter', consequence: 'accident' }, 18000, 1, 0, 'A', [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '132a.3.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Zu Fuß bei Rot über die Ampel gegangen',
      frequency: 'occasional',
      synonyms: ['Fußgänger bei Rot', 'rote Fußgängerampel', 'Rotgänger', 'bei Rot über die Straße gelaufen'],
      rows: [
        ['137100', {}, 500, 0, 0, null, [], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '130 BKat']],
        ['137101', { consequence: 'accident' }, 1000, 0, 0, null, [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '130.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Bei Gelb gefahren, obwohl gefahrloses Anhalten möglich war',
      frequency: 'occasional',
      synonyms: ['gelbe Ampel', 'Gelblichtverstoß', 'Dunkelgelb'],
      rows: [
        ['137006', {}, 1000, 0, 0, null, [], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Bei Rot-Gelb losgefahren',
      frequency: 'rare',
      synonyms: ['Frühstart an der Ampel', 'zu früh losgefahren'],
      rows: [
        ['137000', {}, 1500, 0, 0, null, [], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Bei Rot nicht an der Haltlinie angehalten',
      frequency: 'rare',
      synonyms: ['Haltlinie an der Ampel überfahren', 'Haltlinienverstoß'],
      rows: [
        ['141730', { consequence: 'danger' }, 7000, 1, 0, 'A', ['294'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '150 BKat', '§ 19 OWiG']],
        ['141731', { consequence: 'accident' }, 8500, 1, 0, 'A', ['294'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '150 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Am Grünpfeil nicht vorher angehalten',
      frequency: 'common',
      synonyms: ['Grünpfeil ohne Stopp', 'Grünpfeil bei Rot rechts abgebogen'],
      rows: [
        ['137630', {}, 7000, 1, 0, 'A', ['720'], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '133.1 BKat']],
      ],
    },
    {
      title: 'Am Grünpfeil nicht vom rechten Fahrstreifen abgebogen',
      frequency: 'rare',
      synonyms: ['Grünpfeil falsche Spur'],
      rows: [
        ['137106', {}, 1500, 0, 0, null, ['720'], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '131.1 BKat']],
      ],
    },
    {
      title: 'Am Grünpfeil freigegebenen Fahrzeugverkehr missachtet',
      frequency: 'rare',
      synonyms: ['Grünpfeil Querverkehr'],
      rows: [
        ['137112', { consequence: 'obstruction' }, 3500, 0, 0, null, ['720'], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '131.2 BKat']],
        ['137631', { consequence: 'danger' }, 10000, 1, 0, 'A', ['720'], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '133.2 BKat']],
        ['137632', { consequence: 'accident' }, 12000, 1, 0, 'A', ['720'], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '133.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Am Grünpfeil Fußgänger oder Radfahrer auf der Furt missachtet',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['137636', { consequence: 'obstruction' }, 10000, 1, 0, 'A', ['720'], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '133.3.1 BKat']],
        ['137637', { consequence: 'danger' }, 15000, 1, 0, 'A', ['720'], ['§ 37 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '133.3.2 BKat']],
        ['137638', { consequence: 'accident' }, 18000, 1, 0, 'A', ['720'], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '133.3.2 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Gesperrten Fahrstreifen unter rotem Kreuz befahren',
      frequency: 'occasional',
      synonyms: ['rotes X', 'Dauerlichtzeichen', 'rote gekreuzte Schrägbalken', 'gesperrte Spur auf der Autobahn', 'Schilderbrücke'],
      rows: [
        ['137648', {}, 9000, 1, 0, 'A', [], ['§ 37 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '132 BKat']],
        ['137649', { consequence: 'danger' }, 20000, 2, 1, 'A', [], ['§ 37 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '132.1 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['137650', { consequence: 'accident' }, 24000, 2, 1, 'A', [], ['§ 37 Abs. 3, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '132.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['137642', { vehicle: 'bicycleOrScooter' }, 6000, 1, 0, 'A', [], ['§ 37 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '132a BKat']],
      ],
    },
    {
      title: 'Haltsignal für Straßenbahn, Bus oder Taxi missachtet',
      frequency: 'rare',
      synonyms: ['weißer Lichtbalken', 'Balkensignal', 'Sondersignal ÖPNV', 'Busampel'],
      rows: [
        ['137500', { redPhase: 'upTo1', consequence: 'accident' }, 24000, 0, 1, null, [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '§ 19 OWiG']],
        ['137506', { redPhase: 'over1', consequence: 'accident' }, 36000, 0, 1, null, [], ['§ 37 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '§ 19 OWiG']],
      ],
    },
  ];
}
