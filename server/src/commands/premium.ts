import { executePremiumCommand } from './executePremiumCommand.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(() => executePremiumCommand(process.argv.slice(2)));
