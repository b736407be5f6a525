import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChips, PagedList, SearchBar, useSearch} from '../../../components';
import {ClaimActions, needsAdmin} from '../../../components/claims/claim-actions';
import {ClaimEvidence, hasEvidence} from '../../../components/claims/claim-evidence';
import {ClaimRow} from '../../../components/claims/claim-row';
import {usePaged} from '../../../hooks/use-paged';
import {useWrite} from '../../../hooks/use-write';
import {claimsApi} from '../../../services/rewards.api';

const queues = ['submitted', 'approved', 'all'] as const;

export function ClaimApprovals() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [queue, setQueue] = useState<(typeof queues)[number]>('submitted');
  const [q, search] = useSearch();
  const showsAll = queue === 'all';
  const claims = usePaged(
    showsAll ? claimsApi.list : claimsApi.awaiting,
    showsAll ? {q} : {status: queue},
  );
  const [decide] = useWrite(claimsApi.decide);
  const [fulfil] = useWrite(claimsApi.fulfil);

  return (
    <PagedList
      list={claims}
      wideColumns={2}
      keyOf={claim => claim.id}
      filterKey={`${queue} ${q}`}
      searching={showsAll && !!q}
      toolbar={
        <>
          <FilterChips
            label={t('claims.title')}
            options={queues.map(value => ({value, label: t(`claims.review.${value}`)}))}
            value={queue}
            onChange={setQueue}
          />
          {showsAll && <SearchBar {...search} placeholder={t('claims.review.search')} />}
        </>
      }
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t(`claims.review.empty.${queue}`),
        message: t('claims.review.emptyHint'),
      }}
      renderItem={claim => (
        <ClaimRow
          withOwner
          claim={claim}
          onPress={() => navigation.navigate('ClaimDetail', {id: claim.id})}>
          {!showsAll && hasEvidence(claim) && <ClaimEvidence claim={claim} />}
          {!showsAll && needsAdmin(claim) && (
            <ClaimActions claim={claim} onDecide={decide} onFulfil={fulfil} />
          )}
        </ClaimRow>
      )}
    />
  );
}
