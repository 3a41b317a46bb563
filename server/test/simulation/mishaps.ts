import type {GatewayRequest, Outcome, PaymentGateway} from '../../src/features/payments/gateway';
import type {Services} from '../../src/platform/services';
import type {Dice} from './dice';

export class Crash extends Error {}

/** Services that die partway through a request. Every locked transaction reads the clock. */
export function dyingServices(services: Services, readsLeft: number): Services {
  const now = () => {
    if (readsLeft-- <= 0) throw new Crash();
    return services.clock.now();
  };
  return {...services, clock: {now}};
}

/** A gateway that loses requests and answers, and declines at random. It notes whom it served. */
export function unreliableGateway(gateway: PaymentGateway, dice: Dice, served: Set<string>) {
  const declinedKeys = new Set<string>();
  const sentKeys = new Set<string>();
  const timeOutSometimes = () => {
    if (dice.chance(0.06)) throw new Error('Timed out');
  };
  const unreliable =
    <Request extends GatewayRequest>(call: (request: Request) => Promise<Outcome>, declines = 0) =>
    async (request: Request): Promise<Outcome> => {
      served.add(request.bookingId);
      timeOutSometimes();
      if (!sentKeys.has(request.key) && dice.chance(declines)) declinedKeys.add(request.key);
      sentKeys.add(request.key);
      const outcome = declinedKeys.has(request.key)
        ? ({status: 'declined'} as const)
        : await call(request);
      timeOutSometimes();
      return outcome;
    };
  return {
    ...gateway,
    hold: unreliable(gateway.hold, 0.03),
    capture: unreliable(gateway.capture, 0.1),
    void: unreliable(gateway.void, 0.03),
    refund: unreliable(gateway.refund, 0.1),
    createPayout: unreliable(gateway.createPayout, 0.03),
    async lookUp(key) {
      timeOutSometimes();
      return gateway.lookUp(key);
    },
  } satisfies PaymentGateway;
}
