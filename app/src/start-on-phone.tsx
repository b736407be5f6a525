import 'react-native-get-random-values';
import './theme/global.css';
import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {App} from './app';
import {createPhoneDevice, type PhoneSettings} from './device/phone/phone-device';
import type {PushChannel} from './device/push-channel';

export function startOnPhone({push, ...settings}: PhoneSettings & {push?: PushChannel}) {
  const device = {...createPhoneDevice(settings), push};
  const Root = () => <App device={device} />;
  AppRegistry.registerComponent(name, () => Root);
}
