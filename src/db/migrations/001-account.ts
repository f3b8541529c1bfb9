export const CREATE_ACCOUNT_TABLES = `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    auth_user_id TEXT NOT NULL UNIQUE,
    display_name TEXT NOT NULL,
    stage TEXT NOT NULL,
    target_role TEXT NOT NULL,
    level TEXT NOT NULL,
    ielts_track TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE preferences (
    key TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  );
`;
