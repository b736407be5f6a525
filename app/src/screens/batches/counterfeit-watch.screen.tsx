import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipBar, DateRangeFilter, FilterChips, PickerFilter} from '../../components';
import {useRegionFilter} from '../../hooks/use-region-filter';
import type {DateRange} from '../../utils/date-ranges';
import {type Sign, watchLists} from './components/watch-lists';

const signs: Sign[] = ['codes', 'regions', 'batches'];

export function CounterfeitWatchScreen() {
  const {t} = useTranslation();
  const [sign, setSign] = useState<Sign>('codes');
  const [days, setDays] = useState<DateRange>({});
  const [regionId, setRegionId] = useState<string>();
  const regionFilter = useRegionFilter(regionId, setRegionId);
  const WatchList = watchLists[sign];
  const toolbar = (
    <>
      <FilterChips
        label={t('batches.watch.title')}
        options={signs.map(value => ({value, label: t(`batches.watch.${value}.title`)}))}
        value={sign}
        onChange={setSign}
      />
      <ChipBar>
        <DateRangeFilter clearable value={days} onChange={setDays} />
        <PickerFilter {...regionFilter} />
      </ChipBar>
    </>
  );
  return <WatchList filters={{...days, regionId}} toolbar={toolbar} />;
}
