import {formatPhone, type ListedDeletion} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Row} from '../../../components';
import {accountName} from '../../../components/accounts/standing';
import {useUser} from '../../../hooks/use-session';
import {formatDay} from '../../../utils/dates';
import {DuesNotice} from './dues-notice';

export function DeletionRow({request, onErase}: {request: ListedDeletion; onErase(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId, role, phone, createdAt, erasedAt} = request;
  const isOwn = useUser().id === userId;
  const when = t(erasedAt ? 'users.deletions.doneOn' : 'users.deletions.askedOn', {
    day: formatDay(erasedAt ?? createdAt),
  });
  return (
    <Row
      initials={accountName(request)}
      overline={t(`common.roles.${role}`)}
      title={accountName(request)}
      subtitle={phone ? `${formatPhone(phone)} · ${when}` : when}
      onPress={() => navigation.navigate('UserDetail', {id: userId})}>
      {request.balance !== 0 && <DuesNotice balance={request.balance} />}
      {isOwn && <Notice message={t('users.deletions.own')} />}
      {!isOwn && !erasedAt && (
        <Button
          variant="danger-outline"
          icon="account-remove-outline"
          label={t('users.deletions.complete')}
          onPress={onErase}
        />
      )}
    </Row>
  );
}
