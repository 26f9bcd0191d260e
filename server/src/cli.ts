import {Command} from 'commander';
import {serveCommand} from './commands/serve';

try {
  await new Command('sba')
    .description('The backend of Small Business Analytics')
    .addCommand(serveCommand)
    .parseAsync();
} catch (error) {
  console.error(`sba: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
