import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components';
import {ClaimRow} from '../../../components/claims/claim-row';
import {usePaged} from '../../../hooks/use-paged';
import {claimsApi} from '../../../services/rewards.api';
import {together} from '../../../utils/paged';
import type {UnderBalance} from './under-balance';

export function ClaimList({header, account, onSeeRewards}: UnderBalance & {onSeeRewards(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const claims = usePaged(claimsApi.list, {});
  return (
    <PagedList
      list={{...claims, ...together(claims, account)}}
      header={header}
      keyOf={claim => claim.id}
      empty={{
        icon: 'clipboard-text-outline',
        title: t('claims.none'),
        message: t('claims.noneHint'),
        action: {label: t('rewards.see'), onPress: onSeeRewards},
      }}
      renderItem={claim => (
        <ClaimRow
          claim={claim}
          onPress={() => navigation.navigate('ClaimDetail', {id: claim.id})}
        />
      )}
    />
  );
}
