import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonPair, Screen} from '../../components';
import {CameraPane} from './components/camera-pane';
import {CheckedNotice} from './components/checked-notice';
import {ReportButton, SendTomorrowButton} from './components/next-steps';
import {ResultCard} from './components/result-card';
import {TodayCard} from './components/today-card';
import {TypeCodeSheet} from './components/type-code-sheet';
import {ReadFilter} from './read-filter';
import type {ScanState} from './scan-state';
import {useScanning} from './use-scanning';

function NextStep({state}: {state: ScanState}) {
  if (state.name === 'limit') return <SendTomorrowButton />;
  if (state.name === 'duplicate' || state.name === 'unrecognised')
    return <ReportButton scanId={state.scan.id} />;
  return null;
}

export function ScanScreen() {
  const {t} = useTranslation();
  const {shown, scan, clear} = useScanning();
  const [reads] = useState(() => new ReadFilter());
  const [typing, setTyping] = useState(false);
  const typeCode = {label: t('scans.typed.title'), onPress: () => setTyping(true)};

  function onRead(text: string) {
    // A pack that drifts out of focus and back must not turn its own Genuine into Already scanned.
    const ready = !typing && shown?.state.name !== 'checking' && shown?.code !== text;
    if (text && reads.takes(text, Date.now(), ready)) scan(text);
  }

  return (
    <Screen>
      <CheckedNotice />
      <CameraPane brief={!!shown} onRead={onRead} />
      {shown ? (
        <>
          <ResultCard code={shown.code} state={shown.state}>
            <NextStep state={shown.state} />
          </ResultCard>
          <ButtonPair
            secondary={typeCode}
            primary={{
              label: t('scans.next'),
              busy: shown.state.name === 'checking',
              onPress: clear,
            }}
          />
        </>
      ) : (
        <>
          <TodayCard />
          <Button variant="outline" icon="keyboard-outline" {...typeCode} />
        </>
      )}
      {typing && <TypeCodeSheet onCode={scan} onClose={() => setTyping(false)} />}
    </Screen>
  );
}
