import {type BatchStatus, batchStatuses} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton, FilterChips, PagedList, SearchBar, useSearch, withAll} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {batchesApi} from '../../services/batches.api';
import {BatchRow} from './components/batch-row';
import {NewBatchSheet} from './components/new-batch-sheet';

export function BatchesScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [q, search] = useSearch();
  const [status, setStatus] = useState<BatchStatus>();
  const [creating, setCreating] = useState(false);
  const list = usePaged(batchesApi.list, {q, status});

  const toolbar = (
    <>
      <SearchBar {...search} placeholder={t('batches.search')} />
      <FilterChips
        label={t('common.status')}
        options={withAll(batchStatuses, value => t(`batches.statuses.${value}`))}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  return (
    <>
      <PagedList
        list={list}
        toolbar={toolbar}
        keyOf={batch => batch.id}
        renderItem={batch => (
          <BatchRow
            batch={batch}
            onPress={() => navigation.navigate('BatchDetail', {id: batch.id})}
          />
        )}
        searching={!!q}
        filterKey={`${q} ${status}`}
        empty={{icon: 'qrcode', title: t('batches.empty'), message: t('batches.emptyHint')}}
        floating={<AddButton label={t('batches.create.title')} onPress={() => setCreating(true)} />}
      />
      {creating && <NewBatchSheet onClose={() => setCreating(false)} />}
    </>
  );
}
