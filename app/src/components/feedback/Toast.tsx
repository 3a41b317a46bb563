import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {announce} from '../../device/announce';
import {AboveLayers} from '../../device/Layer';
import {useReducedMotion} from '../../device/reducedMotion';
import {makeStyles, space} from '../../theme';
import {STATUS_ICONS} from './Banner';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';

type Kind = 'success' | 'error' | 'info';

export function showToast(message: string, kind: Kind = 'success') {
  Toast.show({type: kind, text1: message, visibilityTime: Math.max(3000, message.length * 70)});
  announce(message);
}

function Pill({kind, message}: {kind: Kind; message?: string}) {
  const styles = useStyles();
  return (
    <Row role="alert" style={styles.pill}>
      <Icon
        name={STATUS_ICONS[kind === 'error' ? 'danger' : kind]}
        color={kind === 'error' ? 'danger' : 'onDark'}
      />
      <Text weight={600} color="onDark">
        {message}
      </Text>
    </Row>
  );
}

const pill: ToastConfig[string] = ({type, text1, isVisible}) =>
  isVisible ? <Pill kind={type as Kind} message={text1} /> : null;
const config: ToastConfig = {success: pill, error: pill, info: pill};

const AT_ONCE = {type: 'timing', duration: 0} as const;

export function ToastHost() {
  const animation = useReducedMotion() ? AT_ONCE : undefined;
  const {top} = useSafeAreaInsets();
  return (
    <AboveLayers>
      <Toast config={config} animationConfig={animation} topOffset={top + space.sm} />
    </AboveLayers>
  );
}

const useStyles = makeStyles(({colors, shadow}) => ({
  pill: {
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: 24,
    backgroundColor: colors.toast,
    boxShadow: shadow,
    pointerEvents: 'none',
  },
}));
