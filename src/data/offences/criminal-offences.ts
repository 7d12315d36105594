import type { CriminalOffence } from '@/models/offences/criminal-offence';

/** Criminal offences that officers are likely to look for in the catalogue. Model-labelled. */
export const CRIMINAL_OFFENCES: readonly CriminalOffence[] = [
  {
    title: 'Unerlaubtes Entfernen vom Unfallort',
    provisions: [{ law: 'StGB', section: '142' }],
    note: 'Gilt auch nach einem Parkrempler, wenn der Schaden nicht belanglos ist.',
    phrases:
      'Unfallflucht, Fahrerflucht, Verkehrsunfallflucht, VU-Flucht, unerlaubtes Entfernen, Unfallort entfernt, Unfall abgehauen, Unfall geflüchtet, Unfall flüchtig, Parkrempler abgehauen',
    hints: 'Unfall weitergefahren, Unfall weggefahren, Parkrempler weggefahren, Zettel hinterlassen',
  },
  {
    title: 'Fahren ohne Fahrerlaubnis',
    provisions: [{ law: 'StVG', section: '21' }],
    note: 'Auch trotz Fahrverbot, mit falscher Klasse oder als Halter, der die Fahrt zulässt. Wer nur den Führerschein nicht dabeihat, handelt ordnungswidrig.',
    phrases:
      'ohne Fahrerlaubnis, Fahrerlaubnis entzogen, Führerschein entzogen, Führerschein beschlagnahmt, nie Führerschein',
    hints: 'ohne Führerschein, trotz Fahrverbot, falsche Klasse, Mofa frisiert',
    exceptions:
      'mitgeführt vergessen Hause ausgehändigt Fahrgastbeförderung Auflage Brille Begleitung abgeliefert abgegeben Sonntag Feiertag',
  },
  {
    title: 'Trunkenheit im Verkehr',
    provisions: [{ law: 'StGB', section: '316' }],
    note: 'Mit Kfz und E-Scooter ab 1,1 ‰, mit dem Fahrrad ab 1,6 ‰. Bei Ausfallerscheinungen schon ab 0,3 ‰ oder unter Drogen; bei Gefährdung gilt § 315c StGB. Die 0,5-Promille-Grenze gilt nicht für Radfahrer.',
    phrases: 'Trunkenheit im Verkehr, absolute Fahruntüchtigkeit, relative Fahruntüchtigkeit',
    hints:
      'Ausfallerscheinungen, Schlangenlinien, volltrunken, Fahrrad Alkohol, Alkohol Unfall, Drogen Unfall, THC Unfall',
    bloodAlcoholLimits: { motorVehicle: 1.1, bicycle: 1.6 },
  },
  {
    title: 'Gefährdung des Straßenverkehrs',
    provisions: [{ law: 'StGB', section: '315c' }],
    note: 'Fahruntüchtig oder grob verkehrswidrig und rücksichtslos gefahren und dadurch Menschen oder Sachen von bedeutendem Wert gefährdet.',
    phrases: 'Straßenverkehrsgefährdung',
    hints: 'grob verkehrswidrig, Sekundenschlaf, eingeschlafen',
  },
  {
    title: 'Verbotenes Kraftfahrzeugrennen',
    provisions: [{ law: 'StGB', section: '315d' }],
    note: 'Auch allein, wenn jemand grob verkehrswidrig und rücksichtslos die höchstmögliche Geschwindigkeit erreichen will.',
    phrases:
      'Autorennen, Straßenrennen, Kraftfahrzeugrennen, Alleinrennen, Wettrennen, illegales Rennen, Rennen gefahren',
  },
  {
    title: 'Gefährlicher Eingriff in den Straßenverkehr',
    provisions: [{ law: 'StGB', section: '315b' }],
    note: 'Anlagen oder Fahrzeuge beschädigt oder Hindernisse bereitet und dadurch Menschen oder Sachen von bedeutendem Wert gefährdet.',
    phrases: 'gefährlicher Eingriff, Steinewerfer, Steine Brücke geworfen, Radmuttern gelöst',
  },
  {
    title: 'Nötigung',
    provisions: [{ law: 'StGB', section: '240' }],
    note: 'Etwa durch anhaltendes dichtes Auffahren oder absichtliches Ausbremsen.',
    phrases: 'Nötigung',
    hints: 'ausgebremst, Lichthupe gedrängelt',
  },
  {
    title: 'Fahren ohne Haftpflichtversicherung',
    provisions: [
      { law: 'PflVG', section: '6' },
      { law: 'PflVG', section: '30' },
    ],
    note: 'Wenn kein Versicherungsvertrag besteht, auch bei Mofa und E-Scooter. Fehlt nur das Kennzeichen oder die Plakette, ist es eine Ordnungswidrigkeit.',
    phrases: 'Pflichtversicherungsgesetz, PflVG',
    hints: 'ohne Versicherung, Versicherungskennzeichen abgelaufen',
    exceptions: 'mitgeführt Angaben Bescheinigung',
  },
  {
    title: 'Kennzeichenmissbrauch oder Urkundenfälschung',
    provisions: [
      { law: 'StVG', section: '22' },
      { law: 'StGB', section: '267' },
    ],
    note: 'Kennzeichen in rechtswidriger Absicht verändert, verdeckt oder an ein anderes Fahrzeug montiert; ebenso gefälschte Plaketten und Papiere.',
    phrases: 'Kennzeichenmissbrauch, Urkundenfälschung, gefälscht, Dublette',
    hints:
      'falsches Kennzeichen, fremdes Kennzeichen, Kennzeichen gestohlen, Kennzeichen abgeklebt, Kennzeichen manipuliert',
    exceptions: 'angebracht',
  },
  {
    title: 'Missbrauch von Wegstreckenzählern und Geschwindigkeitsbegrenzern',
    provisions: [{ law: 'StVG', section: '22b' }],
    note: 'Die Messung des Kilometerzählers verfälscht oder die Funktion des Begrenzers aufgehoben oder beeinträchtigt.',
    phrases: 'Tachomanipulation, Tacho zurückgedreht, Kilometerstand manipuliert',
    hints: 'Begrenzer manipuliert',
  },
  {
    title: 'Unterlassene Hilfeleistung, Behinderung von Helfern',
    provisions: [{ law: 'StGB', section: '323c' }],
    note: 'Wer hilflose Personen zur Schau stellend aufnimmt, macht sich nach § 201a StGB strafbar.',
    phrases: 'unterlassene Hilfeleistung',
    hints: 'Gaffer, gaffen, Schaulustige',
  },
  {
    title: 'Fahrlässige Körperverletzung oder Tötung',
    provisions: [
      { law: 'StGB', section: '229' },
      { law: 'StGB', section: '222' },
    ],
    note: 'Kommt bei jedem Unfall mit Personenschaden in Betracht.',
    phrases: 'Körperverletzung, fahrlässige Tötung',
    hints: 'Personenschaden, tödlich',
  },
  {
    title: 'Widerstand gegen Vollstreckungsbeamte',
    provisions: [{ law: 'StGB', section: '113' }],
    note: 'Bei einem tätlichen Angriff gilt § 114 StGB.',
    phrases: 'Widerstand, tätlicher Angriff',
  },
  {
    title: 'Beleidigung',
    provisions: [{ law: 'StGB', section: '185' }],
    note: 'Auch durch Gesten. Die Tat wird in der Regel nur auf Antrag verfolgt.',
    phrases: 'Beleidigung, beleidigt, Mittelfinger, Stinkefinger, Vogel gezeigt',
  },
];
