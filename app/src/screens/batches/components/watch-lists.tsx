import {formatPackCode, type WatchFilters} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList, Row, Text} from '../../../components';
import {usePaged} from '../../../hooks/use-paged';
import {counterfeitsApi} from '../../../services/batches.api';
import {formatDay} from '../../../utils/dates';
import type {Paged} from '../../../utils/paged';
import {batchStatusOf} from '../batch-status';

export type Sign = keyof typeof counterfeitsApi;

interface WatchListProps {
  filters: WatchFilters;
  toolbar: ReactNode;
}

interface SignListProps<Item> extends WatchListProps {
  sign: Sign;
  list: Paged<Item>;
  keyOf(item: Item): string;
  renderItem(item: Item): ReactNode;
}

function SignList<Item>({sign, filters, ...list}: SignListProps<Item>) {
  const {t} = useTranslation();
  return (
    <PagedList
      {...list}
      header={<Text variant="caption">{t(`batches.watch.${sign}.about`)}</Text>}
      filterKey={JSON.stringify(filters)}
      empty={{icon: 'shield-check', tone: 'success', title: t(`batches.watch.${sign}.empty`)}}
    />
  );
}

function CopiedCodes(props: WatchListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SignList
      {...props}
      sign="codes"
      list={usePaged(counterfeitsApi.codes, props.filters)}
      keyOf={({code}) => code}
      renderItem={({code, batchNumber, partNumber, mechanics, lastSeenOn}) => (
        <Row
          overline={`${t('batches.numbered', {number: batchNumber})} · ${partNumber}`}
          title={formatPackCode(code)}
          subtitle={t('batches.watch.lastSeen', {day: formatDay(lastSeenOn)})}
          status={{label: t('batches.watch.mechanics', {count: mechanics}), tone: 'warning'}}
          onPress={() => navigation.navigate('ScanList', {code})}
        />
      )}
    />
  );
}

function SuspectRegions(props: WatchListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SignList
      {...props}
      sign="regions"
      list={usePaged(counterfeitsApi.regions, props.filters)}
      keyOf={({regionId}) => regionId}
      renderItem={({regionId, regionName, scans, mechanics, lastSeenOn}) => (
        <Row
          title={regionName}
          subtitle={t('batches.watch.lastSeen', {day: formatDay(lastSeenOn)})}
          value={t('batches.watch.scans', {count: scans})}
          status={{label: t('batches.watch.mechanics', {count: mechanics}), tone: 'violet'}}
          onPress={() =>
            navigation.navigate('ScanList', {...props.filters, regionId, result: 'unrecognised'})
          }
        />
      )}
    />
  );
}

function ReportedBatches(props: WatchListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SignList
      {...props}
      sign="batches"
      list={usePaged(counterfeitsApi.batches, props.filters)}
      keyOf={({batchId}) => batchId}
      renderItem={({batchId, batchNumber, partNumber, status, complaints, lastSeenOn}) => (
        <Row
          title={`${t('batches.numbered', {number: batchNumber})} · ${partNumber}`}
          subtitle={t('batches.watch.lastSeen', {day: formatDay(lastSeenOn)})}
          value={t('batches.watch.complaints', {count: complaints})}
          status={batchStatusOf(status)}
          onPress={() =>
            navigation.navigate('ScanList', {...props.filters, batchId, reported: true})
          }
        />
      )}
    />
  );
}

export const watchLists = {codes: CopiedCodes, regions: SuspectRegions, batches: ReportedBatches};
