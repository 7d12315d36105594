export const NAVIGATION_SCHEMA = '';
