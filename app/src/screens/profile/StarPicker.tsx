import {STARS} from '@carpool/core';
import {FieldError, Icon, Row, Stack, Text, Touchable} from '../../components';
import {countStars} from '../../components/person/ReviewBody';
import {useHaptics} from '../../hooks';
import {t} from '../../i18n';

interface Props {
  /** 0 until one is chosen. */
  value: number;
  onChange: (stars: number) => void;
  error?: string;
}

export function StarPicker({value, onChange, error}: Props) {
  const haptic = useHaptics();
  const chosen = STARS.find(stars => stars === value);
  return (
    <Stack align="center" gap="xs">
      <Row gap="xs" role="radiogroup" aria-label={t('profile.rate.stars')}>
        {STARS.map(stars => (
          <Touchable
            key={stars}
            role="radio"
            label={countStars(stars)}
            aria-checked={stars === value}
            onPress={() => {
              haptic('selection');
              onChange(stars);
            }}>
            <Icon
              name={stars <= value ? 'star' : 'star-outline'}
              size={46}
              color={stars <= value ? 'star' : 'borderStrong'}
            />
          </Touchable>
        ))}
      </Row>
      {error ? (
        <FieldError>{error}</FieldError>
      ) : (
        <Text variant="bodyStrong" color={chosen ? 'text' : 'muted'}>
          {chosen ? t(`profile.rate.words.stars${chosen}`) : t('profile.rate.choose')}
        </Text>
      )}
    </Stack>
  );
}
