import {userRoutes, type User} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, toast, useConfirm} from '../../../components';
import {AccountDecision} from '../../../components/accounts/account-decision';
import {accountName} from '../../../components/accounts/standing';
import {useData} from '../../../hooks/use-data';
import {useWrite} from '../../../hooks/use-write';
import {usersApi} from '../../../services/users.api';

/** Decides a pending account, suspends an active one or activates a suspended one. */
export function StatusAction({user}: {user: User}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {client} = useData();
  const [update, {busy}] = useWrite(usersApi.update);
  const [decide] = useWrite(usersApi.decide);
  const {id, role, status, approvedAt} = user;
  const name = accountName(user);

  async function offerMove() {
    const {items} = await client.call(userRoutes.list, {assignedSalesmanId: id, limit: 1});
    if (items.length === 0) return;
    const accepted = await confirm({
      title: t('users.move.offer'),
      message: t('users.move.offerHint', {name}),
      icon: 'account-switch-outline',
      confirmLabel: t('users.move.title'),
      cancelLabel: t('users.move.later'),
    });
    if (accepted) navigation.navigate('MoveRetailers', {from: id});
  }

  async function suspend() {
    const confirmed = await confirm({
      title: t('users.suspendNamed', {name}),
      message: t('users.suspendHint'),
      confirmLabel: t('users.suspend'),
      danger: true,
    });
    if (!confirmed) return;
    await update({id, status: 'suspended'});
    if (role === 'salesman') await offerMove();
  }

  async function activate() {
    await update({id, status: 'active'});
    toast.success(t('users.activated', {name}));
  }

  if (status === 'pending') return <AccountDecision id={id} onDecide={decide} />;
  return status === 'active' ? (
    <Button
      variant="danger-outline"
      icon="account-lock-outline"
      label={t('users.suspend')}
      busy={busy}
      onPress={() => suspend().catch(toast.failure)}
    />
  ) : (
    <Button
      icon="account-check-outline"
      label={t(approvedAt ? 'users.reactivate' : 'common.approve')}
      busy={busy}
      onPress={() => activate().catch(toast.failure)}
    />
  );
}
