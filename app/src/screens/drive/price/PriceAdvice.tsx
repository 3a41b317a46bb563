import {formatPrice, type Directions} from '@carpool/core';
import {Button, Card, Icon, Row, Stack, Titled, type IconName} from '../../../components';
import {t} from '../../../i18n';
import {useLargeText} from '../../../theme';
import {amongOthers, suggestionReason} from './advice';

interface Props {
  directions: Directions;
  cents?: number;
  onUse: (cents: number) => void;
}

export function PriceAdvice({directions, cents, onUse}: Props) {
  const {suggestedPriceCents, otherPrices} = directions;
  const price = formatPrice(suggestedPriceCents);
  const Pair = useLargeText() ? Stack : Row;
  return (
    <Card divided>
      <Pair>
        <Point
          icon="lightbulb-on-outline"
          title={t('drive.price.suggestion', {price})}
          detail={suggestionReason(directions)}
        />
        {cents !== suggestedPriceCents && (
          <Button
            compact
            variant="quiet"
            label={t('drive.price.useSuggestion')}
            onPress={() => onUse(suggestedPriceCents)}
          />
        )}
      </Pair>
      {otherPrices && <Point icon="car-multiple" {...amongOthers(cents, otherPrices)} />}
    </Card>
  );
}

function Point({icon, title, detail}: {icon: IconName; title: string; detail?: string}) {
  return (
    <Row gap="md" align="flex-start" style={{flexGrow: 1, flexShrink: 1}}>
      <Icon name={icon} color="brand" />
      <Titled title={title} detail={detail} />
    </Row>
  );
}
