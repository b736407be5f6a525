import {regionRoutes, type Region} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionRow,
  AddButton,
  editableRow,
  FormSheet,
  PagedList,
  SearchBar,
  useSearch,
} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {useWrite} from '../../hooks/use-write';
import {regionsApi} from '../../services/catalogue.api';

export function RegionsScreen() {
  const {t} = useTranslation();
  const [q, search] = useSearch();
  const regions = usePaged(regionsApi.list, {q});
  const [create] = useWrite(regionsApi.create);
  const [update] = useWrite(regionsApi.update);
  const [editing, setEditing] = useState<Region | 'new'>();

  const form = {
    icon: 'map-marker-outline',
    fields: [{name: 'name', kind: 'text', label: t('common.name')}],
    errorFields: {region_name_in_use: 'name'},
    onClose: () => setEditing(undefined),
  } as const;

  return (
    <>
      <PagedList
        list={regions}
        keyOf={region => region.id}
        renderItem={region => (
          <ActionRow
            icon="map-marker-outline"
            title={region.name}
            {...editableRow(region, () => setEditing(region), update)}
          />
        )}
        toolbar={<SearchBar {...search} placeholder={t('manage.regions.search')} />}
        searching={!!q}
        filterKey={q}
        empty={{
          icon: 'map-marker-outline',
          title: t('manage.regions.empty'),
          message: t('manage.regions.emptyHint'),
        }}
        floating={<AddButton label={t('manage.regions.add')} onPress={() => setEditing('new')} />}
      />
      {editing === 'new' && (
        <FormSheet
          {...form}
          title={t('manage.regions.add')}
          schema={regionRoutes.create.input}
          onSubmit={create}
        />
      )}
      {editing && editing !== 'new' && (
        <FormSheet
          {...form}
          title={t('manage.regions.edit')}
          schema={regionRoutes.update.input}
          fixed={{id: editing.id}}
          initial={editing}
          onSubmit={update}
        />
      )}
    </>
  );
}
