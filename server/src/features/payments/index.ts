export type {PaymentGateway} from './gateway';
export {balancesOf} from './ledger';
export {createLocalGateway} from './local-gateway';
export {
  beginOperation,
  operationStatus,
  pendingOperation,
  recordNoAnswer,
  send,
  type Attempt,
  type Intent,
} from './operations';
export type {PaymentOrder, PaymentReport, PaymentResult} from './order';
export {nextAttempt} from './plan';
export {recordOutcome} from './record';
