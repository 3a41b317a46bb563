import {View} from 'react-native';
import {Icon} from '../../components';
import {DiscRow} from '../../components/lists/DiscRow';
import {Section} from '../../components/basics/Section';
import {routeLabel, spoken, today} from '../../format/time';
import {t} from '../../i18n';
import {useAppSelector} from '../../store';
import {dayAndSeats, describeSearch, type Search} from './search';

const SHOWN = 3;

/** A search whose day has passed is offered for today. */
function broughtForward(search: Search): Search {
  const firstDay = today(search.origin.timeZone);
  return search.date < firstDay ? {...search, date: firstDay} : search;
}

export function RecentSearches({onPick}: {onPick: (search: Search) => void}) {
  const searches = useAppSelector(state => state.recents.searches).slice(0, SHOWN);
  if (searches.length === 0) return null;
  return (
    <Section title={t('find.start.recent')} gap="xs">
      <View>
        {searches.map(broughtForward).map(search => (
          <DiscRow
            key={`${search.origin.id} ${search.dest.id}`}
            icon="history"
            tone="brand"
            title={routeLabel(search.origin, search.dest)}
            detail={dayAndSeats(search)}
            label={spoken(describeSearch(search))}
            trailing={<Icon name="chevron-right" color="muted" />}
            onPress={() => onPick(search)}
          />
        ))}
      </View>
    </Section>
  );
}
