import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Text, toast} from '../../../components';

const secondsUntil = (moment: number) => Math.max(0, Math.ceil((moment - Date.now()) / 1000));

/** Goes by the clock, since timers stop while the user is away reading the message. */
function useCountdown(moment: number) {
  const [seconds, setSeconds] = useState(() => secondsUntil(moment));
  useEffect(() => {
    const tick = () => setSeconds(secondsUntil(moment));
    tick();
    const timer = setInterval(tick, 250);
    return () => clearInterval(timer);
  }, [moment]);
  return seconds;
}

export function ResendButton({from, onResend}: {from: number; onResend(): Promise<void>}) {
  const {t} = useTranslation();
  const seconds = useCountdown(from);
  const [busy, setBusy] = useState(false);

  async function resend() {
    setBusy(true);
    await onResend().then(() => toast.success(t('auth.code.resent')), toast.failure);
    setBusy(false);
  }

  return seconds > 0 ? (
    <View className="min-h-12 items-center justify-center">
      <Text variant="caption">{t('auth.code.resendIn', {seconds})}</Text>
    </View>
  ) : (
    <Button variant="tint" label={t('auth.code.resend')} busy={busy} onPress={resend} />
  );
}
