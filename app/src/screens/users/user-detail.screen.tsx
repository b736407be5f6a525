import type {User} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, QueryView, Screen, SectionTitle} from '../../components';
import {AccountDetails} from '../../components/accounts/account-details';
import {AccountHeading} from '../../components/accounts/account-heading';
import {useRead} from '../../hooks/use-read';
import {useUser} from '../../hooks/use-session';
import {usersApi} from '../../services/users.api';
import {formatDay} from '../../utils/dates';
import type {ScreenProps} from '../../utils/screen-props';
import {StatusAction} from './components/status-action';
import {UserLinks} from './components/user-links';
import {UserSheet} from './components/user-sheet';

function UserDetail({user}: {user: User}) {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const {id, role, assignedSalesmanName, createdAt, approvedAt, erasedAt} = user;
  const isOther = useUser().id !== id;
  return (
    <>
      <AccountHeading account={user} />
      <SectionTitle
        title={t('users.details')}
        action={erasedAt ? undefined : {label: t('common.edit'), onPress: () => setEditing(true)}}
      />
      <Card>
        <AccountDetails
          account={user}
          more={[
            {
              label: t('common.roles.salesman'),
              value: role === 'retailer' && (assignedSalesmanName ?? t('users.noSalesman')),
            },
            {label: t('users.addedOn'), value: formatDay(createdAt)},
            {label: t('users.erasedOn'), value: erasedAt && formatDay(erasedAt)},
          ]}
        />
      </Card>
      {!!approvedAt && <UserLinks user={user} />}
      {isOther && !erasedAt && <StatusAction user={user} />}
      {editing && <UserSheet user={user} onClose={() => setEditing(false)} />}
    </>
  );
}

export function UserDetailScreen({route}: ScreenProps<'UserDetail'>) {
  const query = useRead(usersApi.get, {id: route.params.id});
  return (
    <Screen onRefresh={query.refresh}>
      <QueryView query={query}>{user => <UserDetail user={user} />}</QueryView>
    </Screen>
  );
}
