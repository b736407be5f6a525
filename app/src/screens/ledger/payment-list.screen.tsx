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
} from '../../components';
import {PaymentRow} from '../../components/payments/payment-row';
import {useExportButton} from '../../hooks/use-export-button';
import {usePaged} from '../../hooks/use-paged';
import {useRegionFilter} from '../../hooks/use-region-filter';
import {paymentsApi} from '../../services/payments.api';
import type {DateRange} from '../../utils/date-ranges';
import type {ScreenProps} from '../../utils/screen-props';
import {useDebounced} from '../../utils/use-debounced';

export function PaymentListScreen({route: {params = {}}}: ScreenProps<'PaymentList'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState(params.status);
  const [days, setDays] = useState<DateRange>({from: params.from, to: params.to});
  const [regionId, setRegionId] = useState(params.regionId);
  const regionFilter = useRegionFilter(regionId, setRegionId);
  const q = useDebounced(typed.trim()) || undefined;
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
          <SearchBar value={typed} onChange={setTyped} placeholder={t('collections.search')} />
          <FilterChips
            label={t('common.status')}
            options={[undefined, ...paymentStatuses].map(value => ({
              value,
              label: t(value ? `payments.statuses.${value}` : 'common.all'),
            }))}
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
