import type {ScanFilters} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchBar, useSearch} from '../../components';
import {useOutboxItems, useUnsent} from '../../hooks/use-outbox';
import {CheckedNotice} from './components/checked-notice';
import {SendTomorrowButton} from './components/next-steps';
import {OwnScans} from './components/own-scans';
import {ResultChips} from './components/result-chips';
import {ScanRow} from './components/scan-row';
import {stateOfQueued} from './scan-state';

function Queue() {
  const navigation = useNavigation();
  const unsent = useUnsent('scan');
  return (
    <>
      <CheckedNotice />
      {unsent.some(item => stateOfQueued(item).name === 'limit') && <SendTomorrowButton />}
      {unsent.map(item => (
        <ScanRow
          key={item.clientId}
          code={item.input.code}
          scannedAt={item.queuedAt}
          state={stateOfQueued(item)}
          onPress={() => navigation.navigate('Outbox')}
        />
      ))}
    </>
  );
}

export function HistoryScreen() {
  const {t} = useTranslation();
  const queue = useOutboxItems('scan');
  const [q, search] = useSearch();
  const [result, setResult] = useState<ScanFilters['result']>();
  return (
    <OwnScans
      filters={{q, result}}
      toolbar={
        <>
          <SearchBar {...search} placeholder={t('scans.history.search')} />
          <ResultChips value={result} onChange={setResult} />
        </>
      }
      header={queue.length > 0 && !q && !result && <Queue />}
    />
  );
}
