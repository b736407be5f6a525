import {
  earningRoles,
  rewardRuleRoutes,
  type EarningRole,
  type RewardRule,
} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {FormSheet, Notice, type Field} from '../../../components';
import {useProductOptions} from '../../../hooks/use-options';
import {useWrite} from '../../../hooks/use-write';
import {rewardRulesApi} from '../../../services/rewards.api';
import {today} from '../../../utils/dates';
import {formatRate} from '../../../utils/numbers';

type Term = 'pointsPerScan' | 'pointsPerOrderValue' | 'validFrom' | 'validTo';

const termFields = (role: EarningRole | undefined, t: TFunction): Field<Term>[] => [
  role === 'retailer'
    ? {
        name: 'pointsPerOrderValue',
        kind: 'rate',
        label: t('rewards.rules.perValue'),
        hint: t('rewards.rules.perValueHint'),
        required: true,
      }
    : {name: 'pointsPerScan', kind: 'whole', label: t('rewards.rules.perScan')},
  {name: 'validFrom', kind: 'date', label: t('rewards.rules.firstDay')},
  {name: 'validTo', kind: 'date', label: t('rewards.rules.lastDay'), optional: true},
];

interface NewRuleSheetProps {
  role: EarningRole;
  onCreated(rule: RewardRule): void;
  onClose(): void;
}

export function NewRuleSheet({role, onCreated, onClose}: NewRuleSheetProps) {
  const {t} = useTranslation();
  const [create] = useWrite(rewardRulesApi.create);
  return (
    <FormSheet
      title={t('rewards.rules.add')}
      icon="star-cog-outline"
      schema={rewardRuleRoutes.create.input}
      initial={{role, validFrom: today()}}
      fixed={{pointsPerScan: 0}}
      fields={values => [
        {
          name: 'role',
          kind: 'choice',
          label: t('rewards.rules.who'),
          options: earningRoles.map(value => ({value, label: t(`rewards.rules.roles.${value}`)})),
        },
        {
          name: 'productId',
          kind: 'picker',
          label: t('common.part'),
          placeholder: t('rewards.rules.allParts'),
          optional: true,
          useOptions: useProductOptions,
        },
        ...termFields(values.role, t),
      ]}
      successMessage={t('common.saved')}
      onSubmit={rule => create(rule).then(onCreated)}
      onClose={onClose}
    />
  );
}

export function EditRuleSheet({rule, onClose}: {rule: RewardRule; onClose(): void}) {
  const {t} = useTranslation();
  const [update] = useWrite(rewardRulesApi.update);
  const {id, role, product} = rule;
  const parts = product?.partNumber ?? t('rewards.rules.allParts');
  const reassurance = <Notice message={t('rewards.rules.editHint')} />;
  return (
    <FormSheet
      title={t('rewards.rules.edit')}
      subtitle={`${t(`rewards.rules.roles.${role}`)} · ${parts}`}
      icon="star-cog-outline"
      schema={rewardRuleRoutes.update.input}
      initial={{...rule, pointsPerOrderValue: formatRate(rule.pointsPerOrderValue ?? 0)}}
      fixed={{id}}
      fields={[...termFields(role, t), reassurance]}
      successMessage={t('common.saved')}
      onSubmit={update}
      onClose={onClose}
    />
  );
}
