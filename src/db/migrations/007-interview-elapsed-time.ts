export const ADD_INTERVIEW_ELAPSED_TIME = `
  ALTER TABLE interview_sessions ADD COLUMN elapsed_sec INTEGER NOT NULL DEFAULT 0;
`;
