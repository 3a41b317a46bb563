import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useAppDispatch} from '../../../store';
import {draftEdited} from '../../../store/tripDraft';

/** Android's Back goes to the step before, and leaves the tab only from the first. */
export function useHardwareBack(step: number) {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (step === 0 || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        dispatch(draftEdited({step: step - 1}));
        return true;
      });
      return () => listener.remove();
    }, [step, dispatch]),
  );
}
