import {exportRoutes, paymentStatuses} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipBar,
  DateRangeFilter,
  FilterChips,
  PagedList,
  PickerFilter,
  SearchBar,
  useSearch,
  withAll,
} from '../../components';
import {PaymentRow} from '../../components/payments/payment-row';
import {useExportButton} from '../../hooks/use-export-button';
import {usePaged} from '../../hooks/use-paged';
import {useRegionFilter} from '../../hooks/use-region-filter';
import {paymentsApi} from '../../services/payments.api';
import type {DateRange} from '../../utils/date-ranges';
import type {ScreenProps} from '../../utils/screen-props';

export function PaymentListScreen({route: {params = {}}}: ScreenProps<'PaymentList'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [q, search] = useSearch();
  const [status, setStatus] = useState(params.status);
  const [days, setDays] = useState<DateRange>({from: params.from, to: params.to});
  const [regionId, setRegionId] = useState(params.regionId);
  const regionFilter = useRegionFilter(regionId, setRegionId);
  const filters = {q, status, regionId, ...days};
  const payments = usePaged(paymentsApi.list, filters);
  useExportButton(exportRoutes.payments, filters);
  return (
    <PagedList
      list={payments}
      keyOf={({id}) => id}
      renderItem={payment => (
        <PaymentRow
          payment={payment}
          onPress={() => navigation.navigate('PaymentDetail', {id: payment.id})}
        />
      )}
      toolbar={
        <>
          <SearchBar {...search} placeholder={t('collections.search')} />
          <FilterChips
            label={t('common.status')}
            options={withAll(paymentStatuses, value => t(`payments.statuses.${value}`))}
            value={status}
            onChange={setStatus}
          />
          <ChipBar>
            <DateRangeFilter clearable value={days} onChange={setDays} />
            <PickerFilter {...regionFilter} />
          </ChipBar>
        </>
      }
      filterKey={[q, status, regionId, days.from, days.to].join()}
      searching={!!q}
      empty={{icon: 'cash-multiple', title: t('payments.empty'), message: t('payments.emptyHint')}}
    />
  );
}
