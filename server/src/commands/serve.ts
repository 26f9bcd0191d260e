import {Command} from 'commander';
import type {FastifyInstance} from 'fastify';
import {causeOf} from '../causeOf';
import {openContext, type Context} from '../context';
import {buildServer} from '../server';
import {readSettings} from '../settings';

/** Longer than the 8 s for which a report waits on its build. */
const SHUTDOWN_MS = 15_000;
const IDLE_SWEEP_MS = 100;

async function shutDown(
  server: FastifyInstance,
  {db, log}: Context,
): Promise<void> {
  log.info('Shutting down');
  setTimeout(() => {
    log.warn('Requests were still open at the end of the grace period');
    process.exit(1);
  }, SHUTDOWN_MS);
  // A kept-alive connection would stay open after its last answer.
  setInterval(() => server.server.closeIdleConnections(), IDLE_SWEEP_MS);
  await server.close();
  await db.destroy();
  process.exit(0);
}

export const serveCommand = new Command('serve')
  .description('serve the API, the app and the console')
  .action(async () => {
    const context = await openContext(readSettings(process.env));
    const {HOST, PORT, EDITOR_PASSWORD} = context.settings;
    const server = await buildServer(context);
    const address = await server
      .listen({host: HOST, port: PORT})
      .catch(error => {
        throw new Error(
          `cannot listen on HOST ${HOST}, PORT ${PORT}: ${causeOf(error)}`,
        );
      });
    // Ctrl-C under npm arrives twice: from the terminal, and passed on by npm.
    let stopping: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => (stopping ??= shutDown(server, context)));
    }
    console.log(`App: ${address}/app/`);
    console.log(
      EDITOR_PASSWORD
        ? `Console: ${address}/console/`
        : 'Console: off until EDITOR_PASSWORD is set',
    );
  });
