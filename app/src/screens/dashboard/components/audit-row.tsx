import type {AuditAction, AuditEntry} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Details, type IconName, Row} from '../../../components';
import type {Tone} from '../../../theme';
import {formatInstant} from '../../../utils/dates';
import {describeChanges} from './audit-changes';

const looks: Record<AuditAction, {icon: IconName; tone: Tone}> = {
  create: {icon: 'plus', tone: 'accent'},
  update: {icon: 'pencil-outline', tone: 'info'},
  withdraw: {icon: 'minus', tone: 'warning'},
  approve: {icon: 'check', tone: 'success'},
  reject: {icon: 'close', tone: 'danger'},
  reverse: {icon: 'arrow-u-left-top', tone: 'warning'},
  download: {icon: 'download', tone: 'violet'},
  erase: {icon: 'account-remove-outline', tone: 'danger'},
};

export function AuditRow({entry}: {entry: AuditEntry}) {
  const {t} = useTranslation();
  const {action, recordType, recordName, ownerName, actorName, changes, createdAt} = entry;
  return (
    <Row
      {...looks[action]}
      overline={`${t(`audit.types.${recordType}`)} · ${t(`audit.actions.${action}`)}`}
      title={[recordName, ownerName].filter(Boolean).join(' · ') || t('audit.wholeCompany')}
      subtitle={`${actorName} · ${formatInstant(createdAt)}`}>
      {changes.length > 0 && (
        <View className="max-w-lg rounded-md bg-raised px-3 py-2">
          <Details items={describeChanges(t, changes)} />
        </View>
      )}
    </Row>
  );
}
