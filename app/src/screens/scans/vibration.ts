import {Platform, Vibration} from 'react-native';
import type {ScanState} from './scan-state';

/** The length of each pulse. On iOS all pulses are alike, so their number differs too. */
const pulses: Record<ScanState['name'], number[]> = {
  genuine: [120],
  duplicate: [200, 200],
  unrecognised: [300, 300, 300],
  recalled: [600, 600, 600, 600],
  queued: [40, 40],
  limit: [500, 80, 80],
  failed: [500, 80, 80],
  checking: [],
  tomorrow: [],
};

const PAUSE = 120;
const IOS_PULSE = 400;

export function vibrateFor(state: ScanState['name']): void {
  const lengths = pulses[state];
  if (lengths.length === 0) return;
  Vibration.vibrate(
    Platform.select({
      // Android's pattern starts with a pause, a browser's with a pulse, and that of iOS has only delays.
      android: lengths.flatMap((length, place) => [place && PAUSE, length]),
      ios: lengths.map((length, place) => place && IOS_PULSE + length),
      default: lengths.flatMap(length => [length, PAUSE]),
    }),
  );
}
