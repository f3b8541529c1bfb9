export const CREATE_IELTS_TABLES = `
  CREATE TABLE ielts_attempts (
    id TEXT PRIMARY KEY,
    module TEXT NOT NULL,
    track TEXT NOT NULL,
    task_kind TEXT NOT NULL,
    material_id TEXT,
    title TEXT NOT NULL,
    status TEXT NOT NULL,
    is_retake INTEGER NOT NULL,
    failure_code TEXT,
    progress_count INTEGER NOT NULL,
    raw_score INTEGER,
    overall_band REAL,
    criteria TEXT NOT NULL,
    question_type_counts TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    submitted_at INTEGER,
    feedback TEXT NOT NULL,
    prompt_text TEXT NOT NULL,
    response_text TEXT NOT NULL,
    progress TEXT NOT NULL,
    details TEXT
  );

  CREATE INDEX ielts_attempts_activity_date ON ielts_attempts (coalesce(submitted_at, updated_at));
  CREATE INDEX ielts_attempts_material ON ielts_attempts (module, material_id);
`;
