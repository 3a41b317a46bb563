import {useState} from 'react';
import {View} from 'react-native';
import {Button, Chip, ChipRow, Row, Stack, TextField} from '../components';
import {useForm} from '../hooks';
import {t} from '../i18n';
import {useFieldFocus} from '../hooks/useFieldFocus';
import {useLargeText} from '../theme';
import {
  cardTokenSchema,
  digitsOf,
  EMPTY_CARD,
  TEST_CARDS,
  testCard,
  tidyCardNumber,
  tidyExpiry,
} from './card';
import {TestModeNotice} from './TestModeNotice';

const FIELDS = ['number', 'expiry', 'cvc'] as const;

/** Its `submit` hands over a token. Hold it outside the sheet, so that closing loses nothing. */
export function useCardForm(onToken: (cardToken: string) => Promise<void>) {
  const form = useForm(cardTokenSchema, EMPTY_CARD);
  return {...form, ...useFieldFocus(FIELDS, form.errors, () => form.submit(onToken))};
}
type CardForm = ReturnType<typeof useCardForm>;

const DIGITS = {inputMode: 'numeric', autoCorrect: false} as const;

export function CardFields({form}: {form: CardForm}) {
  const stacked = useLargeText();
  const Pair = stacked ? Stack : Row;
  const half = !stacked && {flex: 1};
  return (
    <Stack>
      <TextField
        {...DIGITS}
        {...form.field('number')}
        {...form.keyboard('number')}
        label={t('booking.card.number')}
        icon="credit-card-outline"
        autoComplete="cc-number"
        onChangeText={text => form.set('number', tidyCardNumber(text))}
      />
      <Pair gap="md" align={stacked ? 'stretch' : 'flex-start'}>
        <View style={half}>
          <TextField
            {...DIGITS}
            {...form.field('expiry')}
            {...form.keyboard('expiry')}
            label={t('booking.card.expiry')}
            placeholder={t('booking.card.expiryShape')}
            autoComplete="cc-exp"
            onChangeText={text => form.set('expiry', tidyExpiry(text))}
          />
        </View>
        <View style={half}>
          <TextField
            {...DIGITS}
            {...form.field('cvc')}
            {...form.keyboard('cvc')}
            label={t('booking.card.cvc')}
            autoComplete="cc-csc"
            onChangeText={text => form.set('cvc', digitsOf(text).slice(0, 4))}
          />
        </View>
      </Pair>
      <TestModeNotice />
      <TestCards form={form} />
    </Stack>
  );
}

function TestCards({form}: {form: CardForm}) {
  const [allShown, setAllShown] = useState(false);
  const [working, ...others] = TEST_CARDS;
  const fill = (number: string) => form.reset(testCard(number));
  return (
    <ChipRow wrap>
      <Chip
        role="button"
        icon="auto-fix"
        label={t('booking.card.fill')}
        onPress={() => fill(working.number)}
      />
      {allShown ? (
        others.map(({token, number}) => (
          <Chip
            key={token}
            role="button"
            label={t(`booking.card.tests.${token}`)}
            onPress={() => fill(number)}
          />
        ))
      ) : (
        <Button variant="text" label={t('booking.card.others')} onPress={() => setAllShown(true)} />
      )}
    </ChipRow>
  );
}
