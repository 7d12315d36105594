/** The edition of the Bundeseinheitlicher Tatbestandskatalog from which the facts in groups/ are taken. */
export const CATALOGUE_EDITION = { number: '15.1', date: '2024-08-22' };
