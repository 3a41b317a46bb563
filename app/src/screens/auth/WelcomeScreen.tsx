import {formatPrice, isRidePath, MAX_PRICE_CENTS, MIN_AGE, MIN_PRICE_CENTS} from '@carpool/core';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Appear, Banner, Button, Row, Screen, Stack, Text} from '../../components';
import {Headline} from '../../components/basics/Headline';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {useAppDispatch, useAppSelector} from '../../store';
import {linkDropped, waitingLinkOf} from '../../store/waitingLink';
import {makeStyles, MIN_TARGET} from '../../theme';
import {RoadTripArt} from './RoadTripArt';
import {SampleAccounts} from './SampleAccounts';
import {TermsLine} from './TermsLine';
import {useIsDemo} from './useIsDemo';
import {WaitingRide} from './WaitingRide';

const ROOM_FOR_ART_AND_RIDE = 740;
const PRICES = {min: formatPrice(MIN_PRICE_CENTS), max: formatPrice(MAX_PRICE_CENTS)};

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const demo = useIsDemo();
  const dispatch = useAppDispatch();
  const waiting = useAppSelector(waitingLinkOf);
  const ridePath = waiting && isRidePath(waiting.path) ? waiting.path : undefined;
  const {height} = useWindowDimensions();
  const cramped = ridePath !== undefined && (demo || height < ROOM_FOR_ART_AND_RIDE);
  const dismiss = {
    label: t('auth.waiting.dismiss'),
    onPress() {
      navigation.setParams({next: undefined});
      dispatch(linkDropped());
    },
  };
  return (
    <View style={styles.page}>
      <Screen>
        <Row justify="space-between" style={styles.top}>
          <Text variant="title" color="brand">
            {t('common.appName')}
          </Text>
          {demo && (
            <Button
              variant="text"
              icon="email-outline"
              label={t('auth.demo.mailbox')}
              onPress={() => navigation.navigate('DemoMail')}
            />
          )}
        </Row>
        <Appear style={cramped ? styles.spacer : styles.art}>
          {!cramped && (
            <View style={StyleSheet.absoluteFill}>
              <RoadTripArt />
            </View>
          )}
        </Appear>
        {ridePath ? (
          <WaitingRide path={ridePath} />
        ) : (
          <Headline
            variant="hero"
            gap="sm"
            title={t('auth.welcome.headline')}
            message={t('auth.welcome.pitch', PRICES)}
          />
        )}
        {waiting && !ridePath && !waiting.ownerId && (
          <Banner message={t('auth.waiting.link')} action={dismiss} />
        )}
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
          {ridePath && <Button variant="text" {...dismiss} />}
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
  spacer: {flexGrow: 1},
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
