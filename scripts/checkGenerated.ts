import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

function readGeneratedFiles(): string {
  const appPaths = readdirSync('src/generated').map((fileName) => `src/generated/${fileName}`);
  return ['server/openapi.json', ...appPaths].map((path) => readFileSync(path, 'utf8')).join('');
}

const previousContent = readGeneratedFiles();
execSync('npm run generate');

if (readGeneratedFiles() !== previousContent) {
  console.error('server/openapi.json or src/generated was out of date. Commit the new files.');
  process.exit(1);
}
