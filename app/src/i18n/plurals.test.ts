test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const original = Intl.PluralRules;
  Object.assign(Intl, {PluralRules: undefined});
  const {t} = jest.requireActual('./index');
  const texts = [0, 1, 2].map(count => t('common.seats', {count}));
  Object.assign(Intl, {PluralRules: original});
  expect(texts).toEqual(['0 seats', '1 seat', '2 seats']);
});
