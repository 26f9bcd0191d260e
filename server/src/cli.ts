import {Command} from 'commander';
import {importCommand} from './commands/import';
import {serveCommand} from './commands/serve';

try {
  await new Command('sba')
    .description('The backend of Small Business Analytics')
    .addCommand(serveCommand)
    .addCommand(importCommand)
    .parseAsync();
} catch (error) {
  console.error(`sba: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
