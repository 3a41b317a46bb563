import {useBlockedPeopleQuery} from '../../api/safety';
import {Card, EmptyState, QueryState, Screen} from '../../components';
import {t} from '../../i18n';
import {BlockButton} from './BlockButton';
import {NameRow} from './NameRow';

export function BlockedScreen() {
  const query = useBlockedPeopleQuery();
  return (
    <Screen title={t('safety.blocked.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({people}) =>
          people.length === 0 ? (
            <EmptyState
              icon="account-cancel-outline"
              title={t('safety.blocked.emptyTitle')}
              message={t('safety.blocked.emptyMessage')}
            />
          ) : (
            people.map(person => (
              <Card key={person.id}>
                <NameRow person={person} />
                <BlockButton person={person} />
              </Card>
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
