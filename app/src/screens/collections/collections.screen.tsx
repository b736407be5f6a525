import type {Collection} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PagedList, SearchBar, SectionTitle, useSearch} from '../../components';
import {DuesCard} from '../../components/ledger/dues-card';
import {usePaged} from '../../hooks/use-paged';
import {collectionsApi} from '../../services/collections.api';
import {CollectionRow} from './components/collection-row';
import {NoteSheet} from './components/note-sheet';

export function CollectionsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [q, search] = useSearch();
  const [noting, setNoting] = useState<Collection>();
  const collections = usePaged(collectionsApi.list, {q});
  const totals = collections.firstPage;

  function renderItem(collection: Collection, index: number) {
    const {retailerId, dueToday} = collection;
    const startsSection = collections.items?.[index - 1]?.dueToday !== dueToday;
    return (
      <View className="gap-3">
        {startsSection && (
          <SectionTitle title={t(dueToday ? 'collections.dueToday' : 'collections.byOverdue')} />
        )}
        <CollectionRow
          collection={collection}
          onOpen={() => navigation.navigate('CollectionNotes', {retailerId})}
          onAddNote={() => setNoting(collection)}
        />
      </View>
    );
  }

  return (
    <>
      <PagedList
        list={collections}
        keyOf={({retailerId}) => retailerId}
        renderItem={renderItem}
        toolbar={<SearchBar {...search} placeholder={t('collections.search')} />}
        header={
          !!totals?.owed &&
          !q && <DuesCard label={t('collections.toCollect')} amount={totals.owed} dues={totals} />
        }
        filterKey={q}
        searching={!!q}
        empty={{
          icon: 'check-all',
          tone: 'success',
          title: t('collections.empty'),
          message: t('collections.emptyHint'),
        }}
      />
      {noting && (
        <NoteSheet
          retailerId={noting.retailerId}
          shopName={noting.shopName}
          onClose={() => setNoting(undefined)}
        />
      )}
    </>
  );
}
