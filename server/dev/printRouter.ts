import express, { Router } from 'express';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { listenOnLoopback } from './listenOnLoopback.js';

const PRINT_TIMEOUT_MS = 60_000;

// The document may run no script, load nothing and navigate nowhere.
const CONTENT_SECURITY_POLICY =
  "sandbox; default-src 'none'; style-src 'unsafe-inline'; font-src data:";

async function printWithChromium(html: string): Promise<Buffer> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'aplomb-print-'));
  const outputPath = join(outputDirectory, 'document.pdf');
  const documentServer = await listenOnLoopback((_request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY);
    response.end(html);
  });

  try {
    await promisify(execFile)(
      process.env.CHROMIUM_PATH ?? 'chromium',
      [
        '--headless',
        '--disable-background-networking',
        '--no-first-run',
        '--no-pdf-header-footer',
        // Chromium refuses to start its sandbox as root, which is the user in most containers.
        ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
        `--user-data-dir=${outputDirectory}`,
        `--print-to-pdf=${outputPath}`,
        documentServer.url,
      ],
      { timeout: PRINT_TIMEOUT_MS },
    );
    return await readFile(outputPath);
  } finally {
    await documentServer.close();
    await rm(outputDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** `POST /dev/print` turns an HTML body into a PDF, as expo-print does on a phone. */
export function createPrintRouter(): Router {
  return Router().post(
    '/dev/print',
    express.text({ type: 'text/html', limit: '10mb' }),
    async (request, response) => {
      response.type('pdf').send(await printWithChromium(request.body));
    },
  );
}
