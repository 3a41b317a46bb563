import type {PropsWithChildren} from 'react';
import {Icon, Row, Text} from '../../components';
import {useLargeText} from '../../theme';

interface Props {
  end: 'pickup' | 'dropoff';
  name: string;
  distance?: string;
}

const MARKERS = {
  pickup: {name: 'record-circle-outline', color: 'money'},
  dropoff: {name: 'map-marker', color: 'danger'},
} as const;

/** One end of a result on one line, with its children set opposite. */
export function StopLine({end, name, distance, children}: PropsWithChildren<Props>) {
  const largeText = useLargeText();
  return (
    <Row wrap={largeText}>
      <Icon {...MARKERS[end]} size={16} />
      <Text grow variant="bodyStrong" style={largeText && {minWidth: '80%'}}>
        {name}
        {distance && <Text variant="caption" weight={500} color="muted">{` · ${distance}`}</Text>}
      </Text>
      {children}
    </Row>
  );
}
