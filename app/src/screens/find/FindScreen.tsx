import {Screen} from '../../components';
import {useRedrawAtMidnight} from '../../hooks';
import type {TabProps} from '../../routes';
import {Results} from './Results';
import {Start} from './Start';
import {useDraft} from './useDraft';

export function FindScreen(props: TabProps<'Find'>) {
  useRedrawAtMidnight();
  const {draft, search, handovers, change} = useDraft(props);
  return (
    <Screen scroll={false}>
      {search ? (
        <Results
          key={handovers}
          search={search}
          onChange={change}
          onLeave={() => change({dest: undefined})}
        />
      ) : (
        <Start draft={draft} onChange={change} />
      )}
    </Screen>
  );
}
