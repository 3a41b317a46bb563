import {useContext, type ReactNode} from 'react';
import {Animated, ScrollView, View} from 'react-native';
import {KeyboardLift} from '../../device/KeyboardLift';
import {t} from '../../i18n';
import {makeStyles, useLargeText, type Tone} from '../../theme';
import {Banner} from '../feedback/Banner';
import {Button} from '../buttons/Button';
import {CheckingContext} from '../basics/CheckingContext';
import {Headline} from '../basics/Headline';
import {IconDisc, type IconName} from '../basics/Icon';
import {Stack} from '../basics/layout';
import {useSpring} from '../basics/motion';
import {Backdrop, Overlay} from './Overlay';

export interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  onCancel: () => void;
  loading?: boolean;
  /** Why confirming failed. */
  error?: string;
  children?: ReactNode;
}

export function ConfirmDialog({visible, ...props}: ConfirmDialogProps) {
  return visible ? <OpenDialog {...props} /> : null;
}

function OpenDialog({
  title,
  message,
  icon = 'help-circle-outline',
  tone = 'brand',
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onCancel,
  loading,
  error,
  children,
}: Omit<ConfirmDialogProps, 'visible'>) {
  const styles = useStyles();
  const stacked = useLargeText();
  const scale = useSpring(1, 0.9);
  // A check may take long, and leaving doesn't undo the change, so the way out says only Close.
  const checking = useContext(CheckingContext) && loading;
  const locked = loading && !checking;
  const cancel = () => !locked && onCancel();
  const button = !stacked && styles.half;
  return (
    <Overlay label={title} onClose={cancel}>
      <KeyboardLift>
        <Backdrop onPress={cancel} />
        <View style={styles.centre}>
          <Animated.View style={[styles.card, {transform: [{scale}]}]}>
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              <Stack align="center">
                <IconDisc name={icon} tone={tone} size={56} />
                <Headline title={title} message={message} />
              </Stack>
              {children}
              <Banner tone="danger" message={error} />
              <Stack style={!stacked && styles.across}>
                <Button
                  compact
                  variant="quiet"
                  label={checking ? t('common.close') : cancelLabel}
                  disabled={locked}
                  onPress={cancel}
                  style={[styles.button, button]}
                />
                <Button
                  compact
                  variant={tone === 'danger' ? 'danger' : 'primary'}
                  label={confirmLabel}
                  loading={loading}
                  onPress={onConfirm}
                  style={[styles.button, button]}
                />
              </Stack>
            </ScrollView>
          </Animated.View>
        </View>
      </KeyboardLift>
    </Overlay>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  content: {gap: space.lg, padding: 20},
  across: {flexDirection: 'row'},
  button: {minHeight: 50},
  half: {flex: 1},
}));
