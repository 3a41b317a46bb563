import {Tag} from '../../components';
import {t} from '../../i18n';

export function SeatsLeftTag({count}: {count: number}) {
  return (
    <Tag
      icon="car-seat"
      tone={count === 1 ? 'warning' : 'neutral'}
      label={t('find.card.seatsLeft', {count})}
    />
  );
}
