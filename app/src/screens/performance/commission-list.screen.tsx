import {exportRoutes, type CommissionFilters, commissionStatuses} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipBar,
  DateRangeFilter,
  FilterChips,
  Notice,
  PagedList,
  PickerFilter,
  withAll,
  type Option,
} from '../../components';
import {useExportButton} from '../../hooks/use-export-button';
import {useAnySalesmanOptions} from '../../hooks/use-options';
import {usePaged} from '../../hooks/use-paged';
import {useRead} from '../../hooks/use-read';
import {useRegionFilter} from '../../hooks/use-region-filter';
import {commissionApi} from '../../services/commission.api';
import type {DateRange} from '../../utils/date-ranges';
import type {ScreenProps} from '../../utils/screen-props';
import {CommissionRow} from './components/commission-row';
import {MarkPaidButton, PayoutCard} from './components/paying';

export type CommissionListParams = Pick<CommissionFilters, 'status' | 'regionId' | 'from' | 'to'>;

export function CommissionListScreen({route: {params}}: ScreenProps<'CommissionList'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState(params?.status);
  const [days, setDays] = useState<DateRange>({from: params?.from, to: params?.to});
  const [regionId, setRegionId] = useState(params?.regionId);
  const [salesman, setSalesman] = useState<Option>();
  const regionFilter = useRegionFilter(regionId, setRegionId);

  const ofSalesman = salesman && {...days, regionId, salesmanId: salesman.value};
  const filters = {...days, regionId, ...ofSalesman, status};
  const commissions = usePaged(commissionApi.list, filters);
  useExportButton(exportRoutes.commission, filters);
  const {data: unpaid} = useRead(commissionApi.unpaid, ofSalesman ?? skipToken);

  const toolbar = (
    <>
      <FilterChips
        label={t('common.status')}
        options={withAll(commissionStatuses, value => t(`commission.statuses.${value}`))}
        value={status}
        onChange={setStatus}
      />
      <ChipBar>
        <PickerFilter
          title={t('common.roles.salesman')}
          allLabel={t('commission.allSalesmen')}
          useOptions={useAnySalesmanOptions}
          value={salesman}
          onChange={setSalesman}
        />
        <DateRangeFilter clearable value={days} onChange={setDays} />
        <PickerFilter {...regionFilter} />
      </ChipBar>
    </>
  );

  const header = ofSalesman
    ? status !== 'paid' &&
      !!unpaid?.count && <PayoutCard name={salesman.label} payout={{...ofSalesman, ...unpaid}} />
    : commissions.items?.some(commission => commission.status === 'accrued') && (
        <Notice message={t('commission.paying.chooseSalesman')} />
      );

  return (
    <PagedList
      list={commissions}
      wideColumns={2}
      toolbar={toolbar}
      header={header}
      filterKey={JSON.stringify(filters)}
      keyOf={commission => commission.id}
      renderItem={commission => (
        <CommissionRow
          commission={commission}
          overline={commission.salesmanName}
          onPress={() => navigation.navigate('OrderDetail', {id: commission.orderId})}>
          {commission.status === 'accrued' && (
            <MarkPaidButton key={commission.id} commission={commission} />
          )}
        </CommissionRow>
      )}
      empty={{icon: 'percent', title: t('commission.empty'), message: t('commission.emptyHint')}}
    />
  );
}
