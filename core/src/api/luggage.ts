import * as z from 'zod';
import {LUGGAGE} from '../rules/luggage';

export const luggageSchema = z.enum(LUGGAGE, `Choose ${LUGGAGE.join(', ')}`);
