import {t} from '../../i18n';
import {Tag} from '../basics/Tag';

export function GoodPriceTag() {
  return <Tag tone="success" icon="tag-outline" label={t('find.goodPrice')} />;
}
