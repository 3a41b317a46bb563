import {useAppSelector} from '../../store';
import {waitingLinkOf} from '../../store/waitingLink';

/** The waiting link, to send with a request for mail, since that may be opened on another device. */
export const useNext = () => useAppSelector(state => waitingLinkOf(state)?.path);
