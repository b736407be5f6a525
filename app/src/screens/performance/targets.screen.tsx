import {formatRupees, type SalesmanTarget} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList, Row, SearchBar, useSearch} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {targetsApi} from '../../services/commission.api';
import {dateRanges} from '../../utils/date-ranges';
import {MonthStepper} from './components/month-stepper';
import {TargetBar, targetStatus} from './components/target-progress';
import {TargetSheet} from './components/target-sheet';

export function TargetsScreen() {
  const {t} = useTranslation();
  const [month, setMonth] = useState(dateRanges.thisMonth().from);
  const [q, search] = useSearch();
  const [editing, setEditing] = useState<SalesmanTarget>();
  const targets = usePaged(targetsApi.list, {month, q});
  return (
    <>
      <PagedList
        list={targets}
        toolbar={
          <>
            <MonthStepper month={month} onChange={setMonth} />
            <SearchBar {...search} placeholder={t('commission.searchSalesmen')} />
          </>
        }
        searching={!!q}
        filterKey={q}
        keyOf={row => row.salesmanId}
        renderItem={row => (
          <Row
            initials={row.name}
            title={row.name}
            subtitle={t('commission.targets.delivered', {amount: formatRupees(row.achieved)})}
            status={targetStatus(t, row)}
            onPress={() => setEditing(row)}>
            {row.target !== null && <TargetBar target={row.target} achieved={row.achieved} />}
          </Row>
        )}
        empty={{
          icon: 'target',
          title: t('commission.noSalesmen'),
          message: t('commission.noSalesmenHint'),
        }}
      />
      {editing && <TargetSheet row={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
