import {testGatewayContract} from '../../../test/gateway-contract';
import {useWorld} from '../../../test/use-world';

const world = useWorld({postgres: true});

testGatewayContract('the local gateway', () => ({
  gateway: world.services.gateway,
  cards: {good: 'tok_ok', declined: 'tok_declined', losesAnswer: 'tok_timeout'},
  banks: {good: 'btok_ok', failing: 'btok_failing'},
  goTo: world.clock.set,
}));
