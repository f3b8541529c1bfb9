export const CREATE_CV_ANALYSIS_TABLES = '';
