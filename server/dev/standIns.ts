import { buildFakeEnvironment } from './fakeEnvironment.js';
import { FakeIdentityProvider } from './FakeIdentityProvider.js';
import { FakeProvider } from './fakeProvider/FakeProvider.js';
import type { SpeechEngine } from './fakeProvider/speechEngines.js';
import { listenOnLoopback } from './listenOnLoopback.js';
import { SmtpSink } from './SmtpSink.js';
import type { Environment } from '../src/config.js';

export type StandIns = {
  provider: FakeProvider;
  identityProvider: FakeIdentityProvider;
  smtpSink: SmtpSink;
  /** Every variable that the server requires, except DATABASE_URL. */
  environment: Environment;
  close(): Promise<void>;
};

/** Starts a loopback stand-in for each external service. */
export async function startStandIns(speechEngine?: SpeechEngine): Promise<StandIns> {
  const provider = new FakeProvider(speechEngine);
  const identityProvider = new FakeIdentityProvider();
  const smtpSink = new SmtpSink();
  const providerServer = await listenOnLoopback(provider.app);
  const identityServer = await listenOnLoopback(identityProvider.app);

  return {
    provider,
    identityProvider,
    smtpSink,
    environment: {
      ...buildFakeEnvironment(providerServer.url),
      ...identityProvider.buildEnvironment(identityServer.url),
      SMTP_URL: await smtpSink.listen(),
      SMTP_FROM: 'Aplomb <sign-in@aplomb.test>',
    },
    async close() {
      await Promise.all([providerServer.close(), identityServer.close(), smtpSink.close()]);
    },
  };
}
