export interface GatewayRequest {
  /** Sending a key again changes nothing and gives the first outcome. */
  key: string;
  bookingId: string;
  amountCents: number;
}

export interface HoldTerms {
  /** Stands for the same card in a later `hold`. */
  cardRef: string;
  /** ISO 8601. */
  expiresAt: string;
}

/** `ref` is the gateway's id for what it did. `terms` come with every hold. */
export type Outcome = {status: 'succeeded'; ref: string; terms?: HoldTerms} | {status: 'declined'};

/**
 * A card processor. An outcome is final. A call that throws, as on a time-out, may or may not
 * have happened: the server looks its key up, and sends it again if it is unknown.
 */
export interface PaymentGateway {
  /** No real money moves, which the app and the mail then say. */
  isTest: boolean;
  /** Whether a client's text is one of this gateway's tokens. A card number never is. */
  isCardToken(text: string): boolean;
  /** The account that payouts go to, or undefined if the token is refused. */
  connectBank(bankToken: string): Promise<string | undefined>;
  /** An account as its owner knows it, such as its bank and last four digits. */
  bankName(accountId: string): Promise<string>;
  /** `card` is a token, or the `cardRef` of an earlier hold. */
  hold(request: GatewayRequest & {card: string}): Promise<Outcome>;
  /** Takes up to the amount held, once, and releases the rest. */
  capture(request: GatewayRequest & {holdId: string}): Promise<Outcome>;
  /** Also succeeds on a hold that has lapsed. */
  void(request: GatewayRequest & {holdId: string}): Promise<Outcome>;
  refund(request: GatewayRequest & {holdId: string}): Promise<Outcome>;
  createPayout(request: GatewayRequest & {accountId: string}): Promise<Outcome>;
  /** Undefined if no request with this key has arrived. */
  lookUp(key: string): Promise<Outcome | undefined>;
}
