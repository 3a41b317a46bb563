import {formatPrice, type PriceBand} from '@carpool/core';
import {useId} from 'react';
import {Button, Card, FieldError, IconButton, Row, Text} from '../../../components';
import {t} from '../../../i18n';
import {AmountInput} from './AmountInput';
import {PriceSlider} from './loadSlider';
import {usePriceControl} from './usePriceControl';

interface Props {
  /** As typed. */
  value: string;
  onChange: (text: string) => void;
  suggestedCents?: number;
  band?: PriceBand;
  error?: string;
}

const VERDICT_COLORS = {below: 'money', within: 'money', above: 'warningText'} as const;

const verdictOn = (cents: number, {lowCents, highCents}: PriceBand) =>
  cents < lowCents ? 'below' : cents > highCents ? 'above' : 'within';

export function PriceControl({value, onChange, suggestedCents, band, error}: Props) {
  const errorId = useId();
  const price = usePriceControl(value, onChange, suggestedCents);
  const {cents, nearestCents, limitReason} = price;
  const problem = error ?? price.problem;
  const verdict = band && cents !== undefined ? verdictOn(cents, band) : undefined;

  return (
    <Card gap="sm">
      <Row gap="md">
        <IconButton
          filled
          icon="minus"
          color="brand"
          label={t('drive.price.lower')}
          onPress={() => price.step(-1)}
        />
        <AmountInput
          value={value}
          onChangeText={price.type}
          onBlur={price.finishTyping}
          valid={cents !== undefined}
          error={problem}
          errorId={errorId}
        />
        <IconButton
          filled
          icon="plus"
          color="brand"
          label={t('drive.price.raise')}
          onPress={() => price.step(1)}
        />
      </Row>
      {problem ? (
        <Row wrap justify="center">
          <FieldError id={errorId}>{problem}</FieldError>
          {nearestCents !== undefined && (
            <Button
              compact
              variant="outline"
              label={t('drive.price.use', {price: formatPrice(nearestCents)})}
              onPress={() => price.set(nearestCents)}
            />
          )}
        </Row>
      ) : (
        <Text
          aria-live="polite"
          variant="meta"
          weight={600}
          align="center"
          color={verdict && !limitReason ? VERDICT_COLORS[verdict] : 'muted'}>
          {limitReason ?? t(`drive.price.${verdict ?? 'perSeat'}`)}
        </Text>
      )}
      <PriceSlider cents={price.position} band={band} onChange={price.set} onStep={price.step} />
    </Card>
  );
}
