import {earningRoles, type EarningRole, type RewardRule} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton, FilterChips, PagedList, SearchBar, Text, useSearch} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {rewardRulesApi} from '../../services/rewards.api';
import {RuleRow} from './components/rule-row';
import {EditRuleSheet, NewRuleSheet} from './components/rule-sheets';

export function RewardRulesScreen() {
  const {t} = useTranslation();
  const [role, setRole] = useState<EarningRole>('mechanic');
  const [q, search] = useSearch();
  const rules = usePaged(rewardRulesApi.list, {role, q});
  const [editing, setEditing] = useState<RewardRule | 'new'>();
  const close = () => setEditing(undefined);

  return (
    <>
      <PagedList
        list={rules}
        keyOf={rule => rule.id}
        renderItem={rule => <RuleRow rule={rule} onEdit={() => setEditing(rule)} />}
        filterKey={`${role} ${q}`}
        searching={!!q}
        toolbar={
          <>
            <SearchBar {...search} placeholder={t('rewards.rules.search')} />
            <FilterChips
              label={t('rewards.rules.who')}
              options={earningRoles.map(value => ({
                value,
                label: t(`rewards.rules.roles.${value}`),
              }))}
              value={role}
              onChange={setRole}
            />
          </>
        }
        header={
          !!rules.items?.length && <Text variant="caption">{t('rewards.rules.precedence')}</Text>
        }
        empty={{
          icon: 'star-cog-outline',
          title: t('rewards.rules.none'),
          message: t('rewards.rules.noneHint'),
        }}
        floating={<AddButton label={t('rewards.rules.add')} onPress={() => setEditing('new')} />}
      />
      {editing === 'new' ? (
        <NewRuleSheet role={role} onCreated={rule => setRole(rule.role)} onClose={close} />
      ) : (
        editing && <EditRuleSheet rule={editing} onClose={close} />
      )}
    </>
  );
}
