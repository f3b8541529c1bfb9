export const SCOPE_CV_KEYWORD_LISTS_SQL = `
  -- The existing lists have no owner, and each is generated again on demand.
  DELETE FROM cv_keyword_lists;

  ALTER TABLE cv_keyword_lists
    ADD user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    ADD expires_at timestamptz NOT NULL;
  CREATE INDEX ON cv_keyword_lists (user_id);
`;
