import {formatPhone} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonPair, Notice, Row, Text} from '../../components';
import {DeletionOffer} from '../../components/accounts/deletion-offer';
import {accountName} from '../../components/accounts/standing';
import {useConfirmedSignOut} from '../../hooks/use-confirmed-sign-out';
import {useDeletionOffer} from '../../hooks/use-deletion-offer';
import {useSession, useUser} from '../../hooks/use-session';
import {formatTime} from '../../utils/dates';
import {AuthHeading, AuthPage} from './components/auth-page';

const looks = {
  pending: {icon: 'account-clock-outline', tone: 'warning'},
  suspended: {icon: 'account-lock-outline', tone: 'danger'},
} as const;

export function InactiveScreen({status}: {status: keyof typeof looks}) {
  const {t} = useTranslation();
  const user = useUser();
  const {name, phone, statusReason} = user;
  const {refreshProfile} = useSession();
  const signOut = useConfirmedSignOut();
  const deletion = useDeletionOffer();
  const [checking, setChecking] = useState(false);
  const [checkedAt, setCheckedAt] = useState<number>();

  async function check() {
    setChecking(true);
    setCheckedAt((await refreshProfile()) ? Date.now() : undefined);
    setChecking(false);
  }

  return (
    <AuthPage>
      <AuthHeading
        {...looks[status]}
        title={t(`auth.${status}.title`)}
        message={t(`auth.${status}.message`)}
      />
      <Row initials={name} title={accountName(user)} subtitle={phone && formatPhone(phone)} />
      {!!statusReason && (
        <Notice tone="warning" title={t('common.reason')} message={statusReason} />
      )}
      <ButtonPair
        secondary={{label: t('auth.signOut.label'), onPress: signOut}}
        primary={{label: t('auth.checkAgain'), icon: 'refresh', busy: checking, onPress: check}}
      />
      {!!checkedAt && (
        <Text variant="caption" aria-live="polite" className="text-center">
          {t('auth.noChange', {time: formatTime(checkedAt)})}
        </Text>
      )}
      <DeletionOffer {...deletion} />
    </AuthPage>
  );
}
