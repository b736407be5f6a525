import type {ListedScan, ScanFilters} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components';
import {usePaged} from '../../../hooks/use-paged';
import {scansApi} from '../../../services/scans.api';
import {adviceOf, stateOfScan} from '../scan-state';
import {ReportButton} from './next-steps';
import {ScanRow} from './scan-row';
import {ScanSheet} from './scan-sheet';

interface OwnScansProps {
  filters: ScanFilters;
  toolbar?: ReactNode;
  header?: ReactNode;
}

/** A mechanic's recorded scans, each opening to what it means and a way to report the pack. */
export function OwnScans({filters, ...layout}: OwnScansProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const list = usePaged(scansApi.list, filters);
  const [opened, setOpened] = useState<ListedScan>();
  const close = () => setOpened(undefined);
  const empty = filters.result
    ? {title: t('scans.list.empty'), message: t('scans.list.emptyHint')}
    : {
        title: t('scans.history.empty'),
        message: t('scans.history.emptyHint'),
        action: {label: t('scans.history.start'), onPress: () => navigation.navigate('Scan')},
      };
  return (
    <>
      <PagedList
        {...layout}
        list={list}
        keyOf={scan => scan.id}
        renderItem={scan => (
          <ScanRow {...scan} state={stateOfScan(scan)} onPress={() => setOpened(scan)} />
        )}
        searching={!!filters.q}
        filterKey={JSON.stringify(filters)}
        empty={{icon: 'qrcode-scan', ...empty}}
      />
      {opened && (
        <ScanSheet
          scan={opened}
          state={stateOfScan(opened)}
          advice={adviceOf(stateOfScan(opened))}
          footer={<ReportButton scanId={opened.id} onLeave={close} />}
          onClose={close}
        />
      )}
    </>
  );
}
