import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useRef, useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../theme';
import {keyboardScrolling} from './keyboard-scrolling';

interface PageProps {
  children: ReactNode;
  /** A FloatingBar or AddButton, held above the bottom edge. */
  floating?: ReactNode;
}

/** The ground of a screen, clear of the keyboard, notches and the home bar. It does not scroll. */
export function Page({children, floating}: PageProps) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const marginBottom = aboveTabBar ? 0 : insets.bottom;
  const ground = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={ground}
      className="flex-1 bg-page"
      onLayout={() => ground.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the margin kept for that goes under it too.
        keyboardVerticalOffset={top - marginBottom}
        style={StyleSheet.absoluteFill}>
        <View
          className="flex-1"
          style={{marginBottom, marginLeft: insets.left, marginRight: insets.right}}>
          {children}
          {floating}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

export function useRefreshControl(refreshing: boolean, onRefresh: () => void) {
  const {accent, card} = useTheme().colors;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
}

interface ScreenProps extends PageProps {
  /** Pull to refresh. The spinner stays until what this returns has settled. */
  onRefresh?(): unknown;
  /** For a screen with no header: a narrow column in the middle, clear of the status bar. */
  centered?: boolean;
  /** Uses a desk's whole width, for cards in a Grid. */
  wide?: boolean;
}

/** A scrolling column with the gutter around it and the gap between its children. */
export function Screen({children, floating, onRefresh, centered, wide}: ScreenProps) {
  const width = wide ? 'max-w-5xl' : 'max-w-2xl';
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const refreshControl = useRefreshControl(refreshing, async () => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setRefreshing(false);
  });
  return (
    <Page floating={floating}>
      <ScrollView
        tabIndex={keyboardScrolling}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && refreshControl}
        style={centered && {marginTop: insets.top}}
        contentContainerClassName="grow">
        <View
          className={`w-full grow gap-3 self-center px-4 pt-4 ${centered ? 'max-w-md justify-center' : width} ${floating ? 'pb-28' : 'pb-4'}`}>
          {children}
        </View>
      </ScrollView>
    </Page>
  );
}
