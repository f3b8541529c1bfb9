import Bugsnag from '@bugsnag/expo';
import { AxiosError } from 'axios';

import { startCrashReporter } from '@/services/crashReports/bugsnagCrashReporter';

const USER_TEXT = 'I was dismissed by Northwind';
const fetchMock = jest.fn();

// Bugsnag keeps unsent reports in files.
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' }, info: () => ({ exists: true, isDirectory: true }) },
  Directory: jest.fn(() => ({ exists: true, list: () => [] })),
  File: jest.fn(),
}));

/** Resolves to the body of the next request that Bugsnag sends. */
function capturePayload(): Promise<string> {
  return new Promise((resolve) =>
    fetchMock.mockImplementation(async (_url, { body }) => {
      resolve(body);
      return new Response();
    }),
  );
}

describe('without an API key', () => {
  it('does not start Bugsnag', () => {
    startCrashReporter(undefined);

    expect(Bugsnag.isStarted()).toBe(false);
  });
});

describe('with an API key', () => {
  let crashReporter;

  beforeAll(() => {
    global.fetch = fetchMock;
    for (const method of ['log', 'debug', 'info', 'warn']) {
      jest.spyOn(console, method).mockImplementation();
    }
    crashReporter = startCrashReporter('0123456789abcdef0123456789abcdef');
  });

  it('reports the class of the error', async () => {
    const payload = capturePayload();

    crashReporter.reportError(new RangeError(USER_TEXT));

    expect(JSON.parse(await payload).events[0].exceptions[0].errorClass).toBe('RangeError');
  });

  it.each([
    ['message', new Error(USER_TEXT)],
    [
      'multi-line message',
      new Error(`Failed query\nparams: ${USER_TEXT}\n  at ${USER_TEXT}:10:30`),
    ],
    ['cause', new Error('Save failed', { cause: new Error(USER_TEXT) })],
    ['request', new AxiosError('Request failed', 'ERR_NETWORK', { data: USER_TEXT } as never)],
    ['cause that is not an error', new Error('Save failed', { cause: { answerText: USER_TEXT } })],
    ['thrown value', { answerText: USER_TEXT }],
  ])('sends no user text from the %s', async (_source, error) => {
    const payload = capturePayload();

    crashReporter.reportError(error);

    expect(await payload).not.toContain('Northwind');
  });

  it('sends no user text from the console', async () => {
    const payload = capturePayload();
    console.log(USER_TEXT);

    crashReporter.reportError(new Error('Failure'));

    expect(await payload).not.toContain('Northwind');
  });
});
