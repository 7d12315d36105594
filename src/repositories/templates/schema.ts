export const TEMPLATE_SCHEMA = '';
