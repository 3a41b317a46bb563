import {Section} from '../../components/basics/Section';
import {RouteMap} from '../../components/map/RouteMap';
import {useGaps} from '../../hooks/useGaps';
import {t} from '../../i18n';
import {Itinerary, type ItineraryProps} from './Itinerary';

export function RouteSection({trip, leg, onChange}: Omit<ItineraryProps, 'gaps'>) {
  const gaps = useGaps(trip.id, leg.pickup.place, leg.dropoff.place);
  return (
    <Section title={t('trip.route')}>
      <RouteMap
        polyline={trip.route.polyline}
        stops={trip.stops}
        pickupId={leg.pickup.place.id}
        dropoffId={leg.dropoff.place.id}
        askedFrom={gaps.pickup?.asked}
        askedTo={gaps.dropoff?.asked}
      />
      <Itinerary trip={trip} leg={leg} gaps={gaps} onChange={onChange} />
    </Section>
  );
}
