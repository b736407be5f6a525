import type {Claim} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, QueryView, Row, Screen} from '../../components';
import {ClaimActions, needsAdmin} from '../../components/claims/claim-actions';
import {ClaimEvidence, hasEvidence} from '../../components/claims/claim-evidence';
import {ClaimRow} from '../../components/claims/claim-row';
import {useRead} from '../../hooks/use-read';
import {useUser} from '../../hooks/use-session';
import {useWrite} from '../../hooks/use-write';
import {claimsApi} from '../../services/rewards.api';
import type {ScreenProps} from '../../utils/screen-props';
import {ClaimTimeline} from './components/claim-timeline';

function AdminPart({claim}: {claim: Claim}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [decide] = useWrite(claimsApi.decide);
  const [fulfil] = useWrite(claimsApi.fulfil);
  const {userId, user} = claim;
  return (
    <>
      <Row
        initials={user.name}
        title={user.name}
        subtitle={t(`common.roles.${user.role}`)}
        onPress={() => navigation.navigate('UserDetail', {id: userId})}
      />
      {needsAdmin(claim) && <ClaimActions claim={claim} onDecide={decide} onFulfil={fulfil} />}
    </>
  );
}

export function ClaimDetailScreen({route}: ScreenProps<'ClaimDetail'>) {
  const {role} = useUser();
  const query = useRead(claimsApi.get, {id: route.params.id});
  return (
    <Screen onRefresh={query.refresh}>
      <QueryView query={query} skeletonRows={3}>
        {claim => (
          <>
            <ClaimRow claim={claim}>
              {hasEvidence(claim) && <ClaimEvidence claim={claim} />}
            </ClaimRow>
            <Card>
              <ClaimTimeline claim={claim} />
            </Card>
            {role === 'admin' && <AdminPart claim={claim} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
