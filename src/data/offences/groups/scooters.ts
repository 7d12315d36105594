import type { OffenceGroupDefinition } from '@/models/offences/offence';

// prettier-ignore
export function createScootersGroups(): OffenceGroupDefinition[] {
  return [
    {
      title: 'Mit dem E-Scooter auf unzulässiger Verkehrsfläche gefahren',
      frequency: 'common',
      synonyms: ['E-Scooter auf dem Gehweg', 'E-Scooter in der Fußgängerzone', 'E-Scooter im Park', 'E-Scooter auf der Straße trotz Radweg'],
      rows: [
        ['610100', { area: 'urban' }, 1500, 0, 0, null, [], ['§ 10 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238 BKat']],
        ['610101', { area: 'urban', consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 10 Abs. 1, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238.1 BKat', '§ 19 OWiG']],
        ['610102', { area: 'urban', consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 10 Abs. 1, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238.2 BKat', '§ 19 OWiG']],
        ['610103', { area: 'urban', consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 10 Abs. 1, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238.3 BKat', '§ 19 OWiG']],
        ['610106', { area: 'rural' }, 1500, 0, 0, null, [], ['§ 10 Abs. 2, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238 BKat']],
        ['610107', { area: 'rural', consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 10 Abs. 2, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238.1 BKat', '§ 19 OWIG']],
        ['610108', { area: 'rural', consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 10 Abs. 2, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238.2 BKat', '§ 19 OWiG']],
        ['610109', { area: 'rural', consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 10 Abs. 2, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Person auf dem E-Scooter mitgenommen',
      frequency: 'common',
      synonyms: ['zu zweit auf dem E-Scooter', 'zwei Personen auf dem E-Scooter', 'E-Scooter mit Kind', 'E-Scooter mit Beifahrer', 'Tandem'],
      rows: [
        ['608000', {}, 1000, 0, 0, null, [], ['§ 8, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'E-Scooter ohne gültige Versicherungsplakette',
      frequency: 'common',
      synonyms: ['E-Scooter ohne Kennzeichen', 'E-Scooter ohne Versicherung', 'E-Scooter Versicherungskennzeichen abgelaufen', 'E-Scooter Plakette'],
      rows: [
        ['602118', {}, 4000, 0, 0, null, [], ['§ 2 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '235 BKat']],
        ['602124', { role: 'ownerPermitting' }, 4000, 0, 0, null, [], ['§ 2 Abs. 1, 4, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '235a BKat']],
      ],
    },
    {
      title: 'E-Scooter ohne Betriebserlaubnis',
      frequency: 'occasional',
      synonyms: ['E-Scooter ohne Zulassung', 'E-Scooter ohne Straßenzulassung'],
      rows: [
        ['602606', {}, 7000, 0, 0, null, [], ['§ 2 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '234 BKat']],
        ['602612', { role: 'ownerPermitting' }, 7000, 0, 0, null, [], ['§ 2 Abs. 1, 4, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '234a BKat']],
      ],
    },
    {
      title: 'E-Scooter mit erloschener Betriebserlaubnis',
      frequency: 'rare',
      synonyms: ['E-Scooter getunt', 'E-Scooter entdrosselt'],
      rows: [
        ['602154', { role: 'ownerPermitting' }, 3000, 0, 0, null, [], ['§ 2 Abs. 4, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '236a BKat']],
        ['602148', { situation: 'Verkehrssicherheit wesentlich beeinträchtigt' }, 3000, 0, 0, null, [], ['§ 2 Abs. 3, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '236 BKat']],
      ],
    },
    {
      title: 'E-Scooter störend abgestellt',
      frequency: 'occasional',
      synonyms: ['E-Scooter auf dem Gehweg geparkt', 'E-Scooter liegt im Weg', 'E-Scooter blockiert den Gehweg'],
      rows: [
        ['101133', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '1.2 BKat']],
        ['101134', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '1.3 BKat']],
      ],
    },
    {
      title: 'Beleuchtung am E-Scooter nicht vorschriftsmäßig',
      frequency: 'occasional',
      synonyms: ['E-Scooter ohne Licht', 'E-Scooter Licht defekt'],
      rows: [
        ['602130', {}, 2000, 0, 0, null, [], ['§ 2 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '237 BKat']],
        ['602030', { role: 'ownerPermitting' }, 2000, 0, 0, null, [], ['§ 2 Abs. 1, 4, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Bremse am E-Scooter nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: ['E-Scooter Bremse defekt'],
      rows: [
        ['602018', {}, 2500, 0, 0, null, [], ['§ 2 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['602024', { role: 'ownerPermitting' }, 2500, 0, 0, null, [], ['§ 2 Abs. 1, 4, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Klingel am E-Scooter nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: ['E-Scooter ohne Klingel'],
      rows: [
        ['602136', {}, 1500, 0, 0, null, [], ['§ 2 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '237a BKat']],
        ['602036', { role: 'ownerPermitting' }, 1500, 0, 0, null, [], ['§ 2 Abs. 1, 4, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'E-Scooter erfüllt sonstige Sicherheitsanforderungen nicht',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['602142', {}, 2500, 0, 0, null, [], ['§ 2 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '237b BKat']],
        ['602042', { role: 'ownerPermitting' }, 2500, 0, 0, null, [], ['§ 2 Abs. 1, 4, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'E-Scooter ohne Identifizierungsnummer oder Fabrikschild',
      frequency: 'rare',
      synonyms: ['FIN', 'Typenschild'],
      rows: [
        ['602006', {}, 1000, 0, 0, null, [], ['§ 2 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['602012', { role: 'ownerPermitting' }, 1000, 0, 0, null, [], ['§ 2 Abs. 1, 4, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Datenbestätigung oder Einzelbetriebserlaubnis des E-Scooters nicht ausgehändigt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['602048', {}, 1000, 0, 0, null, [], ['§ 2 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Bescheinigung über die Versicherungsplakette nicht aufbewahrt oder ausgehändigt',
      frequency: 'rare',
      synonyms: ['E-Scooter Versicherungsnachweis'],
      rows: [
        ['856000', {}, 1000, 0, 0, null, [], ['§ 56 Abs. 2, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Versicherungsplakette am E-Scooter nicht vorschriftsmäßig',
      frequency: 'rare',
      synonyms: ['Plakette falsch angebracht'],
      rows: [
        ['856100', {}, 1000, 0, 0, null, [], ['§ 56 Abs. 4, § 77 FZV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '184 BKat']],
      ],
    },
    {
      title: 'Mit E-Scootern nebeneinander gefahren',
      frequency: 'occasional',
      synonyms: [],
      rows: [
        ['611100', {}, 1500, 0, 0, null, [], ['§ 11 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238a BKat']],
        ['611101', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 11 Abs. 1, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238a.1 BKat', '§ 19 OWiG']],
        ['611102', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 11 Abs. 1, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238a.2 BKat', '§ 19 OWiG']],
        ['611103', { consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 11 Abs. 1, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '238a.3 BKat', '§ 19 OWiG']],
      ],
    },
    {
      title: 'E-Scooter freihändig gefahren',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['611006', {}, 1000, 0, 0, null, [], ['§ 11 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Mit dem E-Scooter an ein fahrendes Fahrzeug angehängt',
      frequency: 'rare',
      synonyms: ['ziehen lassen'],
      rows: [
        ['611000', {}, 1000, 0, 0, null, [], ['§ 11 Abs. 1, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Anhänger am E-Scooter mitgeführt',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['608006', {}, 1000, 0, 0, null, [], ['§ 8, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
      ],
    },
    {
      title: 'Mit dem E-Scooter ohne Handzeichen die Richtung geändert',
      frequency: 'rare',
      synonyms: ['E-Scooter abgebogen ohne Blinker'],
      rows: [
        ['611012', {}, 1000, 0, 0, null, [], ['§ 11 Abs. 3, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['611013', { consequence: 'danger' }, 3000, 0, 0, null, [], ['§ 11 Abs. 3, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['611014', { consequence: 'accident' }, 3500, 0, 0, null, [], ['§ 11 Abs. 3, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit dem E-Scooter schnelleren Radfahrer nicht überholen lassen',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['611018', { consequence: 'obstruction' }, 2000, 0, 0, null, [], ['§ 11 Abs. 4, § 14 eKFV', '§ 24 Abs. 1, 3 Nr. 5 StVG']],
        ['611019', { consequence: 'danger' }, 2500, 0, 0, null, [], ['§ 11 Abs. 4, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['611020', { consequence: 'accident' }, 3000, 0, 0, null, [], ['§ 11 Abs. 4, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
    {
      title: 'Mit dem E-Scooter auf gemeinsamem Geh- und Radweg keine Rücksicht auf Fußgänger',
      frequency: 'rare',
      synonyms: [],
      rows: [
        ['611024', { consequence: 'obstruction' }, 1500, 0, 0, null, ['240'], ['§ 11 Abs. 4, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['611025', { consequence: 'danger' }, 2000, 0, 0, null, ['240'], ['§ 11 Abs. 4, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
        ['611026', { consequence: 'accident' }, 2500, 0, 0, null, ['240'], ['§ 11 Abs. 4, § 14 eKFV', '§ 1 Abs. 2, § 49 StVO', '§ 24 Abs. 1, 3 Nr. 5 StVG', '§ 19 OWiG']],
      ],
    },
  ];
}
