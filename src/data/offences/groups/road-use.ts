import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createRoadUseGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Nicht zugelassenes Fahrzeug als Hindernis stehen lassen',
      frequency: 'common',
      synonyms: ['abgemeldetes Auto abgestellt', 'Auto ohne Kennzeichen geparkt', 'entstempelt am Straßenrand', 'Schrottauto abgestellt', 'ohne Zulassung geparkt', 'Autowrack', 'roter Punkt'],
      rows: [
        ['132606', {}, 6000, 1, 0, 'B', [], ['§ 32 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '123 BKat']],
      ],
    },
    {
      title: 'Gegenstand auf die Straße gebracht oder liegen lassen',
      frequency: 'occasional',
      synonyms: ['Hindernis auf der Fahrbahn', 'Müll aus dem Fenster geworfen', 'Container oder Sperrmüll auf der Straße', 'Parkplatz mit Stühlen freigehalten', 'Zigarettenkippe oder Dose aus dem Fenster', 'Abfall rausgeworfen', 'Äste auf der Straße'],
      rows: [
        ['132600', {}, 6000, 1, 0, 'B', [], ['§ 32 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '123 BKat']],
      ],
    },
    {
      title: 'Straße verkehrsgefährdend beschmutzt oder benetzt',
      frequency: 'occasional',
      synonyms: ['Fahrbahn verschmutzt', 'Ölspur', 'Dieselspur', 'Schlamm oder Erde vom Traktor'],
      rows: [
        ['132100', {}, 1000, 0, 0, null, [], ['§ 32 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '121 BKat']],
      ],
    },
    {
      title: 'Verkehrswidrigen Zustand nicht rechtzeitig beseitigt',
      frequency: 'rare',
      synonyms: ['Straße nicht gereinigt', 'Hindernis nicht weggeräumt'],
      rows: [
        ['132106', {}, 1000, 0, 0, null, [], ['§ 32 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '122 BKat']],
      ],
    },
    {
      title: 'Verkehrswidrigen Zustand nicht kenntlich gemacht',
      frequency: 'rare',
      synonyms: ['Hindernis nicht abgesichert'],
      rows: [
        ['132112', {}, 1000, 0, 0, null, [], ['§ 32 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '122 BKat']],
      ],
    },
    {
      title: 'Gefährliches Gerät ohne Schutz mitgeführt',
      frequency: 'rare',
      synonyms: ['Sense', 'Mähwerk'],
      rows: [
        ['132118', {}, 500, 0, 0, null, [], ['§ 32 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '124 BKat']],
      ],
    },
    {
      title: 'Lautsprecher verbotswidrig betrieben',
      frequency: 'rare',
      synonyms: ['Megafon', 'Beschallung'],
      rows: [
        ['133000', {}, 2500, 0, 0, null, [], ['§ 33 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Waren oder Leistungen verbotswidrig auf der Straße angeboten',
      frequency: 'rare',
      synonyms: ['Straßenverkauf', 'Scheibenputzer an der Ampel'],
      rows: [
        ['133006', {}, 2500, 0, 0, null, [], ['§ 33 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Außerorts verbotswidrig Werbung betrieben',
      frequency: 'rare',
      synonyms: ['Plakat', 'Werbetafel', 'Reklame'],
      rows: [
        ['133012', {}, 2500, 0, 0, null, [], ['§ 33 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Einrichtung angebracht, die einem Verkehrszeichen gleicht',
      frequency: 'rare',
      synonyms: ['eigenes Schild aufgestellt', 'selbst gebasteltes Verkehrsschild'],
      rows: [
        ['133018', {}, 1500, 0, 0, null, [], ['§ 33 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Einrichtung angebracht, die die Wirkung eines Verkehrszeichens beeinträchtigen kann',
      frequency: 'rare',
      synonyms: ['Verkehrsschild beklebt oder verhängt'],
      rows: [
        ['133024', {}, 1500, 0, 0, null, [], ['§ 33 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Erlaubnispflichtige Veranstaltung ohne Erlaubnis durchgeführt',
      frequency: 'rare',
      synonyms: ['Radrennen', 'Straßenfest', 'Rallye'],
      rows: [
        ['129600', {}, 4000, 0, 0, null, [], ['§ 29 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '115 BKat']],
      ],
    },
    {
      title: 'Als Veranstalter Verkehrsvorschriften oder Auflagen nicht durchgesetzt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['129506', {}, 4000, 0, 0, null, [], ['§ 29 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Arbeiten ohne verkehrsrechtliche Anordnung begonnen',
      frequency: 'rare',
      synonyms: ['Baustelle ohne Genehmigung'],
      rows: [
        ['145606', {}, 7500, 0, 0, null, [], ['§ 45 Abs. 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '165 BKat']],
      ],
    },
    {
      title: 'Verkehrsrechtliche Anordnung zur Beschilderung oder Regelung nicht befolgt',
      frequency: 'rare',
      synonyms: ['Baustelle falsch abgesichert', 'Baustelle falsch beschildert'],
      rows: [
        ['145612', {}, 7500, 0, 0, null, [], ['§ 45 Abs. 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '165 BKat']],
      ],
    },
    {
      title: 'Als Verantwortlicher die Ampel nicht bedienen lassen',
      frequency: 'rare',
      synonyms: ['Baustellenampel'],
      rows: [
        ['145618', {}, 7500, 0, 0, null, [], ['§ 45 Abs. 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '165 BKat']],
      ],
    },
    {
      title: 'Ohne Warnkleidung im Verkehrsraum gearbeitet',
      frequency: 'rare',
      synonyms: ['Bauarbeiter ohne Warnweste'],
      rows: [
        ['135100', {}, 500, 0, 0, null, [], ['§ 35 Abs. 6, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '127 BKat']],
      ],
    },
    {
      title: 'Genehmigungs- oder Erlaubnisbescheid',
      frequency: 'rare',
      synonyms: ['Ausnahmegenehmigung nicht dabei'],
      rows: [
        ['146100', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 46 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '167 BKat']],
        ['146106', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 46 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '250 BKat']],
      ],
    },
    {
      title: 'Auflage einer Ausnahmegenehmigung oder Erlaubnis nicht befolgt',
      frequency: 'rare',
      synonyms: ['Schwertransport Auflagen'],
      rows: [
        ['146600', {}, 6000, 1, 0, 'B', [], ['§ 46 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '166 BKat']],
      ],
    },
  ];
}
