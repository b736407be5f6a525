import {pointsRoutes} from '@brakeline/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, BackHandler, DeviceEventEmitter, Modal} from 'react-native';
import {openOnAndroid, tap} from '../support/android';
import {blank} from '../support/blank';
import {settle} from '../support/render';

jest.useFakeTimers();
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const leaveApp = jest.spyOn(BackHandler, 'exitApp');
beforeEach(() => {
  leaveApp.mockClear();
  AppState.currentState = 'active';
});

const sheets = () => screen.UNSAFE_queryAllByType(Modal);
const title = () => screen.getAllByRole('heading')[0];
const type = (label, text) => act(async () => fireEvent.changeText(field(label), text));
const field = label => screen.getByLabelText(label);

/** Android gives Back to the topmost Modal, and to BackHandler only when there is none. */
async function pressBack() {
  const top = sheets().at(-1);
  await act(async () => {
    if (top) top.props.onRequestClose({nativeEvent: {}});
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
  await settle();
}

test('closes a detail screen, returns to the first tab, and then leaves the app', async () => {
  await openOnAndroid('mechanic');
  await tap('History', 'tab');
  await tap('News', 'tab');
  await tap('Profile');
  expect(title()).toHaveTextContent('Profile');

  await pressBack();
  expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName('News');
  await pressBack();
  expect(title()).toHaveTextContent('Scan');
  expect(leaveApp).not.toHaveBeenCalled();
  await pressBack();
  expect(leaveApp).toHaveBeenCalledTimes(1);
});

test('starts the camera again on coming back to the scanner', async () => {
  const {device} = await openOnAndroid('mechanic');
  const cameraIsOn = () => device.scanner.Viewfinder.mock.lastCall[0].active;
  await tap('Profile');
  expect(cameraIsOn()).toBe(false);
  await pressBack();
  expect(cameraIsOn()).toBe(true);
});

test('closes an untouched sheet, and nothing else', async () => {
  await openOnAndroid('mechanic');
  await tap('Type code');
  expect(sheets()).toHaveLength(1);
  await pressBack();
  expect(sheets()).toHaveLength(0);
  expect(leaveApp).not.toHaveBeenCalled();
});

test('asks before closing a sheet with typed text, and Back on the question keeps it', async () => {
  await openOnAndroid('mechanic');
  await tap('Type code');
  await type('Code on the pack', 'ABCD');
  await pressBack();
  expect(sheets()).toHaveLength(2);
  await pressBack();
  expect(sheets()).toHaveLength(1);
  expect(field('Code on the pack')).toHaveDisplayValue('ABCD');

  await pressBack();
  await tap('Discard');
  expect(sheets()).toHaveLength(0);
});

test('leaves a sheet open while it is being sent', async () => {
  const {api} = await openOnAndroid('mechanic');
  await tap('Profile');
  await tap('Edit profile');
  await type('Name', 'Ravi Kumar');
  api.next('PATCH /me', 5000);
  await tap('Save');
  await pressBack();
  expect(sheets()).toHaveLength(1);
  await settle(5000);
  expect(sheets()).toHaveLength(0);
});

test('asks before leaving a screen with typed text', async () => {
  const {api} = await openOnAndroid('mechanic');
  api.routes['GET /points'] = () => blank(pointsRoutes.account.answer);
  await tap('Points', 'tab');
  await tap('New claim');
  await type('Description', 'The pads squeal');
  await pressBack();
  await tap('Keep editing');
  expect(field('Description')).toHaveDisplayValue('The pads squeal');

  await pressBack();
  await tap('Discard');
  expect(screen.queryByLabelText('Description')).toBeNull();
});

test('keeps what was typed on a tab', async () => {
  await openOnAndroid('admin');
  await tap('Broadcast', 'tab');
  await type('Title', 'Closed on Monday');
  await pressBack();
  expect(title()).toHaveTextContent('Dashboard');
  await tap('Broadcast', 'tab');
  expect(field('Title')).toHaveDisplayValue('Closed on Monday');
});

test('goes from the sign-in code to the number, and then leaves the app', async () => {
  const {api} = await openOnAndroid(null);
  api.next('POST /auth/otp/request', {status: 200, data: {sentBy: 'sms'}});
  await type('Phone or e-mail', '98765 43210');
  await tap('Send code');
  expect(field('Six-digit code')).toBeOnTheScreen();
  await pressBack();
  expect(field('Phone or e-mail').props.value).toContain('98765 43210');
  expect(leaveApp).not.toHaveBeenCalled();
  await pressBack();
  expect(leaveApp).toHaveBeenCalledTimes(1);
});
