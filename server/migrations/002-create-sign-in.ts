export const CREATE_SIGN_IN_SQL = `
  CREATE TABLE sign_in_codes (
    email_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE identities (
    provider text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    encrypted_refresh_token text,
    PRIMARY KEY (provider, subject)
  );
  CREATE INDEX ON identities (user_id);

  -- Account deletion finds rate limits by key prefix.
  CREATE INDEX ON rate_limits (key varchar_pattern_ops);
`;
