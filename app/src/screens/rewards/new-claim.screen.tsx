import {claimKinds, claimRoutes, limits, type NewClaim} from '@brakeline/contract';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Form, Screen, useConfirm} from '../../components';
import {useLeaveGuard} from '../../hooks/use-leave-guard';
import {useRead} from '../../hooks/use-read';
import {useUser} from '../../hooks/use-session';
import {useWrite} from '../../hooks/use-write';
import {claimsApi, incentivesApi} from '../../services/rewards.api';
import type {ScreenProps} from '../../utils/screen-props';
import {useRewardOptions, useScanOptions} from './components/claim-options';

export function NewClaimScreen({route}: ScreenProps<'NewClaim'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {role} = useUser();
  const scanId = route.params?.scanId;
  const recentScans = useScanOptions().items ?? [];
  const incentives = useRead(incentivesApi.all, {}).data;
  const [send] = useWrite(claimsApi.submit);
  const [started, setStarted] = useState(false);
  useLeaveGuard(started);

  const costOf = (incentiveId?: string | null) =>
    incentives?.find(({id}) => id === incentiveId)?.pointsCost;
  const inPoints = (count?: number) => (count ? t('points.amount', {count}) : undefined);

  const confirmRedemption = () =>
    confirm({
      title: t('rewards.redeem.question'),
      message: t('rewards.redeem.terms'),
      confirmLabel: t('rewards.redeem.action'),
      icon: 'gift-outline',
    });

  async function submit(claim: NewClaim) {
    if (claim.kind === 'redemption' && !(await confirmRedemption())) return false;
    const {id} = await send({...claim, pointsCost: costOf(claim.incentiveId)});
    navigation.dispatch(StackActions.replace('ClaimDetail', {id}));
    return true;
  }

  return (
    <Screen>
      <Form
        schema={claimRoutes.submit.input}
        initial={{kind: 'product_issue', scanId}}
        fields={({kind, incentiveId}) => [
          {
            name: 'kind',
            kind: 'choice',
            label: t('claims.form.kind'),
            options: claimKinds.map(value => ({value, label: t(`claims.kinds.${value}`)})),
          },
          kind === 'redemption' && {
            name: 'incentiveId',
            kind: 'picker',
            label: t('claims.form.reward'),
            hint: inPoints(costOf(incentiveId)),
            useOptions: useRewardOptions,
          },
          role === 'mechanic' && {
            name: 'scanId',
            kind: 'picker',
            label: t('claims.form.scan'),
            optional: true,
            useOptions: useScanOptions,
            known: [...recentScans, {value: scanId, label: t('claims.form.reportedPack')}],
          },
          {
            name: 'description',
            kind: 'multiline',
            label: t('claims.form.description'),
            optional: kind === 'redemption',
            hint: kind === 'redemption' ? undefined : t('claims.form.issueHint'),
            onChange: () => setStarted(true),
          },
          {
            name: 'photoUrls',
            kind: 'photos',
            label: t('claims.form.photos', {count: limits.claimPhotos}),
            optional: true,
            max: limits.claimPhotos,
            onChange: () => setStarted(true),
          },
        ]}
        errorFields={{
          not_enough_points: 'incentiveId',
          out_of_stock: 'incentiveId',
          incentive_withdrawn: 'incentiveId',
          cost_changed: 'incentiveId',
        }}
        submitLabel={t('claims.form.submit')}
        successMessage={t('claims.form.sent')}
        onSubmit={submit}
      />
    </Screen>
  );
}
