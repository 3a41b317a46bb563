import {Tag} from '../../components';
import {t} from '../../i18n';

export function SeatsLeftTag({count}: {count: number}) {
  return (
    <Tag
      icon="seat-outline"
      tone={count === 1 ? 'warning' : 'neutral'}
      label={t('find.card.seatsLeft', {count})}
    />
  );
}
