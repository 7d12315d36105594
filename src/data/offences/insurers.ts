import type { InsurerCountry, InsurerLink } from '@/models/offences/insurers';

export const CENTRAL_HOTLINE_NUMBER = '0800 250 2600';

export const CENTRAL_HOTLINE_LINK: InsurerLink = {
  organisation: 'Zentralruf der Autoversicherer',
  kind: 'lookupForm',
  url: 'https://www.zentralruf.de/online-anfrage/anfrageformular',
};

export const GREEN_CARD_BUREAU_LINK: InsurerLink = {
  organisation: 'Deutsches Büro Grüne Karte',
  kind: 'homePage',
  url: 'https://www.gruene-karte.de/',
};

export const COUNCIL_OF_BUREAUX_LINK: InsurerLink = {
  organisation: 'Council of Bureaux',
  kind: 'homePage',
  url: 'https://www.cobx.org/',
};

/** In German alphabetical order. */
export const INSURER_COUNTRIES: readonly InsurerCountry[] = [
  {
    name: 'Bulgarien',
    plateCode: 'BG',
    aliases: [],
    links: [{ organisation: 'Гаранционен фонд', kind: 'homePage', url: 'https://www.guaranteefund.org/bg' }],
  },
  {
    name: 'Dänemark',
    plateCode: 'DK',
    aliases: [],
    links: [
      {
        organisation: 'Motorregister',
        kind: 'vehicleRegister',
        url: 'https://motorregister.skat.dk/dmr-kerne/koeretoejdetaljer/visKoeretoej',
      },
      { organisation: 'DFIM', kind: 'homePage', url: 'https://dfim.dk/' },
    ],
  },
  {
    name: 'Italien',
    plateCode: 'I',
    aliases: ['IT'],
    links: [
      {
        organisation: "Il Portale dell'Automobilista",
        kind: 'lookupForm',
        url: 'https://www.ilportaledellautomobilista.it/web/portale-automobilista/ext/verifica-copertura-rc',
      },
    ],
  },
  {
    name: 'Lettland',
    plateCode: 'LV',
    aliases: [],
    links: [{ organisation: 'LTAB', kind: 'homePage', url: 'https://www.ltab.lv/' }],
  },
  {
    name: 'Litauen',
    plateCode: 'LT',
    aliases: [],
    links: [
      {
        organisation: "Motor Insurers' Bureau of Lithuania",
        kind: 'lookupForm',
        url: 'https://www.cab.lt/en/check-vehicle-insurance/',
      },
    ],
  },
  {
    name: 'Niederlande',
    plateCode: 'NL',
    aliases: ['Holland'],
    links: [{ organisation: 'RDW', kind: 'vehicleRegister', url: 'https://ovi.rdw.nl/' }],
  },
  {
    name: 'Österreich',
    plateCode: 'A',
    aliases: ['AT'],
    links: [
      {
        organisation: 'VVO Versichererauskunft',
        kind: 'lookupForm',
        url: 'https://vvonet.vvo.at/vvonet_versichererauskunft',
      },
    ],
  },
  {
    name: 'Polen',
    plateCode: 'PL',
    aliases: [],
    links: [{ organisation: 'Ubezpieczeniowy Fundusz Gwarancyjny', kind: 'homePage', url: 'https://www.ufg.pl/' }],
  },
  {
    name: 'Rumänien',
    plateCode: 'RO',
    aliases: [],
    links: [{ organisation: 'AIDA (BAAR)', kind: 'lookupForm', url: 'https://www.aida.info.ro/polite-rca' }],
  },
  {
    name: 'Schweden',
    plateCode: 'S',
    aliases: ['SE'],
    links: [
      {
        organisation: 'Transportstyrelsen',
        kind: 'vehicleRegister',
        url: 'https://fordon-fu-regnr.transportstyrelsen.se/',
      },
    ],
  },
  {
    name: 'Tschechien',
    plateCode: 'CZ',
    aliases: ['Tschechische Republik'],
    links: [
      {
        organisation: 'Česká kancelář pojistitelů',
        kind: 'lookupForm',
        url: 'https://ic.ckp.cz/ICwww/servlet?_page=searchSPZ',
      },
    ],
  },
  {
    name: 'Ukraine',
    plateCode: 'UA',
    aliases: [],
    links: [{ organisation: 'МТСБУ', kind: 'lookupForm', url: 'https://policy.mtsbu.ua/' }],
  },
  {
    name: 'Ungarn',
    plateCode: 'H',
    aliases: ['HU'],
    links: [{ organisation: 'MABISZ', kind: 'homePage', url: 'https://mabisz.hu/' }],
  },
  {
    name: 'Vereinigtes Königreich',
    plateCode: 'UK',
    aliases: ['GB', 'Großbritannien', 'England', 'Schottland', 'Wales', 'Nordirland'],
    links: [{ organisation: 'askMID', kind: 'lookupForm', url: 'https://www.askmid.com/askmidenquiry.aspx' }],
  },
];
