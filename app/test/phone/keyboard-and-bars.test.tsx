import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, KeyboardAvoidingView, Modal, StyleSheet, View} from 'react-native';
import {BARS, openOnAndroid, tap, WINDOW} from '../support/android';
import {settle} from '../support/render';

jest.useFakeTimers();

const HEADER = BARS.top + 60;
const TAB_BAR = BARS.bottom + 70;
const KEYBOARD_TOP = 360;

/** The margins and paddings that keep an element from one edge of the window. */
function roomAround(element, side) {
  if (!element) return 0;
  const style = (typeof element.type === 'string' && StyleSheet.flatten(element.props.style)) || {};
  const own = (style[`margin${side}`] ?? 0) + (style[`padding${side}`] ?? 0);
  return own + (element.type === Modal ? 0 : roomAround(element.parent, side));
}

const button = name => screen.getAllByRole('button', {name}).at(-1);

/** Does the phone's part: says where the page or sheet that holds `element` lies in the window. */
async function layOut(element, {top, bottom}) {
  let avoiding = element;
  while (avoiding.type !== KeyboardAvoidingView) avoiding = avoiding.parent;
  View.prototype.measureInWindow.mockImplementation(answer => answer(0, top));
  const event = {persist() {}, nativeEvent: {layout: {...WINDOW, height: bottom - top}}};
  await act(async () => {
    avoiding.parent.props.onLayout?.(event);
    await avoiding.findByType(View).props.onLayout(event);
  });
}

/** Under edge-to-edge the window keeps its size, and this event is all that the app gets. */
async function moveKeyboard(event, screenY) {
  await act(async () => DeviceEventEmitter.emit(event, {endCoordinates: {screenY}}));
  await settle();
}
const showKeyboard = () => moveKeyboard('keyboardDidShow', KEYBOARD_TOP);
const hideKeyboard = () => moveKeyboard('keyboardDidHide', WINDOW.height);

afterEach(hideKeyboard);

test('the header and the tabs clear the bars, and a tab leaves no second gap', async () => {
  await openOnAndroid('mechanic');
  expect(roomAround(button('Profile'), 'Top')).toBe(BARS.top);
  expect(roomAround(screen.getByRole('tab', {name: 'Scan'}), 'Bottom')).toBe(BARS.bottom);
  expect(roomAround(button('Type code'), 'Bottom')).toBe(0);
});

test('on its side, nothing lies under the notch or the navigation bar', async () => {
  await openOnAndroid('mechanic', {top: 24, bottom: 0, left: 32, right: 48});
  const expectClear = element =>
    expect([roomAround(element, 'Left'), roomAround(element, 'Right')]).toEqual([32, 48]);
  [button('Profile'), button('Type code'), screen.getByRole('tab', {name: 'Scan'})].forEach(
    expectClear,
  );
  await tap('Type code');
  expectClear(button('Check pack'));
});

test('sign-in, which has no header, clears both bars', async () => {
  await openOnAndroid(null);
  expect(roomAround(button('Send code'), 'Top')).toBe(BARS.top);
  expect(roomAround(button('Send code'), 'Bottom')).toBe(BARS.bottom);
});

test.each([
  ['a detail screen', 'mechanic', ['Profile'], 'Edit profile', HEADER, WINDOW.height],
  ['a tab', 'mechanic', [], 'Type code', HEADER, WINDOW.height - TAB_BAR],
  ['a sheet', 'mechanic', ['Type code'], 'Check pack', 0, WINDOW.height],
  ['sign-in', null, [], 'Send code', 0, WINDOW.height],
])('%s ends just above the keyboard', async (_what, role, taps, lastButton, top, bottom) => {
  await openOnAndroid(role);
  for (const name of taps) await tap(name);
  await layOut(button(lastButton), {top, bottom});
  const end = () => bottom - roomAround(button(lastButton), 'Bottom');
  const atRest = end();
  expect(atRest).toBeLessThanOrEqual(WINDOW.height - BARS.bottom);

  await showKeyboard();
  expect(end()).toBeLessThanOrEqual(KEYBOARD_TOP);
  expect(end()).toBeGreaterThanOrEqual(KEYBOARD_TOP - 8);
  await hideKeyboard();
  expect(end()).toBe(atRest);
});
