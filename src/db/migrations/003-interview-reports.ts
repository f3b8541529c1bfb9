export const CREATE_INTERVIEW_REPORT_TABLES = `
  CREATE TABLE interview_report_requests (
    session_id TEXT PRIMARY KEY REFERENCES interview_sessions (id) ON DELETE CASCADE,
    failure_code TEXT,
    request TEXT NOT NULL
  );

  CREATE TABLE interview_reports (
    session_id TEXT PRIMARY KEY REFERENCES interview_sessions (id) ON DELETE CASCADE,
    created_at INTEGER NOT NULL,
    overall INTEGER NOT NULL,
    clarity INTEGER NOT NULL,
    confidence INTEGER NOT NULL,
    structure INTEGER NOT NULL,
    relevance INTEGER NOT NULL,
    delivery INTEGER NOT NULL,
    fillers_per_minute REAL,
    report TEXT NOT NULL
  );
  CREATE INDEX interview_reports_created_at ON interview_reports (created_at);

  CREATE TABLE interview_answer_feedback (
    session_id TEXT NOT NULL REFERENCES interview_sessions (id) ON DELETE CASCADE,
    turn_index INTEGER NOT NULL,
    feedback TEXT NOT NULL,
    PRIMARY KEY (session_id, turn_index)
  );

  CREATE TABLE interview_answer_retries (
    session_id TEXT NOT NULL REFERENCES interview_sessions (id) ON DELETE CASCADE,
    turn_index INTEGER NOT NULL,
    retry_number INTEGER NOT NULL,
    recording_id TEXT,
    metrics TEXT,
    answer_text TEXT NOT NULL,
    feedback TEXT,
    PRIMARY KEY (session_id, turn_index, retry_number)
  );
`;
