import {formatRupees, percentOfTarget, type TargetProgress} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar, type Status, Text} from '../../../components';

export function targetStatus(t: TFunction, progress: TargetProgress): Status {
  const percent = percentOfTarget(progress);
  if (percent === null) return {label: t('commission.targets.none'), tone: 'muted'};
  return {label: `${percent}%`, tone: percent < 100 ? 'accent' : 'success'};
}

export function TargetBar({target, achieved}: {target: number; achieved: number}) {
  const {t} = useTranslation();
  const met = achieved >= target;
  return (
    <View className="gap-2">
      <ProgressBar
        label={t('commission.targets.progress')}
        share={achieved / target}
        tone={met ? 'success' : 'accent'}
      />
      <Text variant="caption">
        {t(met ? 'commission.targets.met' : 'commission.targets.toGo', {
          target: formatRupees(target),
          left: formatRupees(target - achieved),
        })}
      </Text>
    </View>
  );
}
