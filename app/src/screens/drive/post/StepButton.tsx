import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../../components';
import {useDebounced} from '../../../hooks/useDebounced';
import {t} from '../../../i18n';
import {LAST_STEP} from './steps';

const SETTLE_MS = 400;

/** Takes no tap just after the step changes, so a slow double tap can't skip a step or publish unseen. */
export function StepButton({
  step,
  ...button
}: Pick<ButtonProps, 'loading' | 'onPress'> & {step: number}) {
  const settledStep = useDebounced(step, SETTLE_MS);
  return (
    <View style={settledStep !== step && styles.settling}>
      <Button {...button} label={t(step === LAST_STEP ? 'drive.publish' : 'drive.next')} />
    </View>
  );
}

const styles = StyleSheet.create({settling: {pointerEvents: 'none'}});
