export const CREATE_CV_KEYWORD_LISTS_SQL = `
  CREATE TABLE cv_keyword_lists (
    target_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    keywords jsonb NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON cv_keyword_lists (user_id);
`;
