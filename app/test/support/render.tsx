import {act, render, renderHook} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ConfirmProvider, ToastHost} from '../../src/components';
import {DeviceContext} from '../../src/context/device.context';
import {DataProvider} from '../../src/hooks/data-provider';
import {ThemeProvider} from '../../src/theme';
import {pass} from './phone';

/** Lets replies, and whatever they set off, reach the screen. */
export async function settle(ms = 50) {
  for (const step of [ms, 50, 50]) await act(() => pass(step));
}

const providersOf = phone =>
  function Providers({children}) {
    return (
      <DeviceContext value={phone.device}>
        <GestureHandlerRootView>
          <ThemeProvider preference="light">
            <DataProvider data={phone.data}>
              <ConfirmProvider>{children}</ConfirmProvider>
              <ToastHost />
            </DataProvider>
          </ThemeProvider>
        </GestureHandlerRootView>
      </DeviceContext>
    );
  };

export async function renderOn(phone, element) {
  const view = render(element, {wrapper: providersOf(phone)});
  await settle();
  return view;
}

export async function renderHookOn(phone, hook, initialProps?) {
  const view = renderHook(hook, {wrapper: providersOf(phone), initialProps});
  await settle();
  return view;
}
