import {buildApp} from '../app';
import type {DeadlineRunner} from '../../platform/deadlines/runner';
import {createWorkers} from '../workers';
import type {Api} from '../../platform/http/feature';
import type {Services} from '../../platform/services';

/** What the demo and the stand-in share: the API with their own routes, on loopback only. */
export async function createLocalServer(
  services: Services,
  webRoot: string | undefined,
  addRoutes: (api: Api, workers: DeadlineRunner) => void,
) {
  const workers = createWorkers(services);
  const app = await buildApp(services, {webRoot, extend: api => addRoutes(api, workers)});
  return {
    app,
    workers,
    /** Starts the deadlines too, and gives the address. */
    async listen(port = 0): Promise<string> {
      services.settings.publicUrl = await app.listen({host: '127.0.0.1', port});
      workers.start();
      return services.settings.publicUrl;
    },
    async close(): Promise<void> {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await workers.stop();
      await services.db.close();
    },
  };
}
