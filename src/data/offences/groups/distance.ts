import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createDistanceGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Abstand zum Vordermann zu gering',
      frequency: 'common',
      synonyms: ['Sicherheitsabstand nicht eingehalten', 'zu dicht aufgefahren', 'drängeln', 'Drängler', 'Abstandsverstoß', 'Abstandsmessung', 'halber Tacho', 'Abstand auf der Autobahn', 'an der Stoßstange geklebt', 'Mindestabstand unterschritten', 'zu wenig Abstand', 'dicht auffahren', 'Vorausfahrender', 'klebt hinten drauf', 'bedrängt', 'Brückenabstandsmessung'],
      rows: [
        ['104100', { speed: 'upTo80' }, 2500, 0, 0, null, [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.1 BKat']],
        ['104101', { speed: 'upTo80', consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 4 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.2 BKat', '§ 19 OWiG']],
        ['104102', { speed: 'upTo80', consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 4 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.3 BKat', '§ 19 OWiG']],
        ['104112', { speed: 'over80' }, 3500, 0, 0, null, [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.4 BKat']],
        ['104600', { speed: '81To100', gap: 'under5' }, 7500, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.5.1 BKat']],
        ['104601', { speed: '81To100', gap: 'under4' }, 10000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.5.2 BKat']],
        ['104602', { speed: '81To100', gap: 'under3' }, 16000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.5.3 BKat']],
        ['104603', { speed: '81To100', gap: 'under2' }, 24000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.5.4 BKat']],
        ['104604', { speed: '81To100', gap: 'under1' }, 32000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.5.5 BKat']],
        ['104606', { speed: '101To130', gap: 'under5' }, 7500, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.6.1 BKat']],
        ['104607', { speed: '101To130', gap: 'under4' }, 10000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.6.2 BKat']],
        ['104608', { speed: '101To130', gap: 'under3' }, 16000, 2, 1, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.6.3 BKat', '§ 4 Abs. 1 BKatV']],
        ['104609', { speed: '101To130', gap: 'under2' }, 24000, 2, 2, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.6.4 BKat', '§ 4 Abs. 1 BKatV']],
        ['104610', { speed: '101To130', gap: 'under1' }, 32000, 2, 3, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.6.5 BKat', '§ 4 Abs. 1 BKatV']],
        ['104612', { speed: 'over130', gap: 'under5' }, 10000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.7.1 BKat']],
        ['104613', { speed: 'over130', gap: 'under4' }, 18000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.7.2 BKat']],
        ['104614', { speed: 'over130', gap: 'under3' }, 24000, 2, 1, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.7.3 BKat', '§ 4 Abs. 1 BKatV']],
        ['104615', { speed: 'over130', gap: 'under2' }, 32000, 2, 2, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.7.4 BKat', '§ 4 Abs. 1 BKatV']],
        ['104616', { speed: 'over130', gap: 'under1' }, 40000, 2, 3, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.7.5 BKat', '§ 4 Abs. 1 BKatV']],
        ['104618', { speed: '81To100', gap: 'under5', vehicle: 'hazmatOrCoach' }, 11250, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.5.1 BKat', '§ 3 Abs. 4 BKatV']],
        ['104619', { speed: '81To100', gap: 'under4', vehicle: 'hazmatOrCoach' }, 15000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.5.2 BKat', '§ 3 Abs. 4 BKatV']],
        ['104620', { speed: '81To100', gap: 'under3', vehicle: 'hazmatOrCoach' }, 24000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.5.3 BKat', '§ 3 Abs. 4 BKatV']],
        ['104621', { speed: '81To100', gap: 'under2', vehicle: 'hazmatOrCoach' }, 36000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.5.4 BKat', '§ 3 Abs. 4 BKatV']],
        ['104622', { speed: '81To100', gap: 'under1', vehicle: 'hazmatOrCoach' }, 48000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.5.5 BKat', '§ 3 Abs. 4 BKatV']],
        ['104624', { speed: '101To130', gap: 'under5', vehicle: 'hazmatOrCoach' }, 11250, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.6.1 BKat', '§ 3 Abs. 4 BKatV']],
        ['104625', { speed: '101To130', gap: 'under4', vehicle: 'hazmatOrCoach' }, 15000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.6.2 BKat', '§ 3 Abs. 4 BKatV']],
        ['104626', { speed: '101To130', gap: 'under3', vehicle: 'hazmatOrCoach' }, 24000, 2, 1, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.6.3 BKat', '§ 3 Abs. 4, § 4 Abs. 1 BKatV']],
        ['104627', { speed: '101To130', gap: 'under2', vehicle: 'hazmatOrCoach' }, 36000, 2, 2, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.6.4 BKat', '§ 3 Abs. 4, § 4 Abs. 1 BKatV']],
        ['104628', { speed: '101To130', gap: 'under1', vehicle: 'hazmatOrCoach' }, 48000, 2, 3, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.6.5 BKat', '§ 3 Abs. 4, § 4 Abs. 1 BKatV']],
        ['104630', { speed: 'over130', gap: 'under5', vehicle: 'hazmatOrCoach' }, 15000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.7.1 BKat', '§ 3 Abs. 4 BKatV']],
        ['104631', { speed: 'over130', gap: 'under4', vehicle: 'hazmatOrCoach' }, 27000, 1, 0, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.7.2 BKat', '§ 3 Abs. 4 BKatV']],
        ['104632', { speed: 'over130', gap: 'under3', vehicle: 'hazmatOrCoach' }, 36000, 2, 1, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.7.3 BKat', '§ 3 Abs. 4, § 4 Abs. 1 BKatV']],
        ['104633', { speed: 'over130', gap: 'under2', vehicle: 'hazmatOrCoach' }, 48000, 2, 2, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.7.4 BKat', '§ 3 Abs. 4, § 4 Abs. 1 BKatV']],
        ['104634', { speed: 'over130', gap: 'under1', vehicle: 'hazmatOrCoach' }, 60000, 2, 3, 'A', [], ['§ 4 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '12.7.5 BKat', '§ 3 Abs. 4, § 4 Abs. 1 BKatV']],
      ],
    },
    {
      title: 'Wegen zu geringen Abstands auf bremsendes Fahrzeug aufgefahren',
      frequency: 'common',
      synonyms: ['Auffahrunfall', 'hinten draufgefahren'],
      rows: [
        ['104106', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 4 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '12.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Lkw über 3,5 t oder Bus unter 50 m Abstand auf der Autobahn (über 50 km/h)',
      frequency: 'occasional',
      synonyms: ['Lkw Abstand', 'Lkw Mindestabstand', 'Lkw zu dicht aufgefahren', 'Windschatten fahren'],
      rows: [
        ['104636', {}, 8000, 1, 0, 'B', ['330.1'], ['§ 4 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '15 BKat']],
        ['104642', { vehicle: 'hazmatOrCoach' }, 12000, 1, 0, 'B', ['330.1'], ['§ 4 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '15 BKat', '§ 3 Abs. 4 BKatV']],
      ],
    },
    {
      title: 'Ohne zwingenden Grund stark gebremst',
      frequency: 'occasional',
      synonyms: ['grundlos gebremst', 'ausbremsen', 'ausgebremst', 'Vollbremsung ohne Grund', 'Bremstest', 'plötzlich abgebremst'],
      rows: [
        ['104118', { consequence: 'danger' }, 2000, 0, 0, null, [], ['§ 4 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '13.1 BKat', '§ 19 OWiG']],
        ['104119', { consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 4 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '13.2 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Außerorts keine Lücke zum Einscheren gelassen',
      frequency: 'rare',
      synonyms: ['Einscherabstand', 'Kolonne ohne Abstand'],
      rows: [
        ['104124', {}, 2500, 0, 0, null, [], ['§ 4 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '14 BKat']],
      ],
    },
    {
      title: 'Beschilderten Mindestabstand unterschritten',
      frequency: 'rare',
      synonyms: ['Abstandsschild', 'Mindestabstand auf Brücke oder im Tunnel'],
      rows: [
        ['141208', {}, 2500, 0, 0, null, ['273'], ['§ 41 Abs. 1 iVm Anlage 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '149 BKat']],
      ],
    },
  ];
}
