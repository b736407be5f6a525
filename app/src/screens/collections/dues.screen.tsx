import {exportRoutes, formatRupees} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipBar, FilterChips, PagedList, PickerFilter, Row, SearchBar} from '../../components';
import {AgeingBar, DuesCard} from '../../components/dues-card';
import {useExportButton} from '../../hooks/use-export-button';
import {usePaged} from '../../hooks/use-paged';
import {useRegionFilter} from '../../hooks/use-region-filter';
import {collectionsApi} from '../../services/collections.api';
import type {ScreenProps} from '../../utils/screen-props';
import {useDebounced} from '../../utils/use-debounced';

export function DuesScreen({route: {params = {}}}: ScreenProps<'Dues'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [lateBy, setLateBy] = useState(params.lateBy);
  const [regionId, setRegionId] = useState(params.regionId);
  const regionFilter = useRegionFilter(regionId, setRegionId);
  const q = useDebounced(typed.trim()) || undefined;
  const filters = {q, regionId, lateBy};
  const debtors = usePaged(collectionsApi.dues, filters);
  useExportButton(exportRoutes.ageing, filters);
  const totals = debtors.firstPage;

  const header = (
    <>
      <ChipBar>
        <PickerFilter {...regionFilter} />
      </ChipBar>
      {totals && !q && (
        <DuesCard label={t('collections.toCollect')} amount={totals.owed} dues={totals} />
      )}
      <FilterChips
        label={t('collections.lateness')}
        options={[
          {value: undefined, label: t('common.all')},
          {value: 0, label: t('ledger.states.overdue')},
          ...[30, 60, 90].map(days => ({value: days, label: t('collections.lateBy', {days})})),
        ]}
        value={lateBy}
        onChange={setLateBy}
      />
    </>
  );

  return (
    <PagedList
      list={debtors}
      keyOf={({retailerId}) => retailerId}
      renderItem={({retailerId, shopName, owed, overdue, ageing}) => (
        <Row
          initials={shopName}
          title={shopName}
          subtitle={overdue > 0 ? t('ledger.overdue', {amount: formatRupees(overdue)}) : undefined}
          value={formatRupees(owed)}
          onPress={() => navigation.navigate('RetailerLedger', {retailerId})}>
          <AgeingBar ageing={ageing} />
        </Row>
      )}
      toolbar={
        <SearchBar value={typed} onChange={setTyped} placeholder={t('collections.search')} />
      }
      header={header}
      filterKey={q}
      searching={!!q}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('collections.empty'),
        message: t('collections.emptyHint'),
      }}
    />
  );
}
