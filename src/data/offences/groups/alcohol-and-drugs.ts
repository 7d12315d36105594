import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createAlcoholAndDrugsGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Kfz mit 0,5 Promille oder mehr geführt',
      frequency: 'common',
      synonyms: ['Alkohol am Steuer', 'betrunken gefahren', 'Blutalkohol', 'BAK', 'Blutprobe', 'Promillegrenze', 'betrunken auf dem E-Scooter', 'Restalkohol', 'Alkohol', 'Alkoholverstoß'],
      rows: [
        ['424606', {}, 50000, 2, 1, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241 BKat', '§ 4 Abs. 3 BKatV']],
        ['424607', { priorEntries: 'one' }, 100000, 2, 3, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241.1 BKat', '§ 4 Abs. 3 BKatV']],
        ['424608', { priorEntries: 'several' }, 150000, 2, 3, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241.2 BKat', '§ 4 Abs. 3 BKatV']],
      ],
    },
    {
      title: 'Kfz mit 0,25 mg/l Atemalkohol oder mehr geführt',
      frequency: 'common',
      synonyms: ['Alkohol am Steuer', 'betrunken gefahren', 'AAK', 'gepustet', 'Alkomat', 'Atemalkoholtest', 'Evidential', 'Alkoholtest', 'betrunken auf dem E-Scooter'],
      rows: [
        ['424600', {}, 50000, 2, 1, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241 BKat', '§ 4 Abs. 3 BKatV']],
        ['424601', { priorEntries: 'one' }, 100000, 2, 3, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241.1 BKat', '§ 4 Abs. 3 BKatV']],
        ['424602', { priorEntries: 'several' }, 150000, 2, 3, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241.2 BKat', '§ 4 Abs. 3 BKatV']],
      ],
    },
    {
      title: 'Kfz mit einer Alkoholmenge geführt, die zu 0,5 Promille oder mehr führte',
      frequency: 'rare',
      synonyms: ['Anflutung', 'Sturztrunk', 'Blutalkohol'],
      rows: [
        ['424618', {}, 50000, 2, 1, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241 BKat', '§ 4 Abs. 3 BKatV']],
        ['424619', { priorEntries: 'one' }, 100000, 2, 3, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241.1 BKat', '§ 4 Abs. 3 BKatV']],
        ['424620', { priorEntries: 'several' }, 150000, 2, 3, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241.2 BKat', '§ 4 Abs. 3 BKatV']],
      ],
    },
    {
      title: 'Kfz mit einer Alkoholmenge geführt, die zu 0,25 mg/l Atemalkohol oder mehr führte',
      frequency: 'rare',
      synonyms: ['Anflutung', 'Sturztrunk'],
      rows: [
        ['424612', {}, 50000, 2, 1, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241 BKat', '§ 4 Abs. 3 BKatV']],
        ['424613', { priorEntries: 'one' }, 100000, 2, 3, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241.1 BKat', '§ 4 Abs. 3 BKatV']],
        ['424614', { priorEntries: 'several' }, 150000, 2, 3, 'A', [], ['§ 24a Abs. 1, § 25 StVG', '241.2 BKat', '§ 4 Abs. 3 BKatV']],
      ],
    },
    {
      title: 'Kfz mit 3,5 ng/ml THC oder mehr geführt',
      frequency: 'common',
      synonyms: ['bekifft gefahren', 'Cannabis am Steuer', 'THC-Grenzwert', 'Drogenvortest positiv auf THC', 'Drogen', 'bekifft auf dem E-Scooter'],
      rows: [
        ['424630', {}, 50000, 2, 1, 'A', [], ['§ 24a Abs. 1a, § 25 StVG', '242 BKat', '§ 4 Abs. 3 BKatV']],
        ['424631', { priorEntries: 'one' }, 100000, 2, 3, 'A', [], ['§ 24a Abs. 1a, § 25 StVG', '242.1 BKat', '§ 4 Abs. 3 BKatV']],
        ['424632', { priorEntries: 'several' }, 150000, 2, 3, 'A', [], ['§ 24a Abs. 1a, § 25 StVG', '242.2 BKat', '§ 4 Abs. 3 BKatV']],
      ],
    },
    {
      title: 'Kfz unter Wirkung berauschender Mittel geführt',
      frequency: 'common',
      synonyms: ['Drogen am Steuer', 'Drogenfahrt', 'Drogentest positiv', 'Kokain', 'Koks', 'Amphetamin', 'Speed', 'Ecstasy', 'MDMA', 'Heroin', 'Morphin', 'Crystal Meth', 'Methamphetamin', 'Opiate', 'Pep', 'Urintest', 'unter Drogen gefahren', 'Drogenvortest', 'Wischtest', 'Pillen', 'Drugwipe'],
      rows: [
        ['424648', {}, 50000, 2, 1, 'A', [], ['§ 24a Abs. 2, 3, § 25 StVG', '243 BKat', '§ 4 Abs. 3 BKatV']],
        ['424649', { priorEntries: 'one' }, 100000, 2, 3, 'A', [], ['§ 24a Abs. 2, 3, § 25 StVG', '243.1 BKat', '§ 4 Abs. 3 BKatV']],
        ['424650', { priorEntries: 'several' }, 150000, 2, 3, 'A', [], ['§ 24a Abs. 2, 3, § 25 StVG', '243.2 BKat', '§ 4 Abs. 3 BKatV']],
      ],
    },
    {
      title: 'Kfz mit 3,5 ng/ml THC oder mehr und Alkohol geführt',
      frequency: 'occasional',
      synonyms: ['Mischkonsum', 'Cannabis und Alkohol'],
      rows: [
        ['424670', { situation: 'während der Fahrt getrunken' }, 100000, 2, 1, 'A', [], ['§ 24a Abs. 2a Nr. 1, § 25 StVG', '243a BKat', '§ 4 Abs. 3 BKatV']],
        ['424673', { situation: 'während der Fahrt getrunken', priorEntries: 'one' }, 150000, 2, 3, 'A', [], ['§ 24a Abs. 2a Nr. 1, § 25 StVG', '243a.1 BKat', '§ 4 Abs. 3 BKatV']],
        ['424674', { situation: 'während der Fahrt getrunken', priorEntries: 'several' }, 200000, 2, 3, 'A', [], ['§ 24a Abs. 2a Nr. 1, § 25 StVG', '243a.2 BKat', '§ 4 Abs. 3 BKatV']],
        ['424671', { situation: 'Fahrt unter Wirkung angetreten' }, 100000, 2, 1, 'A', [], ['§ 24a Abs. 2a Nr. 2, § 25 StVG', '243a BKat', '§ 4 Abs. 3 BKatV']],
        ['424675', { situation: 'Fahrt unter Wirkung angetreten', priorEntries: 'one' }, 150000, 2, 3, 'A', [], ['§ 24a Abs. 2a Nr. 2, § 25 StVG', '243a.1 BKat', '§ 4 Abs. 3 BKatV']],
        ['424676', { situation: 'Fahrt unter Wirkung angetreten', priorEntries: 'several' }, 200000, 2, 3, 'A', [], ['§ 24a Abs. 2a Nr. 2, § 25 StVG', '243a. 2 BKat', '§ 4 Abs. 3 BKatV']],
      ],
    },
    {
      title: 'Alkohol in der Probezeit',
      frequency: 'occasional',
      synonyms: ['Fahranfänger mit Alkohol', 'Alkoholverbot', 'Null-Promille-Grenze'],
      rows: [
        ['424660', { situation: 'Fahrt unter Wirkung angetreten' }, 25000, 1, 0, 'A', [], ['§ 24c Abs. 1 Nr. 2 StVG', '243b BKat']],
        ['424654', { situation: 'während der Fahrt getrunken' }, 25000, 1, 0, 'A', [], ['§ 24c Abs. 1 Nr. 1 StVG', '243b BKat']],
      ],
    },
    {
      title: 'Alkohol am Steuer unter 21 Jahren',
      frequency: 'occasional',
      synonyms: ['junger Fahrer mit Alkohol', 'Alkoholverbot', 'Null-Promille-Grenze', 'Heranwachsender'],
      rows: [
        ['424672', { situation: 'Fahrt unter Wirkung angetreten' }, 25000, 1, 0, 'A', [], ['§ 24c Abs. 2 StVG', '243b BKat']],
        ['424666', { situation: 'während der Fahrt getrunken' }, 25000, 1, 0, 'A', [], ['§ 24c Abs. 1 Nr. 1 StVG', '243b BKat']],
      ],
    },
    {
      title: 'THC in der Probezeit',
      frequency: 'occasional',
      synonyms: ['Fahranfänger bekifft', 'Cannabisverbot'],
      rows: [
        ['424661', { situation: 'Fahrt unter Wirkung angetreten' }, 25000, 1, 0, 'A', [], ['§ 24c Abs. 1 Nr. 2 StVG', '243b BKat']],
        ['424655', { situation: 'während der Fahrt konsumiert' }, 25000, 1, 0, 'A', [], ['§ 24c Abs. 1 Nr. 1 StVG', '243b BKat']],
      ],
    },
    {
      title: 'THC am Steuer unter 21 Jahren',
      frequency: 'occasional',
      synonyms: ['junger Fahrer bekifft', 'Cannabisverbot', 'Heranwachsender'],
      rows: [
        ['424668', { situation: 'Fahrt unter Wirkung angetreten' }, 25000, 1, 0, 'A', [], ['§ 24c Abs. 1 Nr. 2 StVG', '243b BKat']],
        ['424667', { situation: 'während der Fahrt konsumiert' }, 25000, 1, 0, 'A', [], ['§ 24c Abs. 1 Nr. 1 StVG', '243b BKat']],
      ],
    },
  ];
}
