import type {Feature} from '../../platform/http/feature';
import {settleBooking} from './settle';

export const payments: Feature = {deadlines: {settle_booking: settleBooking}};
