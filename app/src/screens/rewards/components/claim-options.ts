import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import type {UseOptions} from '../../../components';
import {describeScan} from '../../../components/claims/describe-scan';
import {usePaged} from '../../../hooks/use-paged';
import {useUser} from '../../../hooks/use-session';
import {incentivesApi} from '../../../services/rewards.api';
import {scansApi} from '../../../services/scans.api';

export const useRewardOptions: UseOptions = q => {
  const {t} = useTranslation();
  const incentives = usePaged(incentivesApi.list, {q});
  const items = incentives.items
    ?.filter(({stock}) => stock > 0)
    .map(({id, title, pointsCost}) => ({
      value: id,
      label: title,
      detail: t('points.amount', {count: pointsCost}),
    }));
  return {...incentives, items};
};

export const useScanOptions: UseOptions = q => {
  const scans = usePaged(scansApi.list, useUser().role === 'mechanic' ? {q} : skipToken);
  return {...scans, items: scans.items?.map(scan => ({value: scan.id, ...describeScan(scan)}))};
};
