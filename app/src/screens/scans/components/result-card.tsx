import {limits} from '@brakeline/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, IconTile, Text} from '../../../components';
import {showCode} from '../../../components/scans/verdict';
import {adviceOf, headlineOf, looks, type ScanState} from '../scan-state';
import {ScannedPart} from './scanned-part';

interface ResultCardProps {
  code: string;
  state: ScanState;
  /** The button for what to do about it. */
  children: ReactNode;
}

export function ResultCard({code, state, children}: ResultCardProps) {
  const {t} = useTranslation();
  const {name, scan} = state;
  const {tone, icon} = looks[name];
  const advice = adviceOf(state);
  const tally = scan && {
    points: t('scans.points', {count: scan.points}),
    today: t('scans.today', {used: scan.numberInDay, limit: limits.scansPerDay}),
  };
  return (
    <Card tone={tone} flush className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} size={56} />
        <View accessible role="status" className="flex-1">
          <Text variant="title" tone={tone}>
            {headlineOf(state)}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {tally && name !== 'genuine' ? `${tally.points} · ${tally.today}` : showCode(code)}
          </Text>
        </View>
      </View>
      {!!advice && <Text>{advice}</Text>}
      {name !== 'duplicate' && scan?.product && <ScannedPart part={scan.product} />}
      {name === 'genuine' && tally && (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="display">{tally.points}</Text>
          <Text variant="caption">{tally.today}</Text>
        </View>
      )}
      {children}
    </Card>
  );
}
