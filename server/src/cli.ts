import {Command} from 'commander';
import {causeOf} from './causeOf';
import {importCommand} from './commands/import';
import {refreshCommand} from './commands/refresh';
import {serveCommand} from './commands/serve';

try {
  await new Command('sba')
    .description('The backend of Small Business Analytics')
    .addCommand(serveCommand)
    .addCommand(importCommand)
    .addCommand(refreshCommand)
    .parseAsync();
} catch (error) {
  console.error(`sba: ${causeOf(error)}`);
  process.exit(1);
}
