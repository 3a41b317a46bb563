import {useAppSelector} from '../store';

export const useOnline = () => useAppSelector(state => state.connection.online);
