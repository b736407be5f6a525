import {useTranslation} from 'react-i18next';
import type {Option} from '../components';
import {useRegionOptions} from './use-options';

/** The props of a PickerFilter for a region of which a screen knows only the id. */
export function useRegionFilter(regionId: string | undefined, onChange: (id?: string) => void) {
  const {t} = useTranslation();
  const title = t('common.region');
  const named = useRegionOptions().items?.find(({value}) => value === regionId);
  return {
    title,
    allLabel: t('collections.allRegions'),
    useOptions: useRegionOptions,
    value: regionId ? {value: regionId, label: named?.label ?? title} : undefined,
    onChange: (region?: Option) => onChange(region?.value),
  };
}
