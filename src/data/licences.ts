export interface Licences {
  packages: { name: string; licence: string; textIndex: number }[];
  texts: string[];
}

/** Loads the licence texts at the first call, not at launch. `npm run check:release -- --update-licences` writes them. */
export function loadLicences(): Licences {
  return require('./licence-texts.json');
}
