import type {Place} from '@carpool/core';
import type {Geography} from '../../geo/geography';
import {batched} from '../../platform/db/batched';
import {followsFrom, readPosition, type Position} from '../../platform/db/history';
import type {Services} from '../../platform/services';
import type {Journey} from '../search';
import {COPY_LIFE, readAlertChanges, readAlerts, type AlertRow} from './alert-changes';
import {withPlaces} from './locations';

export type OpenAlert = AlertRow & Journey;

/** This process's copy of every alert. A city has thousands, too many to read for each driver. */
export class OpenAlerts {
  private readonly byId = new Map<string, OpenAlert>();
  private readonly byOrigin = new Map<string, {origin: Place; alerts: Set<OpenAlert>}>();

  constructor(private readonly geography: Geography) {}

  add(rows: AlertRow[]): void {
    for (const alert of withPlaces(this.geography, rows)) {
      const {id, origin, originId} = alert;
      this.byId.set(id, alert);
      if (!this.byOrigin.get(originId)?.alerts.add(alert))
        this.byOrigin.set(originId, {origin, alerts: new Set([alert])});
    }
  }

  remove(ids: string[]): void {
    for (const id of ids) {
      const alert = this.byId.get(id);
      if (alert) this.byOrigin.get(alert.originId)?.alerts.delete(alert);
      this.byId.delete(id);
    }
  }

  find(isStart: (origin: Place) => boolean, keep: (alert: OpenAlert) => boolean): OpenAlert[] {
    const found = [];
    for (const {origin, alerts} of this.byOrigin.values()) {
      if (!isStart(origin)) continue;
      for (const alert of alerts) if (keep(alert)) found.push(alert);
    }
    return found;
  }
}

/** Gives a function whose copy holds everything committed before the call. The first call reads it. */
export function followAlerts({db, geography}: Services): () => Promise<OpenAlerts> {
  let last: {copy: OpenAlerts; position: Position; version: number; at: number} | undefined;

  async function catchUp(): Promise<OpenAlerts> {
    const [{version}, at] = [geography, Date.now()];
    if (last?.version === version && at - last.at < COPY_LIFE) {
      const {ids, alerts, ...position} = await readAlertChanges(db, last.position);
      if (followsFrom(last.position, position)) {
        last.copy.remove(ids ?? []);
        last.copy.add(alerts ?? []);
        return (last = {copy: last.copy, position, version, at}).copy;
      }
    }
    const [position, copy] = [await readPosition(db), new OpenAlerts(geography)];
    copy.add(await readAlerts(db));
    return (last = {copy, position, version, at}).copy;
  }

  return batched<void, OpenAlerts>(catchUp, {oneAtATime: true});
}
