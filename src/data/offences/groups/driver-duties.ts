import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createDriverDutiesGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Handy oder anderes elektronisches Gerät beim Fahren benutzt',
      frequency: 'common',
      synonyms: ['Handy am Steuer', 'telefoniert', 'Handy am Ohr', 'Handy in der Hand', 'Handyverstoß', 'Nachricht getippt', 'WhatsApp', 'SMS geschrieben', 'Tablet', 'Navi bedient', 'Touchscreen', 'Display', 'Video geschaut', 'gefilmt', 'fotografiert', 'ohne Freisprechanlage', 'Ablenkung', 'Laptop', 'Funkgerät', 'Handy an der Ampel', 'Videocall', 'FaceTime', 'Selfie', 'Sprachnachricht', 'Instagram', 'TikTok', 'YouTube', 'Netflix', 'Film geschaut', 'E-Mail gelesen', 'iPad', 'Smartwatch', 'Navigationsgerät', 'Scanner', 'Taschenrechner', 'Handyverbot', 'Handynutzung', 'Anruf angenommen', 'Musik am Handy gewechselt', 'gescrollt', 'Handy zwischen Ohr und Schulter'],
      rows: [
        ['123624', {}, 10000, 1, 0, 'A', [], ['§ 23 Abs. 1a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '246.1 BKat']],
        ['123625', { consequence: 'danger' }, 15000, 2, 1, 'A', [], ['§ 23 Abs. 1a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '246.2 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['123626', { consequence: 'accident' }, 20000, 2, 1, 'A', [], ['§ 23 Abs. 1a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5, § 25 StVG', '246.3 BKat', '§ 4 Abs. 1 BKatV', '§ 19 OWiG']],
        ['123172', { vehicle: 'bicycle' }, 5500, 0, 0, null, [], ['§ 23 Abs. 1a, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '246.4 BKat']],
        ['123630', { vehicle: 'bicycle', consequence: 'danger' }, 7500, 0, 0, null, [], ['§ 23 Abs. 1a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '246.4 BKat', '§ 3 Abs. 6 BKatV', '§ 19 OWiG']],
        ['123631', { vehicle: 'bicycle', consequence: 'accident' }, 10000, 0, 0, null, [], ['§ 23 Abs. 1a, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '246.4 BKat', '§ 3 Abs. 6 BKatV', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Radarwarner oder Störgerät',
      frequency: 'common',
      synonyms: ['Blitzer-App', 'Blitzerwarner', 'Radarwarngerät', 'Laserstörer', 'Jammer', 'Ooono', 'Blitzer.de', 'Warn-App', 'Blitzer-App auf dem Handy', 'Radarfallenwarner', 'Saphe', 'Blitzerwarnung im Navi'],
      rows: [
        ['123618', { situation: 'betrieben' }, 7500, 1, 0, 'B', [], ['§ 23 Abs. 1c, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '247 BKat']],
        ['123619', { situation: 'betriebsbereit mitgeführt' }, 7500, 1, 0, 'B', [], ['§ 23 Abs. 1c, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '247 BKat']],
        ['123620', { situation: 'als App oder Gerätefunktion' }, 7500, 1, 0, 'B', [], ['§ 23 Abs. 1c, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '247 BKat']],
      ],
    },
    {
      title: 'Mit eingeschränkter Sicht gefahren',
      frequency: 'common',
      synonyms: ['Scheibe vereist', 'Scheibe nicht freigekratzt', 'Guckloch', 'Scheibe beschlagen', 'Scheibe zugeschneit', 'Scheibe verschmutzt', 'Sicht durch Gepäck versperrt', 'Eis auf der Scheibe', 'zugefroren', 'Scheibe nicht gekratzt', 'Frost auf der Scheibe', 'Schnee auf der Scheibe', 'sieht nichts', 'keine freie Sicht', 'Sehschlitz', 'Scheibe zugeklebt', 'Sichtbehinderung'],
      rows: [
        ['123100', {}, 1000, 0, 0, null, [], ['§ 23 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '107.1 BKat']],
      ],
    },
    {
      title: 'Mit eingeschränktem Gehör gefahren, etwa durch Kopfhörer',
      frequency: 'common',
      synonyms: ['Gehör beeinträchtigt', 'Kopfhörer', 'laute Musik im Auto', 'Radfahrer mit Kopfhörern', 'Ohrstöpsel', 'AirPods', 'Headset', 'Musik zu laut', 'Bass', 'hört nichts', 'Musikanlage aufgedreht'],
      rows: [
        ['123106', {}, 1000, 0, 0, null, [], ['§ 23 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '107.1 BKat']],
      ],
    },
    {
      title: 'Mit verhülltem oder verdecktem Gesicht gefahren',
      frequency: 'occasional',
      synonyms: ['Maske am Steuer', 'vermummt', 'maskiert', 'Sturmhaube', 'Niqab', 'Burka', 'Schleier', 'Verhüllungsverbot'],
      rows: [
        ['123636', {}, 6000, 0, 0, null, [], ['§ 23 Abs. 4, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '247a BKat']],
      ],
    },
    {
      title: 'Unachtsam ein- oder ausgestiegen',
      frequency: 'common',
      synonyms: ['Dooring', 'Autotür geöffnet', 'Tür aufgerissen', 'Radfahrer gegen die Tür', 'Tür aufgemacht', 'beim Aussteigen Radfahrer übersehen', 'Fahrertür', 'Beifahrertür', 'beim Türöffnen'],
      rows: [
        ['114100', { consequence: 'danger' }, 4000, 0, 0, null, [], ['§ 14 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '64 BKat']],
        ['114106', { consequence: 'accident' }, 5000, 0, 0, null, [], ['§ 14 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '64.1 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Kfz nicht gegen unbefugte Benutzung gesichert',
      frequency: 'occasional',
      synonyms: ['nicht abgeschlossen', 'Schlüssel stecken lassen', 'Fenster offen gelassen', 'unverschlossen', 'Zündschlüssel', 'Auto offen gelassen', 'Schlüssel steckt', 'Cabrio offen', 'Schlüssel im Zündschloss'],
      rows: [
        ['114000', {}, 1500, 0, 0, null, [], ['§ 14 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Fahrzeug ungesichert verlassen',
      frequency: 'occasional',
      synonyms: ['weggerollt', 'Handbremse nicht angezogen', 'nicht gegen Wegrollen gesichert', 'selbstständig gemacht', 'Auto rollt weg', 'Gang nicht eingelegt', 'Feststellbremse vergessen', 'Auto am Berg losgerollt'],
      rows: [
        ['114118', { consequence: 'accident' }, 2500, 0, 0, null, [], ['§ 14 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '65.1 BKat', '§ 19 OWiG']],
        ['114112', { situation: 'mit Verkehrsstörung' }, 1500, 0, 0, null, [], ['§ 14 Abs. 2, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '65 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Unnötigen Lärm verursacht',
      frequency: 'common',
      synonyms: ['Motor aufheulen lassen', 'Subwoofer', 'Poser', 'quietschende Reifen', 'Kavalierstart', 'Burnout', 'Motor laufen lassen', 'Türen knallen', 'hochtourig', 'driften', 'Lärmbelästigung', 'laute Musik', 'Vollgas', 'Donuts', 'durchdrehende Reifen', 'Fehlzündungen', 'Gasstöße', 'Ruhestörung mit dem Auto', 'hochdrehen', 'Autoposer', 'Motor heult auf'],
      rows: [
        ['130612', {}, 8000, 0, 0, null, [], ['§ 30 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '117 BKat']],
      ],
    },
    {
      title: 'Vermeidbare Abgasbelästigung verursacht',
      frequency: 'common',
      synonyms: ['Motor laufen lassen', 'Motor warmlaufen lassen', 'Motor läuft im Stand', 'Leerlauf', 'Motor an beim Eiskratzen', 'Motor nicht abgestellt', 'Motor unnötig laufen lassen', 'mit laufendem Motor gewartet', 'Qualm'],
      rows: [
        ['130618', {}, 8000, 0, 0, null, [], ['§ 30 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '117 BKat']],
      ],
    },
    {
      title: 'Innerorts durch unnützes Hin- und Herfahren belästigt',
      frequency: 'occasional',
      synonyms: ['Runden drehen', 'Poser', 'cruisen', 'sinnlos herumfahren', 'im Kreis fahren', 'Autokorso'],
      rows: [
        ['130624', {}, 10000, 0, 0, null, [], ['§ 30 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '118 BKat']],
      ],
    },
    {
      title: 'Hupe missbraucht',
      frequency: 'occasional',
      synonyms: ['grundlos gehupt', 'unnötig hupen', 'Hupkonzert', 'Dauerhupen', 'hupen', 'aus Ärger gehupt', 'zur Begrüßung gehupt', 'Hochzeit hupen'],
      rows: [
        ['116000', {}, 500, 0, 0, null, [], ['§ 16 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['116100', { situation: 'mit Belästigung' }, 1000, 0, 0, null, [], ['§ 16 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '70 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Lichthupe missbraucht',
      frequency: 'occasional',
      synonyms: ['Leuchtzeichen', 'mit Lichthupe vor Blitzer gewarnt', 'aufgeblendet', 'mit Lichthupe gedrängelt'],
      rows: [
        ['116006', {}, 500, 0, 0, null, [], ['§ 16 Abs. 1, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['116106', { situation: 'mit Belästigung' }, 1000, 0, 0, null, [], ['§ 16 Abs. 1, § 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '70 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Warnblinklicht missbraucht',
      frequency: 'occasional',
      synonyms: ['Warnblinker ohne Grund eingeschaltet', 'mit Warnblinker geparkt'],
      rows: [
        ['116136', {}, 500, 0, 0, null, [], ['§ 16 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '72 BKat']],
      ],
    },
    {
      title: 'Hupe mit Tonfolge benutzt',
      frequency: 'rare',
      synonyms: ['Melodiehupe', 'Fanfare', 'Mehrklanghorn'],
      rows: [
        ['116142', {}, 1000, 0, 0, null, [], ['§ 16 Abs. 3, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '70 BKat']],
      ],
    },
    {
      title: 'Mit dem Motorrad auf dem Hinterrad gefahren',
      frequency: 'occasional',
      synonyms: ['Wheelie', 'Stunt'],
      rows: [
        ['101500', { consequence: 'danger' }, 5000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Andere beim Vorbeifahren beschmutzt',
      frequency: 'occasional',
      synonyms: ['durch Pfütze gefahren', 'Fußgänger nass gespritzt', 'vollgespritzt'],
      rows: [
        ['101018', {}, 1000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Allgemeine Sorgfaltspflicht verletzt',
      frequency: 'rare',
      synonyms: ['Grundregel', 'unaufmerksam', 'rücksichtslos', 'Unachtsamkeit', 'Auffangtatbestand', 'Verkehrsunfall verursacht', 'Sachschaden'],
      rows: [
        ['101106', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '1.2 BKat']],
        ['101112', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '1.3 BKat']],
        ['101118', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '1.4 BKat']],
        ['101100', { situation: 'mit Belästigung' }, 1000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '1.1 BKat']],
      ],
    },
    {
      title: 'Gefahren, ohne zur selbstständigen Leitung geeignet zu sein',
      frequency: 'rare',
      synonyms: ['fahruntüchtig', 'übermüdet', 'Sekundenschlaf'],
      rows: [
        ['331000', {}, 2500, 0, 0, null, [], ['§ 31 Abs. 1, § 69a StVZO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Trotz körperlicher oder geistiger Mängel ohne Vorsorge am Verkehr teilgenommen',
      frequency: 'rare',
      synonyms: ['Gipsarm', 'Gipsbein', 'krank', 'gebrechlich', 'dement'],
      rows: [
        ['202000', {}, 2500, 0, 0, null, [], ['§ 2 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['202006', { vehicle: 'pedestrian' }, 1000, 0, 0, null, [], ['§ 2 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['202012', { situation: 'als Verantwortlicher für eine andere Person' }, 2500, 0, 0, null, [], ['§ 2 Abs. 1, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Kennzeichen für eine Behinderung unberechtigt verwendet',
      frequency: 'rare',
      synonyms: ['Blindenbinde', 'Blindenstock'],
      rows: [
        ['202018', {}, 500, 0, 0, null, [], ['§ 2 Abs. 3, § 75 FeV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Trotz Vorladung nicht zum Verkehrsunterricht erschienen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['148000', {}, 3000, 0, 0, null, [], ['§ 48, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
  ];
}
