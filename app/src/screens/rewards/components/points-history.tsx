import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components';
import {usePaged} from '../../../hooks/use-paged';
import {pointsApi} from '../../../services/rewards.api';
import {together} from '../../../utils/paged';
import {PointsEntryRow} from './points-entry-row';
import type {UnderBalance} from './under-balance';

interface PointsHistoryProps extends UnderBalance {
  userId?: string;
  emptyHint: string;
}

export function PointsHistory({header, account, userId, emptyHint}: PointsHistoryProps) {
  const {t} = useTranslation();
  const entries = usePaged(pointsApi.history, {userId});
  return (
    <PagedList
      list={{...entries, ...together(entries, account)}}
      header={header}
      keyOf={entry => entry.id}
      empty={{icon: 'star-circle-outline', title: t('points.none'), message: emptyHint}}
      renderItem={entry => <PointsEntryRow entry={entry} />}
    />
  );
}
