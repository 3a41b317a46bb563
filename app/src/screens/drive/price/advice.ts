import {FARE_HISTORY_DAYS, formatMoney, formatPrice, type Directions} from '@carpool/core';
import {t} from '../../../i18n';

export function suggestionReason({miles, suggestedPriceCents, suggestion}: Directions): string {
  return t(`drive.price.${suggestion.limit ?? suggestion.reason}`, {
    miles: Math.max(1, Math.round(miles)),
    rate: Number.isInteger(suggestion.centsPerMile)
      ? formatMoney(suggestion.centsPerMile)
      : `${suggestion.centsPerMile}¢`,
    price: formatPrice(suggestedPriceCents),
    days: FARE_HISTORY_DAYS,
  });
}

type OtherPrices = NonNullable<Directions['otherPrices']>;

const ridesIn = (prices: OtherPrices) => prices.reduce((sum, {rides}) => sum + rides, 0);

function standing(cents: number, others: OtherPrices): string {
  const cheaper = ridesIn(others.filter(({priceCents}) => priceCents < cents));
  const dearer = ridesIn(others.filter(({priceCents}) => priceCents > cents));
  if (dearer === ridesIn(others)) return t('drive.price.others.cheapest');
  if (cheaper === ridesIn(others)) return t('drive.price.others.dearest');
  if (cheaper > 0) return t('drive.price.others.between', {count: cheaper});
  return t(dearer === 0 ? 'drive.price.others.same' : 'drive.price.others.jointCheapest');
}

/** Where a price sits among the day's other rides, which come cheapest first. */
export function amongOthers(cents: number | undefined, others: OtherPrices) {
  if (others.length === 0) {
    return {title: t('drive.price.others.none'), detail: t('drive.price.others.noneDetail')};
  }
  const prices = others
    .filter((_, index) => index === 0 || index === others.length - 1)
    .map(({priceCents}) => formatPrice(priceCents))
    .join('–');
  return {
    title: t('drive.price.others.title', {count: ridesIn(others), prices}),
    detail: cents === undefined ? undefined : standing(cents, others),
  };
}
