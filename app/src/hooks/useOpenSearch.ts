import {useAppNavigation} from '../routes';
import {searchMade, useAppDispatch, type RecentSearch} from '../store';

/** Opens Find on a search's results, from any screen. */
export function useOpenSearch() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return (search: RecentSearch) => {
    dispatch(searchMade(search));
    navigation.popTo('Tabs', {screen: 'Find', params: {openLatest: true}});
  };
}
