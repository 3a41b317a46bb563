import {createDeadlineRunner, type DeadlineRunner} from '../platform/deadlines/runner';
import {sendMail} from '../platform/mail/outbox';
import type {Services} from '../platform/services';
import {features} from './features';

export interface WorkerOptions {
  /** For each lane of mail. One keeps its order. */
  mailsAtOnce?: {ordinary: number; bulk: number};
  isPaused?(): boolean;
}

const handlersIn = (lane: 'deadlines' | 'bulkDeadlines') =>
  Object.fromEntries(features.flatMap(feature => Object.entries(feature[lane] ?? {})));

/** Four lanes, so that neither a slow mail server nor bulk work holds up money or account mail. */
export function createWorkers(services: Services, options: WorkerOptions = {}): DeadlineRunner {
  const lanes = [
    {handlers: handlersIn('deadlines')},
    {handlers: handlersIn('bulkDeadlines')},
    {handlers: {send_mail: sendMail}, concurrency: options.mailsAtOnce?.ordinary},
    {handlers: {send_bulk_mail: sendMail}, concurrency: options.mailsAtOnce?.bulk},
  ];
  return createDeadlineRunner(services, lanes, options.isPaused);
}
