import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {SignInGate} from '../../src/navigation/sign-in-gate';
import {Phone} from './phone';
import {renderOn, settle} from './render';

export const WINDOW = {x: 0, y: 0, width: 360, height: 640};
export const BARS = {top: 24, bottom: 48, left: 0, right: 0};

/** The whole app on a small Android phone that draws under its bars. No `role` is signed out. */
export async function openOnAndroid(role, insets = BARS) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const phone = await (role ? Phone.signedIn({role}) : new Phone().start());
  const useAccess = () => ({state: 'granted', hasTorch: false, request: jest.fn()});
  phone.device.scanner = {useAccess, Viewfinder: jest.fn()};
  phone.device.photos.sources = ['camera', 'gallery'];
  await renderOn(
    phone,
    <SafeAreaProvider initialMetrics={{frame: WINDOW, insets}}>
      <SignInGate />
    </SafeAreaProvider>,
  );
  return phone;
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await settle();
}
