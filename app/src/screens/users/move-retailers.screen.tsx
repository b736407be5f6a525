import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, FloatingBar, PagedList, PickerFilter, SearchBar} from '../../components';
import {useAnySalesmanOptions} from '../../hooks/use-options';
import {useRead} from '../../hooks/use-read';
import {searchShops} from '../../hooks/use-shops';
import {retailersApi, usersApi} from '../../services/users.api';
import type {ScreenProps} from '../../utils/screen-props';
import {MoveSheet} from './components/move-sheet';
import {ShopChoice} from './components/shop-choice';

export function MoveRetailersScreen({route}: ScreenProps<'MoveRetailers'>) {
  const {t} = useTranslation();
  const [from, setFrom] = useState(route.params?.from);
  const [q, setQ] = useState('');
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [moving, setMoving] = useState<string[]>();
  const salesman = useRead(usersApi.get, from ? {id: from} : skipToken).data;
  const shops = useRead(retailersApi.all, from ? {assignedSalesmanId: from} : {unassigned: true});
  const list = searchShops(shops, q);
  const shown = list.items?.map(({id}) => id) ?? [];
  const chosen = shops.data?.map(({id}) => id).filter(id => ticks[id]) ?? [];
  const allTicked = shown.every(id => ticks[id]);
  const tick = (ids: string[], ticked: boolean) =>
    setTicks({...ticks, ...Object.fromEntries(ids.map(id => [id, ticked]))});

  const toolbar = (
    <>
      <SearchBar value={q} onChange={setQ} placeholder={t('retailers.search')} />
      <View className="-my-1 flex-row flex-wrap items-center justify-between">
        <PickerFilter
          title={t('users.move.from')}
          allLabel={t('users.move.unassigned')}
          useOptions={useAnySalesmanOptions}
          value={
            from
              ? {value: from, label: t('users.move.fromNamed', {name: salesman?.name ?? '…'})}
              : undefined
          }
          onChange={option => {
            setFrom(option?.value);
            setTicks({});
          }}
        />
        {shown.length > 0 && (
          <Button
            variant="plain"
            className="-mr-3"
            label={t(allTicked ? 'users.move.selectNone' : 'users.move.selectAll')}
            onPress={() => tick(shown, !allTicked)}
          />
        )}
      </View>
    </>
  );

  return (
    <>
      <PagedList
        list={list}
        keyOf={shop => shop.id}
        renderItem={shop => (
          <ShopChoice
            shop={shop}
            checked={!!ticks[shop.id]}
            onToggle={() => tick([shop.id], !ticks[shop.id])}
          />
        )}
        toolbar={toolbar}
        floating={
          chosen.length > 0 && (
            <FloatingBar
              caption={t('retailers.title')}
              value={t('common.form.chosen', {count: chosen.length})}
              action={{label: t('users.move.next'), onPress: () => setMoving(chosen)}}
            />
          )
        }
        searching={!!q}
        filterKey={`${from} ${q}`}
        empty={{
          icon: 'account-switch-outline',
          title: t(from ? 'users.move.hasNone' : 'users.move.allAssigned'),
          message: t('users.move.emptyHint'),
        }}
      />
      {moving && <MoveSheet retailerIds={moving} onClose={() => setMoving(undefined)} />}
    </>
  );
}
