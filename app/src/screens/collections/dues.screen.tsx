import {exportRoutes, formatRupees} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipBar,
  FilterChips,
  PagedList,
  PickerFilter,
  Row,
  SearchBar,
  useSearch,
  withAll,
} from '../../components';
import {AgeingBar, DuesCard} from '../../components/ledger/dues-card';
import {useExportButton} from '../../hooks/use-export-button';
import {usePaged} from '../../hooks/use-paged';
import {useRegionFilter} from '../../hooks/use-region-filter';
import {collectionsApi} from '../../services/collections.api';
import type {ScreenProps} from '../../utils/screen-props';

export function DuesScreen({route: {params = {}}}: ScreenProps<'Dues'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [q, search] = useSearch();
  const [lateBy, setLateBy] = useState(params.lateBy);
  const [regionId, setRegionId] = useState(params.regionId);
  const regionFilter = useRegionFilter(regionId, setRegionId);
  const filters = {q, regionId, lateBy};
  const debtors = usePaged(collectionsApi.dues, filters);
  useExportButton(exportRoutes.ageing, filters);
  const totals = debtors.firstPage;

  const toolbar = (
    <>
      <SearchBar {...search} placeholder={t('collections.search')} />
      <FilterChips
        label={t('collections.lateness')}
        options={withAll([0, 30, 60, 90], days =>
          days ? t('collections.lateBy', {days}) : t('ledger.states.overdue'),
        )}
        value={lateBy}
        onChange={setLateBy}
      />
      <ChipBar>
        <PickerFilter {...regionFilter} />
      </ChipBar>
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
      toolbar={toolbar}
      header={
        !!totals?.owed &&
        !q && <DuesCard label={t('collections.toCollect')} amount={totals.owed} dues={totals} />
      }
      filterKey={JSON.stringify(filters)}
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
