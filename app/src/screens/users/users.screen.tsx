import {formatPhone, roles, type User, type UserFilters} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AddButton,
  ChipBar,
  FilterChips,
  PagedList,
  PickerFilter,
  Row,
  SearchBar,
  useSearch,
  withAll,
} from '../../components';
import {accountName, standingStatus} from '../../components/accounts/standing';
import {usePaged} from '../../hooks/use-paged';
import {useRegionFilter} from '../../hooks/use-region-filter';
import {usersApi} from '../../services/users.api';
import {StatusFilter} from './components/status-filter';
import {UserSheet} from './components/user-sheet';

const roleTones = {
  admin: 'violet',
  salesman: 'info',
  retailer: 'accent',
  mechanic: 'success',
} as const;

function UserRow({user}: {user: User}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, role, phone, regionName} = user;
  return (
    <Row
      initials={accountName(user)}
      tone={roleTones[role]}
      overline={[t(`common.roles.${role}`), regionName].filter(Boolean).join(' · ')}
      title={accountName(user)}
      subtitle={phone && formatPhone(phone)}
      status={standingStatus(user)}
      onPress={() => navigation.navigate('UserDetail', {id})}
    />
  );
}

export function UsersScreen() {
  const {t} = useTranslation();
  const [q, search] = useSearch();
  const [filters, setFilters] = useState<UserFilters>({});
  const [adding, setAdding] = useState(false);
  const query = {...filters, q};
  const users = usePaged(usersApi.list, query);
  const narrow = (by: UserFilters) => setFilters({...filters, ...by});
  const regionFilter = useRegionFilter(filters.regionId, regionId => narrow({regionId}));

  return (
    <>
      <PagedList
        list={users}
        wideColumns={2}
        keyOf={user => user.id}
        renderItem={user => <UserRow user={user} />}
        toolbar={
          <>
            <SearchBar {...search} placeholder={t('users.search')} />
            <FilterChips
              label={t('users.fields.role')}
              options={withAll(roles, value => t(`common.roles.${value}`))}
              value={filters.role}
              onChange={role => narrow({role})}
            />
            <ChipBar>
              <StatusFilter value={filters.status} onChange={status => narrow({status})} />
              <PickerFilter {...regionFilter} />
            </ChipBar>
          </>
        }
        floating={
          <AddButton
            icon="account-plus-outline"
            label={t('users.add')}
            onPress={() => setAdding(true)}
          />
        }
        searching={!!query.q}
        filterKey={JSON.stringify(query)}
        empty={{
          icon: 'account-search-outline',
          title: t('users.empty'),
          message: t('users.emptyHint'),
        }}
      />
      {adding && <UserSheet role={filters.role} onClose={() => setAdding(false)} />}
    </>
  );
}
