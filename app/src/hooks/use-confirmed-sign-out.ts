import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components';
import {useOutboxCounts} from './use-outbox';
import {useSession} from './use-session';

/** Asks before signing out, and says what becomes of anything that is still queued. */
export function useConfirmedSignOut() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {signOut} = useSession();
  const {waiting, refused} = useOutboxCounts();
  const count = waiting + refused;
  return async () => {
    const confirmed = await confirm({
      icon: 'logout',
      title: t('auth.signOut.question'),
      message: count > 0 ? t('auth.signOut.unsent', {count}) : t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.label'),
      danger: count > 0,
    });
    if (confirmed) await signOut();
  };
}
