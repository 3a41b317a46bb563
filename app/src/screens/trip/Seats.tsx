import type {Trip} from '@carpool/core';
import type {ViewProps} from 'react-native';
import {Card, Icon, Row, Text} from '../../components';
import {SeatMap} from '../../components/seats/SeatMap';
import {Section} from '../../components/basics/Section';
import {t} from '../../i18n';

interface Props extends Pick<ViewProps, 'onLayout'> {
  trip: Trip;
  /** Without it, the seats are only shown. */
  onChoose?: (seatNo: number) => void;
}

export function Seats({trip, onChoose, onLayout}: Props) {
  return (
    <Section title={t(onChoose ? 'trip.seats.tap' : 'trip.seats.view')} onLayout={onLayout}>
      <Card>
        <SeatMap
          layout={trip.car.layout}
          seats={trip.seats}
          mode={onChoose ? 'pick' : 'view'}
          onPressSeat={onChoose}
        />
      </Card>
      {onChoose && (
        <Row align="flex-start">
          <Icon name="shield-check-outline" size={18} color="money" />
          <Text grow variant="meta">
            {t('trip.seats.held')}
          </Text>
        </Row>
      )}
    </Section>
  );
}
