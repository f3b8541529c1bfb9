import { checkProviders } from './providerChecks.js';
import { parseConfig } from '../src/config.js';
import { createContext } from '../src/context.js';
import { createLogger } from '../src/logger.js';
import { runEntryPoint } from '../src/runEntryPoint.js';

await runEntryPoint(async () => {
  const context = createContext(parseConfig(process.env), createLogger('silent'));
  for (const { name, problem } of await checkProviders(context)) {
    console.log(`${name}: ${problem ?? 'ok'}`);
    if (problem) process.exitCode = 1;
  }
});
