export const ADDRESS_SCHEMA = '';
