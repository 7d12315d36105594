import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createTyresAndEquipmentGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Reifen ohne ausreichendes Profil',
      frequency: 'common',
      synonyms: ['Reifen abgefahren', 'Profiltiefe zu gering', 'glatte Reifen', 'Mindestprofil 1,6 mm', 'Reifen blank', 'Reifen runter', 'Slicks', 'abgenutzte Reifen', 'Reifen ohne Profil', 'Glatze', 'Reifen unter 1,6 mm'],
      rows: [
        ['336606', {}, 6000, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat']],
        ['336607', { consequence: 'danger' }, 7500, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['336608', { consequence: 'accident' }, 9000, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['336618', { role: 'ownerDriving' }, 7500, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 2 BKatV']],
        ['336619', { role: 'ownerDriving', consequence: 'danger' }, 9000, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 2, 3 BKatV', '§ 19 OWiG']],
        ['336620', { role: 'ownerDriving', consequence: 'accident' }, 11000, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 2, 3 BKatV', '§ 19 OWiG']],
        ['331690', { role: 'ownerPermitting' }, 7500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '213 BKat']],
        ['336100', { vehicle: 'moped' }, 2500, 0, 0, null, [], ['§ 36 Abs. 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '210 BKat']],
        ['331118', { vehicle: 'moped', role: 'ownerPermitting' }, 3500, 0, 0, null, [], ['§ 31 Abs. 2, § 36 Abs. 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '211 BKat']],
        ['336612', { vehicle: 'hazmatOrCoach' }, 9000, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 4 BKatV']],
        ['336613', { vehicle: 'hazmatOrCoach', consequence: 'danger' }, 11250, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 3, 4 BKatV', '§ 19 OWiG']],
        ['336614', { vehicle: 'hazmatOrCoach', consequence: 'accident' }, 13500, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 3, 4 BKatV', '§ 19 OWiG']],
        ['336624', { vehicle: 'hazmatOrCoach', role: 'ownerDriving' }, 11250, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 2, 4 BKatV']],
        ['336625', { vehicle: 'hazmatOrCoach', role: 'ownerDriving', consequence: 'danger' }, 13500, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 2, 3, 4 BKatV', '§ 19 OWiG']],
        ['336626', { vehicle: 'hazmatOrCoach', role: 'ownerDriving', consequence: 'accident' }, 16500, 1, 0, 'B', [], ['§ 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '212 BKat', '§ 3 Abs. 2, 3, 4 BKatV', '§ 19 OWiG']],
        ['331696', { vehicle: 'hazmatOrCoach', role: 'ownerPermitting' }, 11250, 1, 0, 'B', [], ['§ 31 Abs. 2, § 36 Abs. 3, § 31d Abs. 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '213 BKat', '§ 3 Abs. 4 BKatV']],
      ],
    },
    {
      title: 'Bei Glätte oder Schnee ohne Winterreifen',
      frequency: 'common',
      synonyms: ['Sommerreifen im Winter', 'Sommerreifen bei Schnee', 'Winterreifenpflicht', 'keine Winterreifen', 'Alpine-Symbol fehlt', 'M+S fehlt', 'mit Sommerreifen liegen geblieben', 'falsche Reifen im Winter', 'Schneeflocke'],
      rows: [
        ['102706', {}, 6000, 1, 0, 'B', [], ['§ 2 Abs. 3a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '5a BKat']],
        ['102707', { consequence: 'obstruction' }, 8000, 1, 0, 'B', [], ['§ 2 Abs. 3a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '5a.1 BKat', '§ 19 OWiG']],
        ['102708', { consequence: 'danger' }, 10000, 1, 0, 'B', [], ['§ 2 Abs. 3a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '5a.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['102709', { consequence: 'accident' }, 12000, 1, 0, 'B', [], ['§ 2 Abs. 3a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '5a.1 BKat', '§ 3 Abs. 3 BKatV', '§ 19 OWiG']],
        ['331638', { role: 'ownerPermitting' }, 7500, 1, 0, 'B', [], ['§ 31 Abs. 2, § 36 Abs. 4, 4a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '213a BKat']],
      ],
    },
    {
      title: 'Mangelhafte Reifen an Anhänger oder Kfz außer Mofa',
      frequency: 'occasional',
      synonyms: ['verkehrsunsichere Reifen', 'Reifen beschädigt', 'Reifen porös', 'Riss oder Beule im Reifen', 'Karkasse sichtbar', 'platter Reifen'],
      rows: [
        ['331506', { role: 'ownerPermitting' }, 7500, 0, 0, null, [], ['§ 31 Abs. 2, § 36, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['330612', { situation: 'Verkehrssicherheit wesentlich beeinträchtigt' }, 9000, 1, 0, 'B', [], ['§ 30, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '214.2 BKat']],
        ['330615', { situation: 'Verkehrssicherheit wesentlich beeinträchtigt', role: 'ownerDriving' }, 13500, 1, 0, 'B', [], ['§ 30, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '214.2 BKat', '§ 3 Abs. 2 BKatV']],
      ],
    },
    {
      title: 'Diagonal- und Radialreifen auf einer Achse',
      frequency: 'rare',
      synonyms: ['Mischbereifung'],
      rows: [
        ['336106', {}, 1500, 0, 0, null, [], ['§ 36 Abs. 6, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '208 BKat']],
        ['331124', { role: 'ownerPermitting' }, 3000, 0, 0, null, [], ['§ 31 Abs. 2, § 36 Abs. 6, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '209 BKat']],
      ],
    },
    {
      title: 'Mit Spikes gefahren',
      frequency: 'rare',
      synonyms: ['Reifen mit Spikes', 'Spikereifen'],
      rows: [
        ['336500', {}, 5000, 0, 0, null, [], ['§ 36 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['331512', { role: 'ownerPermitting' }, 7500, 0, 0, null, [], ['§ 31 Abs. 2, § 36 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Geschwindigkeitsplakette für Winterreifen fehlt',
      frequency: 'rare',
      synonyms: ['M+S-Aufkleber'],
      rows: [
        ['336000', {}, 500, 0, 0, null, [], ['§ 36 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['336006', { situation: 'und zu schnell gefahren' }, 2500, 0, 0, null, [], ['§ 36 Abs. 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Radabdeckung fehlt oder reicht nicht aus',
      frequency: 'rare',
      synonyms: ['Kotflügel fehlt', 'Reifen stehen über'],
      rows: [
        ['336012', {}, 500, 0, 0, null, [], ['§ 36a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Gleitschutz an den Rädern vorschriftswidrig benutzt',
      frequency: 'rare',
      synonyms: ['Greifwirkung', 'Anfahrhilfe'],
      rows: [
        ['337000', {}, 2500, 0, 0, null, [], ['§ 37 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Unvorschriftsmäßige Schneeketten benutzt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['337006', {}, 1000, 0, 0, null, [], ['§ 37 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Erste-Hilfe-Material fehlt oder ist mangelhaft',
      frequency: 'common',
      synonyms: ['kein Verbandkasten', 'Verbandkasten abgelaufen', 'Verbandkasten nicht dabei', 'Verbandkasten unvollständig'],
      rows: [
        ['335124', {}, 500, 0, 0, null, [], ['§ 35h Abs. 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '206.2 BKat']],
        ['331112', { role: 'ownerPermitting' }, 1000, 0, 0, null, [], ['§ 31 Abs. 2, § 35h Abs. 3, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '207.2 BKat']],
        ['335118', { vehicle: 'bus' }, 1500, 0, 0, null, [], ['§ 35h Abs. 1, 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '206.1 BKat']],
        ['331106', { vehicle: 'bus', role: 'ownerPermitting' }, 2500, 0, 0, null, [], ['§ 31 Abs. 2, § 35h Abs. 1, 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '207.1 BKat']],
      ],
    },
    {
      title: 'Warndreieck, Warnleuchte oder Warnblinkanlage fehlt oder ist mangelhaft',
      frequency: 'common',
      synonyms: ['kein Warndreieck', 'Warndreieck nicht dabei', 'Warnblinker defekt'],
      rows: [
        ['353106', {}, 1500, 0, 0, null, [], ['§ 53a Abs. 1, 2, 3, 4, 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '222.6 BKat']],
        ['331060', { role: 'ownerPermitting' }, 1500, 0, 0, null, [], ['§ 31 Abs. 2, § 53a Abs. 1, 2, 3, 4, 5, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Warnweste fehlt oder ist mangelhaft',
      frequency: 'common',
      synonyms: ['keine Warnweste', 'Warnweste nicht dabei'],
      rows: [
        ['353000', {}, 1500, 0, 0, null, [], ['§ 53a Abs. 1, 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Mitzuführende Gegenstände nicht vorgezeigt',
      frequency: 'rare',
      synonyms: ['weigert sich Warndreieck oder Verbandkasten zu zeigen'],
      rows: [
        ['331332', {}, 500, 0, 0, null, [], ['§ 31b, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '191 BKat']],
      ],
    },
    {
      title: 'Feuerlöscher im Bus fehlt oder ist mangelhaft',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['335112', {}, 1500, 0, 0, null, [], ['§ 35g Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '204 BKat']],
        ['331100', { role: 'ownerPermitting' }, 2000, 0, 0, null, [], ['§ 31 Abs. 2, § 35g Abs. 1, 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '205 BKat']],
      ],
    },
    {
      title: 'Feuerlöscher als Halter nicht fristgerecht prüfen lassen',
      frequency: 'rare',
      synonyms: ['Feuerlöscher abgelaufen'],
      rows: [
        ['335024', {}, 1500, 0, 0, null, [], ['§ 35g Abs. 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Rückspiegel fehlt oder ist nicht vorschriftsmäßig',
      frequency: 'occasional',
      synonyms: ['Spiegel defekt', 'Spiegel fehlt', 'Zusatzspiegel für Wohnwagen'],
      rows: [
        ['356000', {}, 1500, 0, 0, null, [], ['§ 56 Abs. 1, 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Scheibenwischer fehlen oder sind mangelhaft',
      frequency: 'occasional',
      synonyms: ['Wischer defekt', 'Wischerblätter'],
      rows: [
        ['340000', {}, 500, 0, 0, null, [], ['§ 40 Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Kein ausreichendes Sichtfeld',
      frequency: 'occasional',
      synonyms: ['Riss in der Scheibe', 'Steinschlag', 'Scheibe gesprungen', 'Aufkleber', 'Wimpel oder Gardinen im Sichtfeld', 'Sprung in der Scheibe', 'Scheibe defekt'],
      rows: [
        ['335018', {}, 500, 0, 0, null, [], ['§ 35b Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Hupe unzulässig oder mangelhaft',
      frequency: 'occasional',
      synonyms: ['Hupe defekt'],
      rows: [
        ['355000', {}, 1500, 0, 0, null, [], ['§ 55 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Übermäßige Geräuschentwicklung',
      frequency: 'common',
      synonyms: ['Auspuff zu laut', 'Auto zu laut', 'Motorrad zu laut', 'Standgeräusch', 'Klappenauspuff', 'Dezibel', 'lauter Auspuff', 'Auspuff röhrt', 'Auspuff knattert'],
      rows: [
        ['349000', {}, 2000, 0, 0, null, [], ['§ 49 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['331042', { situation: 'oder übermäßige Abgase', role: 'ownerPermitting' }, 3000, 0, 0, null, [], ['§ 31 Abs. 2, § 47, § 49 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Schalldämpfer defekt',
      frequency: 'occasional',
      synonyms: ['Auspuff defekt', 'Loch im Auspuff', 'Auspuff durchgerostet'],
      rows: [
        ['349100', {}, 2000, 0, 0, null, [], ['§ 49 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '219 BKat']],
        ['349101', { situation: 'mit Belästigung' }, 3000, 0, 0, null, [], ['§ 49 Abs. 1, § 69a StVZO', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '219 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Geräuschmessung verweigert',
      frequency: 'rare',
      synonyms: ['Schallpegelmessung'],
      rows: [
        ['349106', {}, 1000, 0, 0, null, [], ['§ 49 Abs. 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '220 BKat']],
      ],
    },
    {
      title: 'Auspuffrohr ragt über das Fahrzeug hinaus',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['347012', {}, 2000, 0, 0, null, [], ['§ 47c, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Sicherung gegen unbefugte Benutzung fehlt',
      frequency: 'rare',
      synonyms: ['Lenkradschloss', 'Wegfahrsperre'],
      rows: [
        ['338006', {}, 1000, 0, 0, null, [], ['§ 38a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['331018', { role: 'ownerPermitting' }, 2000, 0, 0, null, [], ['§ 31 Abs. 2, § 38a, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Unterlegkeile fehlen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['341006', {}, 500, 0, 0, null, [], ['§ 41 Abs. 14, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Gefährlich vorstehende Teile am Fahrzeug',
      frequency: 'rare',
      synonyms: ['scharfe Kanten', 'abstehende Teile', 'Außenkanten', 'Frontbügel'],
      rows: [
        ['330100', {}, 2000, 0, 0, null, [], ['§ 30c Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '188 BKat']],
      ],
    },
    {
      title: 'Seitliche Schutzvorrichtung fehlt oder ist mangelhaft',
      frequency: 'rare',
      synonyms: ['Seitenschutz am Lkw'],
      rows: [
        ['332000', {}, 2500, 0, 0, null, [], ['§ 32c Abs. 2, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Unterfahrschutz fehlt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['332100', {}, 2500, 0, 0, null, [], ['§ 32b Abs. 1, 2, 4, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '194 BKat']],
      ],
    },
    {
      title: 'Einbauschild des Fahrtschreibers nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['357006', {}, 1000, 0, 0, null, [], ['§ 57b Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Prüfung von Fahrtschreiber oder Kontrollgerät abgelaufen',
      frequency: 'rare',
      synonyms: ['Tachoprüfung'],
      rows: [
        ['331066', { role: 'ownerPermitting' }, 2500, 0, 0, null, [], ['§ 31 Abs. 2, § 57b Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
  ];
}
