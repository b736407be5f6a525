import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ErrorBoundary} from './error-boundary';
import {Header, type HeaderProps} from './header';

export function ScreenFrame({options, detail, children}: HeaderProps & {children: ReactNode}) {
  // A browser keeps the other tabs in the page, where the keyboard would still reach them.
  const hidden = useIsFocused() ? '' : 'web:invisible';
  return (
    <View role="main" className={`flex-1 bg-page ${hidden}`}>
      <Header options={options} detail={detail} />
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}
