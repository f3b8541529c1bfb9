import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { buildFakeEnvironment } from '../dev/fakeEnvironment.js';
import { parseConfig } from '../src/config.js';

const VALID_ENVIRONMENT = {
  ...buildFakeEnvironment('https://provider.example.com/v1'),
  DATABASE_URL: 'postgres://localhost/aplomb',
  SMTP_URL: 'smtps://smtp.example.com',
  SMTP_FROM: 'sign-in@example.com',
};

function parseWith(variables) {
  return parseConfig({ ...VALID_ENVIRONMENT, ...variables });
}

describe('parseConfig', () => {
  it('names every missing variable at once', () => {
    expect(() => parseWith({ APP_SECRET: undefined, SPEECH_BASE_URL: undefined })).toThrow(
      'Invalid configuration (see .env.example):\n  APP_SECRET: is missing\n  SPEECH_BASE_URL: is missing',
    );
  });

  it.each(['', ' \t'])('treats the value %j as unset', (value) => {
    expect(parseWith({ PORT: value }).PORT).toBe(4000);
  });

  it('trims a value', () => {
    expect(parseWith({ MODEL_API_KEY: ' key-1 \r' }).MODEL_API_KEY).toBe('key-1');
  });

  it('names a byte order mark as the cause of a lost variable', () => {
    expect(() => parseWith({ '\uFEFFPORT': '5000' })).toThrow('Save it as UTF-8 without BOM');
  });

  it.each(['pass#word', '12/word', '100%'])('refuses the unencoded password %s', (password) => {
    expect(() => parseWith({ SMTP_URL: `smtps://ada:${password}@smtp.example.com` })).toThrow(
      'Percent-encode',
    );
  });

  it('accepts an encoded password', () => {
    const SMTP_URL = 'smtps://ada%40example.com:p%23%2F%25@smtp.example.com:465';

    expect(parseWith({ SMTP_URL }).SMTP_URL).toBe(SMTP_URL);
  });

  it.each([
    ['APP_SECRET', 'short', 'must have at least 32 characters'],
    [
      'MODEL_BASE_URL',
      'http://provider.example.com',
      'must be an https address, or http on loopback',
    ],
    [
      'MODEL_BASE_URL',
      'http://localhost.example.com',
      'must be an https address, or http on loopback',
    ],
    ['MODEL_BASE_URL', 'api.example.com/v1', 'must be an https address'],
    ['MODEL_BASE_URL', 'https://api.example.com/v1/chat/completions', 'must end before the path'],
    ['SMTP_FROM', 'Aplomb', 'must contain an address'],
    ['PORT', 'http', 'must be a number'],
    ['DATABASE_URL', 'mysql://localhost/aplomb', 'must be a postgres:// address'],
    ['SMTP_URL', 'smtp.example.com', 'must be an smtp:// or smtps:// address'],
    ['APPLE_PRIVATE_KEY', 'not a key', 'must be a private key in PEM format'],
  ])('refuses %s=%s', (name, value, expectedMessage) => {
    expect(() => parseWith({ [name]: value })).toThrow(`${name}: ${expectedMessage}`);
  });

  it('accepts plain http on loopback', () => {
    expect(parseWith({ MODEL_BASE_URL: 'http://localhost:8080/v1' }).MODEL_BASE_URL).toBe(
      'http://localhost:8080/v1',
    );
  });

  it('splits the Google client ids', () => {
    expect(parseWith({ GOOGLE_CLIENT_IDS: 'ios-id, android-id,' }).GOOGLE_CLIENT_IDS).toEqual([
      'ios-id',
      'android-id',
    ]);
  });

  it('requires all Apple variables once one is set', () => {
    expect(() => parseWith({ APPLE_CLIENT_ID: 'app.aplomb' })).toThrow(
      'APPLE_PRIVATE_KEY: is missing',
    );
  });

  it('reads an Apple key that is stored on one line', () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();

    const config = parseWith({
      APPLE_CLIENT_ID: 'app.aplomb',
      APPLE_TEAM_ID: 'team',
      APPLE_KEY_ID: 'key',
      APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
    });

    expect(config.APPLE_PRIVATE_KEY.equals(privateKey)).toBe(true);
  });
});
