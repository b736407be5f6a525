import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {CameraPane} from '../src/screens/scans/components/camera-pane';
import {Phone} from './support/phone';
import {renderOn} from './support/render';

jest.useFakeTimers();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

function moveAppTo(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

async function openCamera(state) {
  AppState.addEventListener.mockClear();
  moveAppTo('active');
  const [request, openSettings, Viewfinder] = [jest.fn(), jest.fn(), jest.fn()];
  const phone = await Phone.signedIn();
  const scanner = {useAccess: () => ({state, hasTorch: true, request}), Viewfinder};
  Object.assign(phone.device, {scanner, openSettings});
  await renderOn(phone, <CameraPane brief={false} onRead={jest.fn()} />);
  return {request, openSettings, viewfinder: () => Viewfinder.mock.lastCall[0]};
}

const press = name => fireEvent.press(screen.getByRole('button', {name}));

test('asks for the camera once by itself, and again only when told to', async () => {
  const {request} = await openCamera('askable');
  moveAppTo('background');
  moveAppTo('active');
  expect(request).toHaveBeenCalledTimes(1);
  press('Allow camera');
  expect(request).toHaveBeenCalledTimes(2);
});

test('a blocked camera offers the settings', async () => {
  const {request, openSettings} = await openCamera('blocked');
  press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(request).not.toHaveBeenCalled();
});

test('the camera and its torch go off behind another app, and only the camera comes back', async () => {
  const {viewfinder} = await openCamera('granted');
  press('Turn the torch on');
  expect(viewfinder()).toMatchObject({active: true, torch: true});
  moveAppTo('background');
  expect(viewfinder()).toMatchObject({active: false, torch: false});
  moveAppTo('active');
  expect(viewfinder()).toMatchObject({active: true, torch: false});
});

test('a camera that fails says so, and can be started again', async () => {
  const {viewfinder} = await openCamera('granted');
  act(() => viewfinder().onError(new Error('In use by another app')));
  expect(screen.getByText('The camera has stopped')).toBeOnTheScreen();
  press('Retry');
  expect(screen.getByText('Point at the code on the pack')).toBeOnTheScreen();
});
