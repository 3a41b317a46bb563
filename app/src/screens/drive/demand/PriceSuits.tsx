import type {DemandQuery, RouteStop, SeatPrice} from '@carpool/core';
import {useDemandQuery} from '../../../api/demand';
import {Banner} from '../../../components';
import {t} from '../../../i18n';
import {isServed, suitedBy, withLegs} from './wanted';

interface Props {
  drive: DemandQuery;
  stops: RouteStop[];
  price: SeatPrice;
}

export function PriceSuits({drive, stops, price}: Props) {
  const served = withLegs(useDemandQuery(drive).currentData).filter(each => isServed(each, stops));
  const count = served.reduce((sum, {students}) => sum + students, 0);
  const suited = served.reduce((sum, wanted) => sum + suitedBy(price, wanted), 0);
  if (count === 0) return null;
  return (
    <Banner
      tone={suited === count ? 'success' : 'warning'}
      icon="hand-wave-outline"
      title={t('demand.suits', {suited, count})}
      message={t('demand.willBeTold')}
    />
  );
}
