import type {BatchDetail, ScanResult} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Grid, Notice, QueryView, Screen, SectionTitle, StatCard} from '../../components';
import {useRead} from '../../hooks/use-read';
import {batchesApi} from '../../services/batches.api';
import {formatCount} from '../../utils/numbers';
import type {ScreenProps} from '../../utils/screen-props';
import {BatchRow} from './components/batch-row';
import {Download} from './components/download';
import {StatusButtons} from './components/status-buttons';

function Contents({batch}: {batch: BatchDetail}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, number, status, quantity, scanned, duplicates} = batch;
  useEffect(
    () => navigation.setOptions({title: t('batches.numbered', {number})}),
    [navigation, number, t],
  );
  const openScans = (result: ScanResult) => () =>
    navigation.navigate('ScanList', {batchId: id, result});

  return (
    <>
      <BatchRow batch={batch} />
      {status === 'inactive' && <Notice message={t('batches.inactiveNotice')} />}
      {status === 'recalled' && (
        <Notice
          tone="danger"
          title={batch.statusReason ?? undefined}
          message={t('batches.recalledNotice')}
        />
      )}
      <Grid wideColumns={2}>
        <StatCard
          icon="shield-check"
          tone="success"
          label={t('batches.scanned')}
          value={formatCount(scanned)}
          footer={[{label: t('batches.notScanned'), value: formatCount(quantity - scanned)}]}
          onPress={openScans('genuine')}
        />
        <StatCard
          icon="content-copy"
          tone="warning"
          label={t('batches.repeats')}
          value={formatCount(duplicates)}
          footer={[
            {
              label: t('batches.repeatShare'),
              value: formatCount(scanned && Math.round((100 * duplicates) / scanned)),
            },
          ]}
          onPress={openScans('duplicate')}
        />
      </Grid>
      {status !== 'recalled' && <StatusButtons batch={batch} />}
      <SectionTitle title={t('batches.labels.title')} />
      <Download batch={batch} file="labels" />
      <Download batch={batch} file="codes" />
    </>
  );
}

export function BatchDetailScreen({route}: ScreenProps<'BatchDetail'>) {
  const query = useRead(batchesApi.get, route.params);
  return (
    <Screen onRefresh={query.refresh}>
      <QueryView query={query}>{batch => <Contents batch={batch} />}</QueryView>
    </Screen>
  );
}
