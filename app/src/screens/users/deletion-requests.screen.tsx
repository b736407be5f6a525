import {deletionStatuses, type DeletionStatus, type ListedDeletion} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChips, PagedList} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {deletionsApi} from '../../services/users.api';
import {DeletionRow} from './components/deletion-row';
import {EraseSheet} from './components/erase-sheet';

export function DeletionRequestsScreen() {
  const {t} = useTranslation();
  const [status, setStatus] = useState<DeletionStatus>('open');
  const [erasing, setErasing] = useState<ListedDeletion>();
  const requests = usePaged(deletionsApi.list, {status});
  return (
    <>
      <PagedList
        list={requests}
        wideColumns={2}
        keyOf={request => request.id}
        renderItem={request => (
          <DeletionRow request={request} onErase={() => setErasing(request)} />
        )}
        toolbar={
          <FilterChips
            label={t('common.status')}
            options={deletionStatuses.map(value => ({
              value,
              label: t(`users.deletions.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        filterKey={status}
        empty={{
          icon: 'account-remove-outline',
          title: t(`users.deletions.empty.${status}`),
          message: t('users.deletions.emptyHint'),
        }}
      />
      {erasing && <EraseSheet request={erasing} onClose={() => setErasing(undefined)} />}
    </>
  );
}
