import addresses from './addresses.json';
import archive from './archive.json';
import common from './common.json';
import documents from './documents.json';
import maps from './maps.json';
import navigation from './navigation.json';
import offences from './offences.json';
import operations from './operations.json';
import regions from './regions.json';
import settings from './settings.json';
import shifts from './shifts.json';
import templates from './templates.json';

export const de = {
  addresses,
  archive,
  common,
  documents,
  maps,
  navigation,
  offences,
  operations,
  regions,
  settings,
  shifts,
  templates,
};
