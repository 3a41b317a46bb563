import {placeName, type Place, type Wanted} from '@carpool/core';
import {View} from 'react-native';
import {useDemandQuery} from '../../../api/demand';
import {Icon} from '../../../components';
import {Section} from '../../../components/basics/Section';
import {DiscRow} from '../../../components/lists/DiscRow';
import {formatDays} from '../../../format/days';
import {spoken} from '../../../format/time';
import {useRefetchOnFocus} from '../../../hooks';
import {t} from '../../../i18n';

const SHOWN = 3;

/** What students near a driver's start are waiting for. It shows nothing until there is some. */
export function WantedNearby({place, onPick}: {place: Place; onPick: (wanted: Wanted) => void}) {
  const query = useDemandQuery({origin: place.id});
  useRefetchOnFocus(query);
  if (!query.currentData?.length) return null;
  return (
    <Section title={t('demand.nearby', {place: placeName(place)})} gap="xs">
      <View>
        {query.currentData.slice(0, SHOWN).map(wanted => {
          const title = t('demand.want', {count: wanted.students, place: placeName(wanted.dest)});
          return (
            <DiscRow
              key={`${wanted.dest.id} ${wanted.date}`}
              icon="hand-wave-outline"
              tone="success"
              title={title}
              detail={formatDays(wanted)}
              label={spoken(`${title} · ${formatDays(wanted)}`)}
              trailing={<Icon name="chevron-right" color="muted" />}
              onPress={() => onPick(wanted)}
            />
          );
        })}
      </View>
    </Section>
  );
}
