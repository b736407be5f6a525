import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {useRead} from '../../hooks/use-read';
import {commissionApi, targetsApi} from '../../services/commission.api';
import {together} from '../../utils/paged';
import {CommissionRow} from './components/commission-row';
import {PerformanceSummary} from './components/performance-summary';

export function PerformanceScreen() {
  const {t} = useTranslation();
  const summary = useRead(targetsApi.performance, {});
  const commissions = usePaged(commissionApi.list, {});
  return (
    <PagedList
      list={{
        ...commissions,
        items: summary.data && commissions.items,
        ...together(summary, commissions),
      }}
      header={summary.data && <PerformanceSummary {...summary.data} />}
      keyOf={commission => commission.id}
      renderItem={commission => <CommissionRow commission={commission} />}
      empty={{icon: 'percent', title: t('commission.empty'), message: t('commission.emptyHint')}}
    />
  );
}
