import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useFontScale} from '../../theme';
import {Icon} from '../basics/Icon';
import {Row, Stack} from '../basics/layout';
import {Text} from '../basics/Text';

export interface TimelineStop {
  title: string;
  /** The small uppercase line above the title. */
  label?: string;
  detail?: string;
  /** By default the first stop is the start, the last is the end, and the rest are passed through. */
  marker?: 'start' | 'via' | 'end';
  /** Outside the rider's own leg. */
  muted?: boolean;
  trailing?: ReactNode;
}

export function RouteTimeline({
  stops,
  compact,
}: {
  stops: readonly TimelineStop[];
  compact?: boolean;
}) {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View>
      {stops.map((stop, index) => {
        const first = index === 0;
        const last = index === stops.length - 1;
        const marker = stop.marker ?? (first ? 'start' : last ? 'end' : 'via');
        // Keeps the marker level with the title, under any label.
        const lead = ((stop.label ? 16 : 0) + 10.5) * fontScale - 10;
        return (
          <Row key={index} gap="md" align="stretch">
            <View style={styles.rail}>
              <View style={[{height: lead}, !first && styles.line]} />
              <View style={styles.marker}>
                {marker === 'start' && (
                  <Icon name="record-circle-outline" size={18} color="money" />
                )}
                {marker === 'via' && <View style={styles.via} />}
                {marker === 'end' && <Icon name="map-marker" color="danger" />}
              </View>
              {!last && <View style={[styles.line, styles.onward]} />}
            </View>
            <Stack grow gap="none" style={!last && (compact ? styles.tight : styles.roomy)}>
              {Boolean(stop.label) && <Text variant="label">{stop.label}</Text>}
              <Text
                variant="name"
                weight={marker === 'via' ? 500 : 700}
                color={stop.muted ? 'muted' : 'text'}>
                {stop.title}
              </Text>
              {Boolean(stop.detail) && <Text variant="meta">{stop.detail}</Text>}
            </Stack>
            {Boolean(stop.trailing) && <View>{stop.trailing}</View>}
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  rail: {width: 20, alignItems: 'center'},
  marker: {height: 20, justifyContent: 'center'},
  line: {width: 2, backgroundColor: colors.border},
  onward: {flex: 1},
  via: {width: 10, height: 10, borderRadius: 5, borderWidth: 2, borderColor: colors.borderStrong},
  tight: {paddingBottom: space.md},
  roomy: {paddingBottom: space.lg},
}));
