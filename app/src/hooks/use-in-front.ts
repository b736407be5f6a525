import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function watchAppState(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** Whether this screen is the one shown, with the app in the foreground. */
export function useInFront(): boolean {
  const active = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  return useIsFocused() && active;
}
