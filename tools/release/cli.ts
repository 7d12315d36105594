import { parseArgs } from 'node:util';

import { checkBundles } from './bundles';
import { checkLicences, writeLicences } from './licences';
import { checkNativeProjects } from './native-projects';

const { values } = parseArgs({ options: { 'update-licences': { type: 'boolean' } } });

checkNativeProjects();
const modulePaths = checkBundles();
if (values['update-licences']) {
  writeLicences(modulePaths);
} else {
  checkLicences(modulePaths);
}
