import {useTranslation} from 'react-i18next';
import type {Field} from '../../../components';
import {useRegionOptions} from '../../../hooks/use-options';
import {useRegionNames} from '../../../hooks/use-region-names';

export function useRegionsField(): Field<'regionIds'> {
  const {t} = useTranslation();
  const {regions, namesOf} = useRegionNames();
  return {
    name: 'regionIds',
    kind: 'picker',
    multiple: true,
    label: t('manage.regions.title'),
    placeholder: namesOf([]),
    useOptions: useRegionOptions,
    known: regions.map(({id, name}) => ({value: id, label: name})),
  };
}
