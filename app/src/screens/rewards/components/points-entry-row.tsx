import type {PointsEntry} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Row, Text, type RowProps} from '../../../components';
import {formatInstant} from '../../../utils/dates';
import {formatCount} from '../../../utils/numbers';

const looks = {
  scan: {icon: 'shield-check-outline', tone: 'success'},
  delivery: {icon: 'truck-check-outline', tone: 'success'},
  return: {icon: 'keyboard-return', tone: 'warning'},
  returnUndone: {icon: 'undo-variant', tone: 'success'},
  redemption: {icon: 'gift-outline', tone: 'accent'},
  added: {icon: 'plus-circle-outline', tone: 'info'},
  deducted: {icon: 'minus-circle-outline', tone: 'danger'},
} satisfies Record<string, Partial<RowProps>>;

const statusTones = {pending: 'warning', reversed: 'muted'} as const;

const sourceScreens: Partial<Record<PointsEntry['reason'], 'OrderDetail' | 'ClaimDetail'>> = {
  order: 'OrderDetail',
  redemption: 'ClaimDetail',
};

function eventOf({reason, delta, forReturn}: PointsEntry): keyof typeof looks {
  if (reason === 'adjustment') return delta > 0 ? 'added' : 'deducted';
  if (forReturn) return delta > 0 ? 'returnUndone' : 'return';
  return reason === 'order' ? 'delivery' : reason;
}

export function PointsEntryRow({entry}: {entry: PointsEntry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {reason, delta, status, note, refId, createdAt} = entry;
  const event = eventOf(entry);
  const screen = sourceScreens[reason];
  const subject = (reason === 'scan' || reason === 'redemption') && note;
  return (
    <Row
      {...looks[event]}
      title={t(`points.entries.${event}`, {number: note})}
      subtitle={[subject, formatInstant(createdAt)].filter(Boolean).join('\n')}
      value={`${delta > 0 ? '+' : ''}${formatCount(delta)}`}
      valueTone={delta > 0 ? 'success' : undefined}
      status={
        status === 'posted'
          ? undefined
          : {label: t(`points.statuses.${status}`), tone: statusTones[status]}
      }
      onPress={screen && (() => navigation.navigate(screen, {id: refId}))}>
      {reason === 'adjustment' && <Text variant="caption">{note}</Text>}
    </Row>
  );
}
