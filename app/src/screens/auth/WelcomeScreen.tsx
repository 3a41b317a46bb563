import {formatPrice, MAX_PRICE_CENTS, MIN_AGE, MIN_PRICE_CENTS} from '@carpool/core';
import {StyleSheet, View} from 'react-native';
import {Appear, Button, Row, Screen, Stack, Text} from '../../components';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {makeStyles, MIN_TARGET} from '../../theme';
import {RoadTripArt} from './RoadTripArt';
import {SampleAccounts} from './SampleAccounts';
import {TermsLine} from './TermsLine';
import {useIsDemo} from './useIsDemo';

const PRICES = {min: formatPrice(MIN_PRICE_CENTS), max: formatPrice(MAX_PRICE_CENTS)};

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const demo = useIsDemo();
  return (
    <View style={styles.page}>
      <Screen>
        <Row justify="space-between" style={styles.top}>
          <Text variant="title" color="brand">
            {t('common.appName')}
          </Text>
          {demo && (
            <Button
              compact
              variant="text"
              icon="email-outline"
              label={t('auth.demo.mailbox')}
              onPress={() => navigation.navigate('DemoMail')}
            />
          )}
        </Row>
        <Appear style={styles.art}>
          <View style={StyleSheet.absoluteFill}>
            <RoadTripArt />
          </View>
        </Appear>
        <Stack gap="sm">
          <Text role="heading" variant="hero" align="center">
            {t('auth.welcome.headline')}
          </Text>
          <Text color="muted" align="center">
            {t('auth.welcome.pitch', PRICES)}
          </Text>
        </Stack>
        {demo && <SampleAccounts />}
        <Stack gap="sm">
          <Button
            label={t('auth.toSignUp')}
            onPress={() => navigation.navigate('SignUp')}
            style={styles.glow}
          />
          <Button
            variant="outline"
            label={t('auth.toSignIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <TermsLine lead={t('auth.welcome.legal', {age: MIN_AGE})} />
        </Stack>
      </Screen>
      <View style={[styles.circle, styles.upper]} />
      <View style={[styles.circle, styles.lower]} />
    </View>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  page: {flex: 1, overflow: 'hidden'},
  top: {minHeight: MIN_TARGET, flexWrap: 'wrap', alignContent: 'center'},
  art: {flexGrow: 1, minHeight: 120},
  glow: {boxShadow: `0 6px 16px ${colors.glow}`},
  circle: {
    position: 'absolute',
    width: 300,
    height: 300,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    opacity: 0.04,
    pointerEvents: 'none',
  },
  upper: {top: -130, right: -110},
  lower: {bottom: -170, left: -140},
}));
