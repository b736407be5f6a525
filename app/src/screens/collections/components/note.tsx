import type {FollowUp} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StatusChip, Text} from '../../../components';
import {outboxStatus} from '../../../components/outbox/unsent-row';
import type {OutboxItem} from '../../../features/outbox.slice';
import {useUnsent} from '../../../hooks/use-outbox';
import {formatDay} from '../../../utils/dates';

/** A retailer's notes that are still on this device, newest first. */
export const useUnsentNotes = (retailerId: string, arrived?: FollowUp[]) =>
  useUnsent('followUp', arrived).filter(({input}) => input.retailerId === retailerId);

interface NoteProps {
  note: string;
  nextDate: string;
  /** For a note that is in the outbox. */
  state?: OutboxItem['state'];
  numberOfLines?: number;
}

export function Note({note, nextDate, state, numberOfLines}: NoteProps) {
  const {t} = useTranslation();
  return (
    <View className="gap-1">
      <Text numberOfLines={numberOfLines}>{note}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="small">{t('collections.nextContactOn', {day: formatDay(nextDate)})}</Text>
        {state && <StatusChip {...outboxStatus(t, state)} />}
      </View>
    </View>
  );
}
