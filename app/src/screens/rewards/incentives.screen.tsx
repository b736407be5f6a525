import type {Incentive} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow, AddButton, PagedList, Photo, SearchBar} from '../../components';
import {recordActions} from '../../components/record-actions';
import {usePaged} from '../../hooks/use-paged';
import {useWrite} from '../../hooks/use-write';
import {incentivesApi} from '../../services/rewards.api';
import {useDebounced} from '../../utils/use-debounced';
import {EditIncentiveSheet, NewIncentiveSheet} from './components/incentive-sheets';

export function IncentivesScreen() {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const incentives = usePaged(incentivesApi.list, {q});
  const [update] = useWrite(incentivesApi.update);
  const [editing, setEditing] = useState<Incentive | 'new'>();
  const close = () => setEditing(undefined);

  function renderIncentive(incentive: Incentive) {
    const {title, pointsCost, stock, imageUrl, active} = incentive;
    const left = stock > 0 ? t('rewards.inStock', {count: stock}) : t('rewards.outOfStock');
    const edit = () => setEditing(incentive);
    return (
      <ActionRow
        leading={<Photo source={imageUrl} size={56} icon="gift-outline" />}
        title={title}
        subtitle={`${t('points.amount', {count: pointsCost})} · ${left}`}
        status={active ? undefined : {label: t('common.inactive'), tone: 'muted'}}
        onPress={edit}
        actions={recordActions(incentive, edit, update)}
      />
    );
  }

  return (
    <>
      <PagedList
        list={incentives}
        keyOf={incentive => incentive.id}
        renderItem={renderIncentive}
        filterKey={q}
        searching={!!q}
        toolbar={
          <SearchBar
            value={typed}
            onChange={setTyped}
            placeholder={t('rewards.incentives.search')}
          />
        }
        empty={{
          icon: 'gift-outline',
          title: t('rewards.incentives.none'),
          message: t('rewards.incentives.noneHint'),
        }}
        floating={
          <AddButton label={t('rewards.incentives.add')} onPress={() => setEditing('new')} />
        }
      />
      {editing === 'new' ? (
        <NewIncentiveSheet onClose={close} />
      ) : (
        editing && <EditIncentiveSheet incentive={editing} onClose={close} />
      )}
    </>
  );
}
