import type {PropsWithChildren} from 'react';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {t} from '../../i18n';
import {useAppSelector} from '../../store';
import {space} from '../../theme';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {TopStrip} from './TopStrip';

/** Says above the whole app that the phone or the server can't be reached. */
export function OfflineStrip({children}: PropsWithChildren) {
  const {online, showingSaved} = useAppSelector(state => state.connection);
  const shown = !online || showingSaved;
  const message = t(online ? 'common.showingSaved' : 'common.offline');
  useAnnouncement(shown ? message : undefined);
  const strip = shown && (
    <Row role="status" justify="center" testID="offline-strip" style={{padding: space.sm}}>
      <Icon name="wifi-off" size={16} color="onDark" />
      <Text variant="metaStrong" color="onDark">
        {message}
      </Text>
    </Row>
  );
  return (
    <TopStrip strip={strip} ground="dangerSolid">
      {children}
    </TopStrip>
  );
}
