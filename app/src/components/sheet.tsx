import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWide, type Tone} from '../theme';
import {IconButton} from './button';
import type {IconName} from './icon';
import {keyboardScrolling} from './keyboard-scrolling';
import {Overlay} from './overlay';
import {Text} from './text';
import {IconTile} from './tile';

export interface SheetHeading {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onClose(): void;
}

interface SheetProps extends SheetHeading {
  children?: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Takes the full height and leaves the scrolling to a list inside. */
  fill?: boolean;
}

/** With less height than this, as above a small phone's keyboard, the heading scrolls away. */
const ROOMY_HEIGHT = 420;

function Heading({title, subtitle, icon, tone, onClose}: SheetHeading) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3 pb-2 pl-5 pr-3 pt-5">
      {icon && <IconTile icon={icon} tone={tone} size={48} />}
      <View className="flex-1">
        <Text variant="heading" role="heading" aria-level={2} numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

function useRise() {
  const [translateY] = useState(() => new Animated.Value(48));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return {flex: 1, transform: [{translateY}]};
}

/** A bottom sheet, or a centred dialog on a wide window. It is open for as long as it is rendered. */
export function Sheet({children, footer, fill, ...heading}: SheetProps) {
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const rise = useRise();
  const [cramped, setCramped] = useState(false);
  const headingScrolls = cramped && !fill;
  return (
    <Overlay label={heading.title} onClose={heading.onClose}>
      <View className="flex-1 bg-scrim" />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the padding kept for that goes under it too.
        keyboardVerticalOffset={-insets.bottom}
        style={StyleSheet.absoluteFill}>
        <Animated.View
          style={rise}
          onLayout={({nativeEvent: {layout}}) =>
            setCramped(layout.height - insets.top - insets.bottom < ROOMY_HEIGHT)
          }>
          <View
            className={`flex-1 items-center ${wide ? 'justify-center pb-6' : 'justify-end'}`}
            style={{
              paddingTop: insets.top + 24,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            }}>
            <View
              aria-hidden
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => heading.onClose()}
            />
            <View
              onAccessibilityEscape={heading.onClose}
              className={`w-full max-w-xl shrink bg-card ${wide ? 'rounded-2xl' : 'rounded-t-2xl'} ${fill ? 'max-h-[720px] flex-1' : ''}`}
              style={{paddingBottom: insets.bottom + 8}}>
              {!headingScrolls && <Heading {...heading} />}
              {fill ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView
                  tabIndex={keyboardScrolling}
                  keyboardShouldPersistTaps="handled"
                  className="grow-0">
                  {headingScrolls && <Heading {...heading} />}
                  <View className="gap-3 px-5 py-2">{children}</View>
                </ScrollView>
              )}
              {!!footer && <View className="gap-3 px-5 py-2">{footer}</View>}
            </View>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
