export const SHIFT_SCHEMA = '';
