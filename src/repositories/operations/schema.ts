export const OPERATION_SCHEMA = '';
