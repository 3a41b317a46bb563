import {Screen} from '../../components';
import {useRedrawAtMidnight} from '../../hooks';
import {Results} from './Results';
import {Start} from './Start';
import {useDraft} from './useDraft';

export function FindScreen() {
  useRedrawAtMidnight();
  const {draft, search, change} = useDraft();
  return (
    <Screen scroll={false}>
      {search ? (
        <Results search={search} onChange={change} onLeave={() => change({dest: undefined})} />
      ) : (
        <Start draft={draft} onChange={change} />
      )}
    </Screen>
  );
}
