import {Command} from 'commander';
import {openContext} from '../context';
import {buildServer} from '../server';
import {readSettings} from '../settings';

export const serveCommand = new Command('serve')
  .description('serve the API, the app and the console')
  .action(async () => {
    const context = await openContext(readSettings(process.env));
    const {HOST, PORT, EDITOR_PASSWORD} = context.settings;
    const server = await buildServer(context);
    const address = await server.listen({host: HOST, port: PORT});
    console.log(`App: ${address}/app/`);
    console.log(
      EDITOR_PASSWORD
        ? `Console: ${address}/console/`
        : 'Console: off until EDITOR_PASSWORD is set',
    );
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.once(signal, async () => {
        await server.close();
        await context.db.destroy();
      });
    }
  });
