import {type AuditRecordType, auditRecordTypes} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipBar,
  FilterChips,
  PagedList,
  PickerFilter,
  withAll,
  type Option,
  type UseOptions,
} from '../../components';
import {useUserOptions} from '../../hooks/use-options';
import {usePaged} from '../../hooks/use-paged';
import {auditApi} from '../../services/dashboard.api';
import {AuditRow} from './components/audit-row';

const useAdminOptions: UseOptions = q => useUserOptions({q, role: 'admin'});

const useRecordOptions: UseOptions = q => {
  const {t} = useTranslation();
  const records = usePaged(auditApi.records, {q});
  return {
    ...records,
    items: records.items?.map(({id, type, name}) => ({
      value: id,
      label: name,
      detail: t(`audit.types.${type}`),
    })),
  };
};

export function AuditTrailScreen() {
  const {t} = useTranslation();
  const [record, setRecord] = useState<Option>();
  const [admin, setAdmin] = useState<Option>();
  const [recordType, setRecordType] = useState<AuditRecordType>();
  const filters = {recordId: record?.value, actorId: admin?.value, recordType};
  const entries = usePaged(auditApi.list, filters);

  const toolbar = (
    <>
      <FilterChips
        label={t('audit.type')}
        options={withAll(auditRecordTypes, value => t(`audit.types.${value}`))}
        value={recordType}
        onChange={setRecordType}
      />
      <ChipBar>
        <PickerFilter
          title={t('audit.record')}
          allLabel={t('audit.anyRecord')}
          useOptions={useRecordOptions}
          value={record}
          onChange={setRecord}
        />
        <PickerFilter
          title={t('audit.changedBy')}
          allLabel={t('audit.anyAdmin')}
          useOptions={useAdminOptions}
          value={admin}
          onChange={setAdmin}
        />
      </ChipBar>
    </>
  );

  return (
    <PagedList
      list={entries}
      toolbar={toolbar}
      filterKey={JSON.stringify(filters)}
      keyOf={entry => entry.id}
      renderItem={entry => <AuditRow entry={entry} />}
      empty={{icon: 'history', title: t('audit.empty'), message: t('audit.emptyHint')}}
    />
  );
}
