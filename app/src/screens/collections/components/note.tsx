import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StatusChip, Text} from '../../../components';
import type {OutboxItem} from '../../../features/outbox.slice';
import {useOutboxItems} from '../../../hooks/use-outbox';
import {formatDay} from '../../../utils/dates';

/** A retailer's notes that are still on this device, newest first. */
export const useUnsentNotes = (retailerId: string) =>
  useOutboxItems('followUp')
    .filter(({state, input}) => state !== 'sent' && input.retailerId === retailerId)
    .reverse();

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
        {state && (
          <StatusChip
            label={t(`outbox.states.${state}`)}
            tone={state === 'refused' ? 'danger' : 'warning'}
          />
        )}
      </View>
    </View>
  );
}
