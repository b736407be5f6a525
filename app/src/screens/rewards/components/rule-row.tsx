import type {RewardRule} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {ActionRow, editableRow, type Status} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {rewardRulesApi} from '../../../services/rewards.api';
import {formatDay, today} from '../../../utils/dates';

function whyNotInForce({active, validFrom, validTo}: RewardRule, t: TFunction): Status | undefined {
  if (!active) return {label: t('common.inactive'), tone: 'muted'};
  if (validTo && validTo < today()) return {label: t('rewards.rules.ended'), tone: 'muted'};
  if (validFrom > today()) return {label: t('rewards.rules.upcoming'), tone: 'info'};
  return undefined;
}

export function RuleRow({rule, onEdit}: {rule: RewardRule; onEdit(): void}) {
  const {t} = useTranslation();
  const [update] = useWrite(rewardRulesApi.update);
  const {role, product, validTo} = rule;
  const count = role === 'mechanic' ? rule.pointsPerScan : (rule.pointsPerOrderValue ?? 0) / 100;
  const from = formatDay(rule.validFrom);
  const days = validTo
    ? t('rewards.rules.between', {from, to: formatDay(validTo)})
    : t('rewards.rules.from', {from});
  return (
    <ActionRow
      {...editableRow(rule, onEdit, update)}
      overline={product?.partNumber ?? t('rewards.rules.allParts')}
      title={t(`rewards.rules.earns.${role}`, {points: t('points.amount', {count})})}
      subtitle={product ? `${days}\n${product.name}` : days}
      status={whyNotInForce(rule, t) ?? {label: t('common.active'), tone: 'success'}}
    />
  );
}
