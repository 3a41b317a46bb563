import {Screen} from '../../components';
import {useRedrawAtMidnight} from '../../hooks';
import type {TabProps} from '../../routes';
import {Results} from './loadResults';
import {Start} from './Start';
import {useDraft} from './useDraft';

export function FindScreen(props: TabProps<'Find'>) {
  useRedrawAtMidnight();
  const {draft, search, handover, leave, change} = useDraft(props);
  return (
    <Screen scroll={false}>
      {search ? (
        <Results
          key={handover.count}
          initialFilters={handover.filters}
          search={search}
          onChange={change}
          onLeave={leave}
        />
      ) : (
        <Start draft={draft} onChange={change} />
      )}
    </Screen>
  );
}
