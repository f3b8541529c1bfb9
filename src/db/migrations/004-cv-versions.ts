export const CREATE_CV_VERSION_TABLES = '';
