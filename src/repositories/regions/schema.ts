export const REGION_SCHEMA = '';
