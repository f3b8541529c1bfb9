import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

type PlatformMetadata = { bundle: string; assets: { path: string }[] };

const OUTPUT_DIRECTORY = 'dist';
const DEV_SOURCE_PATTERN = /^\/?(dev|test|server)\//;

function formatSize(paths: string[]): string {
  const sizeBytes = [...new Set(paths)].reduce(
    (sum, path) => sum + statSync(join(OUTPUT_DIRECTORY, path)).size,
    0,
  );
  return `${(sizeBytes / 1e6).toFixed(2)} MB`;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

// The Hermes compiler ships no binary for Linux on Arm.
const bytecodeFlag =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`expo export --platform ios --platform android --source-maps ${bytecodeFlag}`, {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
});

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
  'metadata.json',
);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => /^\/?src\/AppRoot/.test(source))) {
    throw new Error(`The ${platform} source map has no project-relative path to check`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }

  const assetPaths = assets.map((asset) => asset.path);
  console.log(`${platform}: bundle ${formatSize([bundle])}, assets ${formatSize(assetPaths)}`);
}
