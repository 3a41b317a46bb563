import {createLog} from '../production/log';
import {openServices} from '../production/open-services';
import {readSettings} from '../production/settings';
import type {Services} from '../services';

/** Runs one command and prints its answer. Mail that it queues is sent by a running server. */
export async function withServices(work: (services: Services) => Promise<string>): Promise<void> {
  const log = createLog(process.stderr);
  const services = await openServices(readSettings(process.env), log);
  try {
    console.log(await work(services));
  } finally {
    // A change to the schools starts a reload of campuses, which closing cuts short to no harm.
    log.level = 'silent';
    await services.database.close();
  }
}
