import 'react-native-get-random-values';
import './theme/global.css';
import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {App} from './app';
import {createPhoneDevice, type PhoneSettings} from './device/phone/phone-device';

export function startOnPhone(settings: PhoneSettings) {
  const device = createPhoneDevice(settings);
  const Root = () => <App device={device} />;
  AppRegistry.registerComponent(name, () => Root);
}
