import type {ComponentProps} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {failureText, i18n} from '../i18n';
import {Lifted} from './floating';
import {Notice} from './notice';
import {Touchable} from './touchable';

type Content = ComponentProps<typeof Notice> & {onPress?(): void};

/** Toasts hang under the header, so that Back stays in reach. */
const BELOW_HEADER = 68;

let showing: Content | undefined;

function show(content: Content) {
  showing = content;
  const brief = content.tone === 'success';
  Toast.show({type: 'notice', props: content, visibilityTime: brief ? 3000 : 7000});
  AccessibilityInfo.announceForAccessibility(content.message);
}

const hideAnd = (act: () => void) => () => {
  Toast.hide();
  act();
};

export const toast = {
  success: (message: string) => show({tone: 'success', message}),
  queued: () =>
    show({tone: 'accent', icon: 'cloud-upload-outline', message: i18n.t('outbox.queued')}),
  failure: (error: unknown, retry?: () => void) =>
    show({
      tone: 'danger',
      message: failureText(error),
      action: retry && {label: i18n.t('common.retry'), onPress: hideAnd(retry)},
    }),
  /** Takes a failure's toast down early, unless another has replaced it. */
  withdraw(error: unknown) {
    if (showing?.message === failureText(error)) Toast.hide();
  },
  message: ({onPress, ...content}: Omit<Content, 'action'>) =>
    show({tone: 'accent', icon: 'bell-outline', ...content, onPress: onPress && hideAnd(onPress)}),
};

function renderToast({isVisible, props: {onPress, ...content}}: ToastConfigParams<Content>) {
  // The library only moves a hidden toast off the screen, where it could still be focused.
  if (!isVisible) return null;
  const notice = <Notice {...content} />;
  return (
    <View role="status" className="w-full max-w-md px-4">
      <Lifted className="rounded-md bg-card">
        {onPress ? <Touchable onPress={onPress}>{notice}</Touchable> : notice}
      </Lifted>
    </View>
  );
}

const config = {notice: renderToast};

/** Goes last in the app's root. */
export function ToastHost() {
  const {top} = useSafeAreaInsets();
  return <Toast type="notice" config={config} topOffset={top + BELOW_HEADER} />;
}
