import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createSpecialPlatesGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Mit abgelaufenem Kurzzeitkennzeichen gefahren',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['842118', {}, 5000, 0, 0, null, [], ['§ 42 Abs. 4, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '175a BKat']],
      ],
    },
    {
      title: 'Kurzzeitkennzeichen für unzulässige Fahrt verwendet',
      frequency: 'occasional',
      synonyms: ['Kurzzeitkennzeichen Privatfahrt', 'zweckentfremdet'],
      rows: [
        ['842106', {}, 5000, 0, 0, null, [], ['§ 42 Abs. 3, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '182 BKat']],
      ],
    },
    {
      title: 'Kurzzeitkennzeichen an anderem Fahrzeug verwendet',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['842112', {}, 5000, 0, 0, null, [], ['§ 42 Abs. 3, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '182 BKat']],
      ],
    },
    {
      title: 'Probe- oder Überführungsfahrt ohne Kurzzeitkennzeichen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['842506', {}, 6000, 0, 0, null, [], ['§ 42 Abs. 3, § 12 Abs. 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['842500', { role: 'ownerPermitting' }, 6000, 0, 0, null, [], ['§ 42 Abs. 3, § 12 Abs. 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Kurzzeitkennzeichen falsch ausgestaltet oder angebracht',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['842100', {}, 1000, 0, 0, null, [], ['§ 42 Abs. 3, § 12 Abs. 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179 BKat']],
        ['842000', { role: 'ownerPermitting' }, 1000, 0, 0, null, [], ['§ 42 Abs. 3, § 12 Abs. 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Fahrzeugschein zum Kurzzeitkennzeichen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['842124', { document: 'notCarried' }, 2000, 0, 0, null, [], ['§ 42 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '183b BKat']],
        ['842012', { document: 'notHandedOver' }, 2000, 0, 0, null, [], ['§ 42 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Prüfungs-, Probe- oder Überführungsfahrt ohne rotes Kennzeichen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['841600', {}, 6000, 0, 0, null, [], ['§ 41 Abs. 6, § 12 Abs. 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179a BKat']],
        ['841500', { role: 'ownerPermitting' }, 6000, 0, 0, null, [], ['§ 41 Abs. 6, § 12 Abs. 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Rotes Kennzeichen falsch ausgestaltet oder angebracht',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['841124', {}, 1000, 0, 0, null, [], ['§ 41 Abs. 6, § 12 Abs. 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179 BKat']],
        ['841006', { role: 'ownerPermitting' }, 1000, 0, 0, null, [], ['§ 41 Abs. 6, § 12 Abs. 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Fahrzeugscheinheft zum roten Kennzeichen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['841118', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 41 Abs. 3, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '183a BKat']],
        ['841000', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 41 Abs. 3, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['841106', { situation: 'nicht ordnungsgemäß ausgefüllt' }, 1000, 0, 0, null, [], ['§ 41 Abs. 3, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '181 BKat']],
      ],
    },
    {
      title: 'Fahrten mit rotem Kennzeichen nicht aufgezeichnet, aufbewahrt oder nachgewiesen',
      frequency: 'rare',
      synonyms: ['Fahrtennachweis'],
      rows: [
        ['841112', {}, 2500, 0, 0, null, [], ['§ 41 Abs. 3, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '183 BKat']],
      ],
    },
    {
      title: 'Rotes Kennzeichen oder Fahrzeugscheinheft nicht abgeliefert',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['841100', {}, 1000, 0, 0, null, [], ['§ 41 Abs. 3, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '181 BKat']],
      ],
    },
    {
      title: 'Als Inhaber eines roten Kennzeichens Änderung nicht mitgeteilt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['841003', {}, 1500, 0, 0, null, [], ['§ 41 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Rotes Oldtimerkennzeichen falsch ausgestaltet oder angebracht',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['843100', {}, 1000, 0, 0, null, [], ['§ 43 Abs. 2, § 12 Abs. 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179 BKat']],
        ['843000', { role: 'ownerPermitting' }, 1000, 0, 0, null, [], ['§ 43 Abs. 2, § 12 Abs. 13, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Rotes Oldtimerkennzeichen an anderem Fahrzeug verwendet',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['843106', {}, 5000, 0, 0, null, [], ['§ 43 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '182 BKat']],
      ],
    },
    {
      title: 'Fahrzeugscheinheft zum roten Oldtimerkennzeichen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['843112', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 43 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '183a BKat']],
        ['843006', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 43 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Ausfuhrkennzeichen falsch ausgestaltet oder angebracht',
      frequency: 'rare',
      synonyms: ['Zollkennzeichen', 'Exportkennzeichen'],
      rows: [
        ['845100', {}, 1000, 0, 0, null, [], ['§ 45 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '179 BKat']],
      ],
    },
    {
      title: 'Vorläufiger Zulassungsnachweis bei Tageszulassung nicht sichtbar ausgelegt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['807000', {}, 1000, 0, 0, null, [], ['§ 7 Abs. 4, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['828100', { situation: 'internetbasiert' }, 1000, 0, 0, null, [], ['§ 28, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '252 BKat']],
      ],
    },
    {
      title: 'Ausdruck des Bescheids zur internetbasierten Tageszulassung',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['828000', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 28, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['828106', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 28, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '252 BKat']],
      ],
    },
    {
      title: 'Ausdruck des Zulassungsbescheids bei sofortiger Inbetriebsetzung',
      frequency: 'rare',
      synonyms: ['Online-Zulassung', 'i-Kfz'],
      rows: [
        ['831100', { document: 'notCarried' }, 1000, 0, 0, null, [], ['§ 31, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '174 BKat']],
        ['831106', { document: 'notHandedOver' }, 1000, 0, 0, null, [], ['§ 31, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '252 BKat']],
      ],
    },
    {
      title: 'Vorläufiger Zulassungsnachweis bei sofortiger Inbetriebsetzung nicht lesbar ausgelegt',
      frequency: 'rare',
      synonyms: ['Online-Zulassung', 'i-Kfz'],
      rows: [
        ['832100', {}, 1000, 0, 0, null, [], ['§ 32 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '252 BKat']],
      ],
    },
    {
      title: 'Plakettenträger als Halter nicht richtig angebracht',
      frequency: 'rare',
      synonyms: ['Stempelplakette', 'Online-Zulassung'],
      rows: [
        ['826112', { situation: 'fehlend, verspätet oder fehlerhaft' }, 4000, 0, 0, null, [], ['§ 26 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '180b BKat']],
        ['826600', { situation: 'auf fremdem Kennzeichen' }, 6500, 0, 0, null, [], ['§ 26 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '180c BKat']],
      ],
    },
    {
      title: 'Ohne übersandte Plakettenträger gefahren',
      frequency: 'rare',
      synonyms: ['Stempelplakette fehlt', 'Siegel fehlt', 'Online-Zulassung'],
      rows: [
        ['826606', {}, 7000, 0, 0, null, [], ['§ 26 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '180d BKat']],
        ['826618', { role: 'ownerPermitting' }, 7000, 0, 0, null, [], ['§ 26 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '180e BKat']],
      ],
    },
    {
      title: 'Mit Plakettenträgern gefahren, die nicht zum Kennzeichen gehören',
      frequency: 'rare',
      synonyms: ['Stempelplakette', 'Online-Zulassung'],
      rows: [
        ['826612', {}, 7000, 0, 0, null, [], ['§ 26 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '180d BKat']],
        ['826624', { role: 'ownerPermitting' }, 7000, 0, 0, null, [], ['§ 26 Abs. 5, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '180e BKat']],
      ],
    },
  ];
}
