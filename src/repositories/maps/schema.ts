export const MAP_SCHEMA = '';
