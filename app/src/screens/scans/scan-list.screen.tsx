import {exportRoutes, type ListedScan} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Chip,
  ChipBar,
  DateRangeFilter,
  PagedList,
  PickerFilter,
  Row,
  SearchBar,
  useSearch,
} from '../../components';
import {showCode, verdictOf} from '../../components/scans/verdict';
import {useExportButton} from '../../hooks/use-export-button';
import {useRegionFilter} from '../../hooks/use-region-filter';
import {usePaged} from '../../hooks/use-paged';
import {useRead} from '../../hooks/use-read';
import {batchesApi} from '../../services/batches.api';
import {scansApi} from '../../services/scans.api';
import type {ScreenProps} from '../../utils/screen-props';
import {ResultChips} from './components/result-chips';
import {ScanRow} from './components/scan-row';
import {ScanSheet} from './components/scan-sheet';

const stateAtTheTime = (scan: ListedScan) => ({name: verdictOf(scan), scan});

function BatchLink({id}: {id: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: batch} = useRead(batchesApi.get, {id});
  if (!batch) return null;
  return (
    <Row
      icon="qrcode"
      title={t('batches.numbered', {number: batch.number})}
      subtitle={`${batch.productName} · ${batch.partNumber}`}
      onPress={() => navigation.navigate('BatchDetail', {id})}
    />
  );
}

export function ScanListScreen({route}: ScreenProps<'ScanList'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {code = '', ...given} = route.params ?? {};
  const [filters, setFilters] = useState(given);
  const [q, search] = useSearch(showCode(code));
  const [opened, setOpened] = useState<ListedScan>();
  const list = usePaged(scansApi.list, {...filters, q});
  useExportButton(exportRoutes.scans, {...filters, q});

  const change = (changes: typeof filters) => setFilters({...filters, ...changes});
  const regionFilter = useRegionFilter(filters.regionId, regionId => change({regionId}));

  function openMechanic({mechanicId}: ListedScan) {
    setOpened(undefined);
    navigation.navigate('UserDetail', {id: mechanicId});
  }

  const toolbar = (
    <>
      <SearchBar {...search} placeholder={t('scans.list.search')} />

      <ResultChips value={filters.result} onChange={result => change({result})} />
      <ChipBar>
        <DateRangeFilter clearable value={filters} onChange={change} />
        <PickerFilter {...regionFilter} />
        <Chip
          role="checkbox"
          label={t('scans.list.reported')}
          selected={filters.reported}
          onPress={() => change({reported: !filters.reported})}
        />
      </ChipBar>
    </>
  );

  return (
    <>
      <PagedList
        list={list}
        toolbar={toolbar}
        header={filters.batchId && <BatchLink id={filters.batchId} />}
        keyOf={scan => scan.id}
        renderItem={scan => (
          <ScanRow
            {...scan}
            state={stateAtTheTime(scan)}
            by={scan}
            onPress={() => setOpened(scan)}
          />
        )}
        filterKey={JSON.stringify([filters, q])}
        empty={{
          icon: 'qrcode-scan',
          title: t('scans.list.empty'),
          message: t('scans.list.emptyHint'),
        }}
      />
      {opened && (
        <ScanSheet
          scan={opened}
          state={stateAtTheTime(opened)}
          details={[
            {label: t('common.roles.mechanic'), value: opened.mechanicName},
            {label: t('common.region'), value: opened.regionName},
          ]}
          footer={
            <Button
              variant="tint"
              icon="account-wrench-outline"
              label={t('scans.list.openMechanic')}
              onPress={() => openMechanic(opened)}
            />
          }
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
