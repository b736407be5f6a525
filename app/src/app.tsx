import {useLayoutEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmProvider, Logo, ToastHost} from './components';
import {DeviceContext, useDevice} from './context/device.context';
import type {Device} from './device/device';
import {DataProvider} from './hooks/data-provider';
import {usePreferences} from './hooks/use-preferences';
import {i18n} from './i18n';
import {ErrorBoundary} from './navigation/error-boundary';
import {SignInGate} from './navigation/sign-in-gate';
import {createDataLayer} from './sync/data-layer';
import {ThemeProvider, useTheme} from './theme';

function Splash() {
  return (
    <ThemeProvider preference="system">
      <View className="flex-1 items-center justify-center bg-page">
        <Logo />
      </View>
    </ThemeProvider>
  );
}

/** Brings what the phone or browser draws itself into line with the theme and language. */
function SystemLook() {
  const {browserTab} = useDevice();
  const {dark} = useTheme();
  const {language} = useTranslation().i18n;
  useLayoutEffect(() => browserTab?.describe({language, dark}), [browserTab, language, dark]);
  return <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />;
}

function Preferred({children}: {children: ReactNode}) {
  const {language, theme} = usePreferences();
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
  return (
    <ThemeProvider preference={theme}>
      <SystemLook />
      {children}
    </ThemeProvider>
  );
}

export function App({device}: {device: Device}) {
  const [data] = useState(() => createDataLayer(device));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext.Provider value={device}>
          <DataProvider data={data} fallback={<Splash />}>
            <Preferred>
              <ErrorBoundary>
                <ConfirmProvider>
                  <SignInGate />
                  <ToastHost />
                </ConfirmProvider>
              </ErrorBoundary>
            </Preferred>
          </DataProvider>
        </DeviceContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
