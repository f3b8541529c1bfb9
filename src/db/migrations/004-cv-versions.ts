export const CREATE_CV_VERSION_TABLES = `
  CREATE TABLE cv_versions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    target_role TEXT NOT NULL,
    job_description TEXT NOT NULL,
    template_id TEXT NOT NULL,
    paper_size TEXT NOT NULL,
    section_order TEXT NOT NULL,
    suggestions TEXT NOT NULL,
    placeholders TEXT NOT NULL,
    unassigned_text TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE cv_sections (
    cv_id TEXT NOT NULL REFERENCES cv_versions (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    items TEXT NOT NULL,
    PRIMARY KEY (cv_id, kind)
  );
`;
