import type {Incentive} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionRow,
  AddButton,
  editableRow,
  PagedList,
  Photo,
  SearchBar,
  useSearch,
} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {useWrite} from '../../hooks/use-write';
import {incentivesApi} from '../../services/rewards.api';
import {EditIncentiveSheet, NewIncentiveSheet} from './components/incentive-sheets';

export function IncentivesScreen() {
  const {t} = useTranslation();
  const [q, search] = useSearch();
  const incentives = usePaged(incentivesApi.list, {q});
  const [update] = useWrite(incentivesApi.update);
  const [editing, setEditing] = useState<Incentive | 'new'>();
  const close = () => setEditing(undefined);

  function renderIncentive(incentive: Incentive) {
    const {title, pointsCost, stock, imageUrl} = incentive;
    const left = stock > 0 ? t('rewards.inStock', {count: stock}) : t('rewards.outOfStock');
    return (
      <ActionRow
        leading={<Photo source={imageUrl} size={56} icon="gift-outline" />}
        title={title}
        subtitle={`${t('points.amount', {count: pointsCost})} · ${left}`}
        {...editableRow(incentive, () => setEditing(incentive), update)}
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
        toolbar={<SearchBar {...search} placeholder={t('rewards.incentives.search')} />}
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
