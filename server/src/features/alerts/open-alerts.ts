import {HOUR} from '@carpool/core';
import {batched} from '../../platform/db/batched';
import {followsFrom, readPosition, type Position} from '../../platform/db/history';
import type {Api} from '../../platform/http/feature';
import type {Services} from '../../platform/services';
import {COPY_LIFE, readAlertChanges, readAlerts} from './alert-changes';
import {AlertTable} from './alert-table';

/**
 * Keeps this process's copy of every alert, since a city has too many to read for each driver. The
 * function that it gives brings the copy up to everything committed before the call.
 */
export function followAlerts({db, geography}: Services): () => Promise<AlertTable> {
  let last: {copy: AlertTable; position: Position; version: number; at: number} | undefined;

  async function catchUp(): Promise<AlertTable> {
    const [{version}, at] = [geography, Date.now()];
    if (last?.version === version && at - last.at < COPY_LIFE) {
      const {ids, alerts, ...position} = await readAlertChanges(db, last.position);
      if (followsFrom(last.position, position)) {
        last.copy.remove(ids ?? []);
        last.copy.add(alerts ?? []);
        return (last = {copy: last.copy, position, version, at}).copy;
      }
    }
    last = undefined;
    // What changes during the reading is put right by the next catch-up.
    const [position, copy] = [await readPosition(db), new AlertTable(geography)];
    for await (const page of readAlerts(db)) copy.add(page);
    return (last = {copy, position, version, at}).copy;
  }

  return batched<void, AlertTable>(catchUp, {oneAtATime: true});
}

/** Reads the copy as the server starts listening and keeps it from ageing, so that no driver waits. */
export function keepReady(app: Api, {log}: Services, catchUp: () => Promise<unknown>): void {
  let timer: NodeJS.Timeout | undefined;
  let latest: Promise<unknown> | undefined;
  const refresh = () => {
    latest = catchUp().catch(err => log.error({err}, 'Could not read the alerts for demand'));
  };
  app.addHook('onListen', async () => {
    timer = setInterval(refresh, HOUR).unref();
    refresh();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await latest;
  });
}
