export const CREATE_CV_KEYWORD_LISTS_SQL = `
  CREATE TABLE cv_keyword_lists (
    target_hash text PRIMARY KEY,
    keywords jsonb NOT NULL
  );
`;
