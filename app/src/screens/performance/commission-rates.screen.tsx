import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList, Row, SearchBar, SectionTitle, useSearch} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {commissionRatesApi} from '../../services/commission.api';
import {formatRate} from '../../utils/numbers';
import {type RateHolder, RateSheet} from './components/rate-sheet';

export function CommissionRatesScreen() {
  const {t} = useTranslation();
  const [q, search] = useSearch();
  const [editing, setEditing] = useState<RateHolder>();
  const rates = usePaged(commissionRatesApi.list, {q});
  const company = {name: t('commission.rates.company'), rate: rates.firstPage?.companyRate ?? null};
  const percent = (rate: number | null) =>
    rate === null ? t('commission.rates.notSet') : `${formatRate(rate)}%`;

  const header = rates.firstPage && !q && (
    <>
      <Row
        icon="domain"
        title={company.name}
        subtitle={t('commission.rates.companyHint')}
        value={percent(company.rate)}
        valueTone={company.rate === null ? 'warning' : 'accent'}
        onPress={() => setEditing(company)}
      />
      <SectionTitle title={t('commission.rates.salesmen')} />
    </>
  );

  return (
    <>
      <PagedList
        list={rates}
        toolbar={<SearchBar {...search} placeholder={t('commission.searchSalesmen')} />}
        header={header}
        searching={!!q}
        filterKey={q}
        keyOf={salesman => salesman.salesmanId}
        renderItem={salesman => (
          <Row
            initials={salesman.name}
            title={salesman.name}
            subtitle={salesman.regionName}
            value={percent(salesman.rate ?? company.rate)}
            status={
              salesman.rate === null
                ? undefined
                : {label: t('commission.rates.own'), tone: 'accent'}
            }
            onPress={() => setEditing(salesman)}
          />
        )}
        empty={{
          icon: 'percent',
          title: t('commission.noSalesmen'),
          message: t('commission.noSalesmenHint'),
        }}
      />
      {editing && <RateSheet holder={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
