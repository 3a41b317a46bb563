import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import App from './src/App';
import {catchNotificationTaps} from './src/device/notifications';

catchNotificationTaps();
AppRegistry.registerComponent(name, () => App);
