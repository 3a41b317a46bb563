import type {DeadlineRunner} from '../platform/deadlines/runner';
import type {Api} from '../platform/http/feature';
import type {Services} from '../platform/services';
import {buildApp, type AppOptions} from './app';
import {createWorkers, type WorkerOptions} from './workers';

interface ServerOptions extends Omit<AppOptions, 'extend'>, WorkerOptions {
  host?: string;
  /** Milliseconds for which closing leaves connections open. */
  grace?: number;
  /** Adds hooks and routes ahead of the product's own. */
  extend(api: Api, workers: DeadlineRunner): void;
}

/** The API and the deadlines, which production, the demo and the stand-in start and stop alike. */
export async function createServer(services: Services, options: ServerOptions) {
  const {host = '127.0.0.1', grace = 0} = options;
  const workers = createWorkers(services, options);
  const app = await buildApp(services, {...options, extend: api => options.extend(api, workers)});
  return {
    app,
    workers,
    /** Gives the address, which a local server's links use too. */
    async listen(port = 0): Promise<string> {
      const address = await app.listen({host, port});
      if (services.settings.mode !== 'production') services.settings.publicUrl = address;
      workers.start();
      return address;
    },
    /** Finishes the requests and deadlines that are running, then closes the database. */
    async close(): Promise<void> {
      const cutOff = setTimeout(() => app.server.closeAllConnections(), grace);
      await Promise.all([app.close(), workers.stop()]);
      clearTimeout(cutOff);
      await services.db.close();
    },
  };
}
