import {readPackCode} from '@brakeline/contract';
import {useState} from 'react';
import {useOutbox, useOutboxItems} from '../../hooks/use-outbox';
import {type ScanState, stateOfFailure, stateOfQueued, stateOfScan} from './scan-state';
import {vibrateFor} from './vibration';

interface Shown {
  code: string;
  scannedAt?: string;
  state: ScanState;
}

/** Sends codes through the outbox, and follows the latest one until it is cleared. */
export function useScanning() {
  const outbox = useOutbox();
  const queue = useOutboxItems('scan');
  const [latest, setLatest] = useState<Shown>();

  async function scan(text: string) {
    const code = readPackCode(text) ?? text;
    // Queued twice, a pack would use up two of the day's scans and end as "Already scanned".
    const earlier = queue.find(item => item.state !== 'sent' && item.input.code === code);
    const input = earlier?.input ?? {code, scannedAt: new Date().toISOString()};
    const checking: Shown = {...input, state: {name: 'checking'}};
    setLatest(checking);
    const state = await (earlier ? outbox.resend(earlier) : outbox.submit('scan', input)).then(
      (sent): ScanState => (sent.status === 'sent' ? stateOfScan(sent.answer) : {name: 'queued'}),
      stateOfFailure,
    );
    vibrateFor(state.name);
    setLatest(shown => (shown === checking ? {...input, state} : shown));
  }

  const waiting = latest && !latest.state.scan && latest.state.name !== 'checking';
  const queued = queue.find(({input}) => waiting && input.scannedAt === latest.scannedAt);
  // Kept here, since the answer leaves the outbox once it has been seen.
  if (latest && queued?.answer) setLatest({...latest, state: stateOfScan(queued.answer)});

  return {
    shown: latest && (queued ? {...latest, state: stateOfQueued(queued)} : latest),
    scan,
    clear: () => setLatest(undefined),
  };
}
