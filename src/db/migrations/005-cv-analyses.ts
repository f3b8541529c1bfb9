export const CREATE_CV_ANALYSIS_TABLES = `
  CREATE TABLE cv_analyses (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    failure_code TEXT,
    file_name TEXT NOT NULL,
    file_size_bytes INTEGER NOT NULL,
    target_role TEXT NOT NULL,
    cv_id TEXT REFERENCES cv_versions (id) ON DELETE SET NULL,
    ats_score INTEGER,
    failed_check_count INTEGER,
    created_at INTEGER NOT NULL,
    job_description TEXT NOT NULL,
    baseline TEXT,
    result TEXT,
    file_base64 TEXT
  );
  CREATE INDEX cv_analyses_created_at ON cv_analyses (created_at);
`;
