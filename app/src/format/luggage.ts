import type {Luggage} from '@carpool/core';
import {t} from '../i18n';

/** "A suitcase each" */
export const luggageLabel = (luggage: Luggage) =>
  t('drive.luggage.each', {size: t(`drive.luggage.${luggage}`)});
