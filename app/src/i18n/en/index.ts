import {absence} from './absence';
import {alerts} from './alerts';
import {auth} from './auth';
import {booking} from './booking';
import {changes} from './changes';
import {chat} from './chat';
import {common} from './common';
import {demand} from './demand';
import {drive} from './drive';
import {find} from './find';
import {mail} from './mail';
import {notices} from './notices';
import {payouts} from './payouts';
import {profile} from './profile';
import {safety} from './safety';
import {trip} from './trip';
import {trips} from './trips';

export const en = {
  common,
  changes,
  absence,
  auth,
  find,
  alerts,
  demand,
  trip,
  booking,
  trips,
  drive,
  payouts,
  profile,
  chat,
  mail,
  notices,
  safety,
};
