import type {Feature} from '../http/feature';
import {settleBooking} from './settle';

export const payments: Feature = {deadlines: {settle_booking: settleBooking}};
