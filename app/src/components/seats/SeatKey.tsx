import {View} from 'react-native';
import {t} from '../../i18n';
import {makeStyles, useTheme} from '../../theme';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {SEAT_LOOKS, type SeatKind} from './looks';

export function SeatKey({kinds}: {kinds: SeatKind[]}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Row aria-hidden wrap gap="md" justify="center">
      {kinds.map(kind => {
        const {fill, edge, ink, icon} = SEAT_LOOKS[kind];
        return (
          <Row key={kind} gap="xs">
            <View
              style={[styles.swatch, {backgroundColor: colors[fill], borderColor: colors[edge]}]}>
              {icon && <Icon name={icon} size={12} color={ink} />}
            </View>
            <Text variant="caption">{t(`drive.seats.kind.${kind}`)}</Text>
          </Row>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  swatch: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 5,
  },
}));
