import {standingOf} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton, FilterChips, PagedList, SearchBar} from '../../components';
import {useShopList, type Shop} from '../../hooks/use-shops';
import {ApplicationSheet} from './components/application-sheet';
import {ShopRow} from './components/shop-row';

const groups = ['all', 'overdue', 'pending', 'rejected'] as const;
type Group = (typeof groups)[number];

function isIn(group: Group, shop: Shop) {
  if (group === 'all') return true;
  return group === 'overdue' ? shop.overdue > 0 : standingOf(shop) === group;
}

export function RetailersScreen() {
  const {t} = useTranslation();
  const [q, setQ] = useState('');
  const [group, setGroup] = useState<Group>('all');
  const [onboarding, setOnboarding] = useState(false);
  const shops = useShopList(q);
  const shopsIn = (wanted: Group) => shops.items?.filter(shop => isIn(wanted, shop));
  const options = groups
    .map(value => ({value, label: t(`retailers.groups.${value}`), count: shopsIn(value)?.length}))
    .filter(({value, count}) => count || value === 'all' || value === group);
  const onboard = {label: t('retailers.onboard'), onPress: () => setOnboarding(true)};

  return (
    <>
      <PagedList
        list={{...shops, items: shopsIn(group)}}
        keyOf={shop => shop.id}
        renderItem={shop => <ShopRow shop={shop} />}
        toolbar={
          <>
            <SearchBar value={q} onChange={setQ} placeholder={t('retailers.search')} />
            {options.length > 1 && (
              <FilterChips
                label={t('retailers.title')}
                options={options}
                value={group}
                onChange={setGroup}
              />
            )}
          </>
        }
        floating={<AddButton icon="store-plus-outline" {...onboard} />}
        searching={!!q}
        filterKey={`${group} ${q}`}
        empty={
          group === 'all'
            ? {
                icon: 'storefront-outline',
                title: t('retailers.empty'),
                message: t('retailers.emptyHint'),
                action: onboard,
              }
            : {
                icon: 'check-circle-outline',
                title: t('retailers.noneLeft'),
                action: {label: t('retailers.showAll'), onPress: () => setGroup('all')},
              }
        }
      />
      {onboarding && <ApplicationSheet onClose={() => setOnboarding(false)} />}
    </>
  );
}
