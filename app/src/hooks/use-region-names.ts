import {useTranslation} from 'react-i18next';
import {regionsApi} from '../services/catalogue.api';
import {useRead} from './use-read';

/** For a record that holds a list of region ids, where an empty list means all. */
export function useRegionNames() {
  const {t} = useTranslation();
  const {data: regions = []} = useRead(regionsApi.all, {});
  const namesOf = (ids: string[]) =>
    ids.length === 0
      ? t('collections.allRegions')
      : regions.flatMap(({id, name}) => (ids.includes(id) ? name : [])).join(', ');
  return {regions, namesOf};
}
