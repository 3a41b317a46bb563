import {Icon, IconButton, Row, Stack, Text, Touchable} from '../../components';
import {routeLabel, spoken} from '../../format/time';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {t} from '../../i18n';
import {makeStyles, useLargeText} from '../../theme';
import {dayAndSeats, describeSearch, type Search} from './search';

interface Props {
  search: Search;
  onEdit: () => void;
  onLeave: () => void;
}

/** The form, folded to two lines so that the results get the screen. */
export function SearchBar({search, onEdit, onLeave}: Props) {
  const styles = useStyles();
  const largeText = useLargeText();
  useHardwareBack(onLeave);

  return (
    <Row gap="none" style={styles.bar}>
      <IconButton icon="chevron-left" label={t('find.form.leave')} onPress={onLeave} />
      <Touchable
        label={t('find.form.changeLabel', {search: spoken(describeSearch(search))})}
        onPress={onEdit}
        style={styles.summary}>
        <Row>
          <Stack grow gap="none">
            <Text variant="name" numberOfLines={2}>
              {routeLabel(search.origin, search.dest)}
            </Text>
            <Text variant="meta">{dayAndSeats(search)}</Text>
          </Stack>
          {!largeText && <Icon name="pencil-outline" color="muted" />}
        </Row>
      </Touchable>
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius, shadow, space}) => ({
  bar: {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  summary: {flex: 1, paddingVertical: space.sm, paddingRight: space.md},
}));
