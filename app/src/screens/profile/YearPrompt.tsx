import {useState} from 'react';
import {useOnline} from '../../hooks';
import {useAppSelector} from '../../store';
import {YearSheet} from './loadYearSheet';

/** Asks from each August on, once a launch until answered, and never over an offline pickup code. */
export function YearPrompt() {
  const me = useAppSelector(state => state.session.user);
  const online = useOnline();
  const [closed, setClosed] = useState(false);
  if (!me?.shouldConfirmYear || closed || !online) return null;
  return <YearSheet me={me} onClose={() => setClosed(true)} />;
}
