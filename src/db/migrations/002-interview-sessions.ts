export const CREATE_INTERVIEW_SESSION_TABLES = `
  CREATE TABLE interview_sessions (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    role TEXT NOT NULL,
    level TEXT NOT NULL,
    stage TEXT NOT NULL,
    question_count INTEGER NOT NULL,
    mode TEXT NOT NULL,
    status TEXT NOT NULL,
    answer_count INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    company TEXT NOT NULL,
    cv_id TEXT,
    problem TEXT,
    job_description TEXT NOT NULL,
    cv_text TEXT NOT NULL
  );
  CREATE INDEX interview_sessions_started_at ON interview_sessions (started_at);

  CREATE TABLE interview_turns (
    session_id TEXT NOT NULL REFERENCES interview_sessions (id) ON DELETE CASCADE,
    turn_index INTEGER NOT NULL,
    status TEXT NOT NULL,
    is_follow_up INTEGER NOT NULL,
    competency_id TEXT,
    recording_id TEXT,
    metrics TEXT,
    question TEXT NOT NULL,
    clarifications TEXT NOT NULL,
    answer_text TEXT NOT NULL,
    PRIMARY KEY (session_id, turn_index)
  );
`;
