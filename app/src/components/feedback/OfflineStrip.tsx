import type {PropsWithChildren} from 'react';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {t} from '../../i18n';
import {useAppSelector} from '../../store';
import {makeStyles, space} from '../../theme';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';

/** Sits above the whole app. While it shows, it keeps clear of the status bar for the screens. */
export function OfflineStrip({children}: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {online, showingSaved} = useAppSelector(state => state.connection);
  const shown = !online || showingSaved;
  const message = t(online ? 'common.showingSaved' : 'common.offline');
  useAnnouncement(shown ? message : undefined);
  return (
    <>
      {shown && (
        <Row
          role="status"
          justify="center"
          testID="offline-strip"
          style={[styles.strip, {paddingTop: insets.top + space.sm}]}>
          <Icon name="wifi-off" size={16} color="onDark" />
          <Text variant="metaStrong" color="onDark">
            {message}
          </Text>
        </Row>
      )}
      <SafeAreaInsetsContext value={shown ? {...insets, top: 0} : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  strip: {padding: space.sm, backgroundColor: colors.dangerSolid},
}));
