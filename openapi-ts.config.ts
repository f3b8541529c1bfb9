import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/generated',
  plugins: [
    '@hey-api/typescript',
    // Zod 4's entry bundles every locale, so the app uses the `zod/v3` subpath.
    { name: 'zod', compatibilityVersion: 3, requests: false, responses: false },
  ],
  logs: { file: false },
});
