// In a browser gestures need no root, so their library can load after the first screen.
export {View as GestureRoot} from 'react-native';
