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
    <Row wrap={largeText} style={{rowGap: 0}}>
      <Icon {...MARKERS[end]} size={16} />
      <Row
        grow
        wrap
        gap="xs"
        align="baseline"
        style={[{rowGap: 0}, largeText && {minWidth: '80%'}]}>
        <Text variant="bodyStrong" style={{maxWidth: '100%'}}>
          {name}
        </Text>
        {distance && (
          <Text variant="caption" weight={500}>
            {distance}
          </Text>
        )}
      </Row>
      {children}
    </Row>
  );
}
