import {formatRupees} from '@brakeline/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {toast, useConfirm} from '../components';
import {ledgerApi} from '../services/ledger.api';
import {deletionsApi} from '../services/users.api';
import {usePaged} from './use-paged';
import {useSession, useUser} from './use-session';
import {useWrite} from './use-write';

/** The props of a DeletionOffer for the signed-in user. */
export function useDeletionOffer() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {refreshProfile} = useSession();
  const {id, role, status, deletionRequestedAt} = useUser();
  const [request, {busy}] = useWrite(deletionsApi.request);
  const readsLedger = role === 'retailer' && status === 'active';
  const owed =
    usePaged(ledgerApi.list, readsLedger ? {retailerId: id} : skipToken).firstPage?.balance ?? 0;

  async function onRequest() {
    const paragraphs = [
      t('profile.deletion.erases'),
      role === 'retailer' && t('users.deletions.kept'),
      owed > 0 && t('profile.deletion.owed', {amount: formatRupees(owed)}),
    ];
    const confirmed = await confirm({
      title: t('profile.deletion.question'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('profile.deletion.send'),
      danger: true,
    });
    if (confirmed) await request({clientId: uuid()}).then(refreshProfile).catch(toast.failure);
  }

  return {requestedAt: deletionRequestedAt, busy, onRequest};
}
