export type {PaymentGateway} from './gateway';
export {balancesOf} from './ledger';
export {createLocalGateway} from './local-gateway';
export {
  beginOperation,
  operationStatus,
  pendingOperationId,
  recordNoAnswer,
  send,
  type Attempt,
  type Intent,
} from './operations';
export {lacksCard, type PaymentOrder, type PaymentReport, type PaymentResult} from './order';
export {nextAttempt} from './plan';
export {recordOutcome} from './record';
