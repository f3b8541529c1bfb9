export const CREATE_IELTS_TABLES = '';
