/** Tests use their own database, named after the one in DATABASE_URL. */
export function getTestDatabaseUrl() {
  if (!process.env.DATABASE_URL) throw new Error('Set DATABASE_URL to run the server tests');
  const url = new URL(process.env.DATABASE_URL);
  url.pathname += '_test';
  return url.href;
}
