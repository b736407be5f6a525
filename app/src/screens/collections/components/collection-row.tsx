import {formatRupees, type Collection} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton, Row} from '../../../components';
import {dial} from '../../../components/accounts/call-button';
import {AgeingBar} from '../../../components/ledger/dues-card';
import {Note, useUnsentNotes} from './note';
import {RemindButton} from './remind-button';

interface CollectionRowProps {
  collection: Collection;
  onOpen(): void;
  onAddNote(): void;
}

export function CollectionRow({collection, onOpen, onAddNote}: CollectionRowProps) {
  const {t} = useTranslation();
  const {retailerId, shopName, phone, owed, overdue, ageing} = collection;
  const [unsent] = useUnsentNotes(retailerId);
  const {note, nextDate} = unsent?.input ?? collection;
  return (
    <Row
      initials={shopName}
      title={shopName}
      subtitle={t('collections.owedInAll', {amount: formatRupees(owed)})}
      {...(overdue > 0 && {
        value: formatRupees(overdue),
        status: {label: t('ledger.states.overdue'), tone: 'danger'},
      })}
      onPress={onOpen}>
      <AgeingBar ageing={ageing} />
      {!!note && !!nextDate && (
        <View className="border-l-2 border-accent pl-3">
          <Note note={note} nextDate={nextDate} state={unsent?.state} numberOfLines={2} />
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        {!!phone && (
          <IconButton
            icon="phone-outline"
            className="bg-accent-tint"
            label={t('collections.callNamed', {shopName})}
            onPress={() => dial(phone)}
          />
        )}
        {owed > 0 && <RemindButton debtor={collection} />}
        <Button
          variant="tint"
          className="grow"
          label={t('collections.addNote')}
          aria-label={t('collections.addNoteNamed', {shopName})}
          onPress={onAddNote}
        />
      </View>
    </Row>
  );
}
