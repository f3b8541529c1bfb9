export const CREATE_GENERATED_AUDIO_SQL = `
  CREATE TABLE generated_audio (
    file_name text PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    content bytea NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON generated_audio (user_id);

  -- Audio does not compress, so PostgreSQL should not try.
  ALTER TABLE generated_audio ALTER content SET STORAGE EXTERNAL;
`;
