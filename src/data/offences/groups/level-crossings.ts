import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createLevelCrossingsGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Bahnübergang trotz geschlossener Schranke überquert',
      frequency: 'occasional',
      synonyms: ['Halbschranke umfahren', 'Schranke umkurvt', 'unter der Schranke durch', 'Schranke unten'],
      rows: [
        ['119630', { vehicle: 'motorVehicle' }, 70000, 2, 3, 'A', ['201'], ['§ 19 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '244 BKat', '§ 4 Abs. 1 BKatV']],
        ['119636', { vehicle: 'nonMotorised' }, 35000, 1, 0, 'A', ['201'], ['§ 19 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '245 BKat']],
      ],
    },
    {
      title: 'Am Bahnübergang nicht gewartet',
      frequency: 'occasional',
      synonyms: ['Wartepflicht am Bahnübergang', 'Rotlicht am Bahnübergang'],
      rows: [
        ['119624', { situation: 'bei Rot, Gelb oder Blinklicht' }, 24000, 2, 1, 'A', ['201'], ['§ 19 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '89b.2 BKat', '§ 4 Abs. 1 BKatV']],
        ['119625', { situation: 'bei Rot, Gelb oder Blinklicht', consequence: 'danger' }, 29000, 2, 1, 'A', ['201'], ['§ 19 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '89b.2 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['119626', { situation: 'bei Rot, Gelb oder Blinklicht', consequence: 'accident' }, 35000, 2, 1, 'A', ['201'], ['§ 19 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '89b.2 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['119618', { situation: 'Zug näherte sich' }, 8000, 1, 0, 'A', ['201'], ['§ 19 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '89b.1 BKat']],
        ['119619', { situation: 'Zug näherte sich', consequence: 'danger' }, 10000, 1, 0, 'A', ['201'], ['§ 19 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '89b.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['119620', { situation: 'Zug näherte sich', consequence: 'accident' }, 12000, 1, 0, 'A', ['201'], ['§ 19 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '89b.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['119627', { situation: 'bei sich senkender Schranke, Haltgebot oder Pfeifsignal' }, 24000, 2, 1, 'A', ['201'], ['§ 19 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '89b.2 BKat', '§ 4 Abs. 1 BKatV']],
        ['119628', { situation: 'bei sich senkender Schranke, Haltgebot oder Pfeifsignal', consequence: 'danger' }, 29000, 2, 1, 'A', ['201'], ['§ 19 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '89b.2 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['119629', { situation: 'bei sich senkender Schranke, Haltgebot oder Pfeifsignal', consequence: 'accident' }, 35000, 2, 1, 'A', ['201'], ['§ 19 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '89b.2 BKat', '§ 3 Abs. 3, § 4 Abs. 1 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Sonstige Wartepflicht vor dem Bahnübergang verletzt',
      frequency: 'rare',
      synonyms: ['bei Stau auf dem Bahnübergang'],
      rows: [
        ['119100', {}, 1000, 0, 0, null, ['201'], ['§ 19 Abs. 2, 3, 4, 5, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '90 BKat']],
      ],
    },
    {
      title: 'Zu schnell an den Bahnübergang herangefahren',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['119600', {}, 10000, 1, 0, 'A', ['201'], ['§ 19 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '8.1 BKat']],
      ],
    },
    {
      title: 'Vorrang eines Schienenfahrzeugs missachtet',
      frequency: 'rare',
      synonyms: ['Bahnübergang Zug Vorfahrt genommen'],
      rows: [
        ['119606', {}, 8000, 1, 0, 'A', [], ['§ 19 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '89 BKat']],
        ['119607', { consequence: 'danger' }, 10000, 1, 0, 'A', [], ['§ 19 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '89 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['119608', { consequence: 'accident' }, 12000, 1, 0, 'A', [], ['§ 19 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '89 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Vorrang des Schienenverkehrs am Andreaskreuz missachtet',
      frequency: 'rare',
      synonyms: ['unbeschrankter Bahnübergang'],
      rows: [
        ['141732', {}, 8000, 1, 0, 'A', ['201'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '136 BKat']],
        ['141733', { consequence: 'danger' }, 10000, 1, 0, 'A', ['201'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '136 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['141734', { consequence: 'accident' }, 12000, 1, 0, 'A', ['201'], ['§ 41 Abs. 1 iVm Anlage 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '136 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Am Bahnübergang ein Kfz überholt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['119612', {}, 7000, 1, 0, 'A', ['201'], ['§ 19 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '89a BKat']],
        ['119613', { consequence: 'danger' }, 8500, 1, 0, 'A', ['201'], ['§ 19 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '89a BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['119614', { consequence: 'accident' }, 10500, 1, 0, 'A', ['201'], ['§ 19 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '89a BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
      ],
    },
  ];
}
