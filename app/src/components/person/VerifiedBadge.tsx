import type {StyleProp, ViewStyle} from 'react-native';
import {t} from '../../i18n';
import {makeStyles} from '../../theme';
import {useSheet} from '../dialogs/useSheet';
import {Banner} from '../feedback/Banner';
import {Button} from '../buttons/Button';
import {Icon} from '../basics/Icon';
import {Sheet} from '../dialogs/Sheet';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

/** A tap says what the badge does and doesn't vouch for. */
export function VerifiedBadge({school, style}: {school: string; style?: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  const sheet = useSheet();
  return (
    <>
      <Touchable
        label={t('profile.verified.badge')}
        accessibilityHint={t('profile.verified.opensHelp')}
        onPress={sheet.open}
        style={[styles.badge, style]}>
        <Icon name="check-decagram" size={18} color="money" />
        <Text variant="metaStrong" color="money" style={styles.words}>
          {t('profile.verified.badge')}
        </Text>
        <Icon name="information-outline" size={18} color="muted" />
      </Touchable>
      <Sheet
        {...sheet}
        title={t('profile.verified.badge')}
        footer={<Button label={t('profile.verified.understood')} onPress={sheet.onClose} />}>
        <Banner
          tone="success"
          title={t('profile.verified.means')}
          message={t('profile.verified.meansDetail', {school})}
        />
        <Banner
          tone="warning"
          title={t('profile.verified.meansNot')}
          message={t('profile.verified.meansNotDetail')}
        />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({space}) => ({
  badge: {flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm},
  words: {flexGrow: 1},
}));
