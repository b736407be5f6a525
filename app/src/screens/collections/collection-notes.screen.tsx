import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonPair, Card, PagedList, SectionTitle, Text} from '../../components';
import {BalanceCard} from '../../components/ledger/dues-card';
import {useLedger} from '../../hooks/use-ledger';
import {usePaged} from '../../hooks/use-paged';
import {useUser} from '../../hooks/use-session';
import {collectionsApi} from '../../services/collections.api';
import {formatInstant} from '../../utils/dates';
import type {ScreenProps} from '../../utils/screen-props';
import {Note, useUnsentNotes} from './components/note';
import {NoteSheet} from './components/note-sheet';

export function CollectionNotesScreen({route}: ScreenProps<'CollectionNotes'>) {
  const {retailerId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useUser();
  const [adding, setAdding] = useState(false);
  const {dues, shopName} = useLedger(retailerId);
  const notes = usePaged(collectionsApi.notes, {retailerId});
  const unsent = useUnsentNotes(retailerId, notes.items);
  const addNote = {
    label: t('collections.addNote'),
    icon: 'plus',
    onPress: () => setAdding(true),
  } as const;

  const header = (
    <>
      {dues && <BalanceCard title={shopName} dues={dues} />}
      <ButtonPair
        secondary={{
          label: t('ledger.title'),
          onPress: () => navigation.navigate('RetailerLedger', {retailerId}),
        }}
        primary={{
          label: t('payments.record'),
          onPress: () => navigation.navigate('RetailerLedger', {retailerId, pay: true}),
        }}
      />
      <SectionTitle
        title={t('collections.notes')}
        action={role === 'salesman' ? addNote : undefined}
      />
      {unsent.map(({clientId, input, state, queuedAt}) => (
        <Card key={clientId}>
          <Text variant="label">{formatInstant(queuedAt)}</Text>
          <Note {...input} state={state} />
        </Card>
      ))}
    </>
  );

  return (
    <>
      <PagedList
        list={notes}
        keyOf={({id}) => id}
        renderItem={note => (
          <Card>
            <Text variant="label">
              {[formatInstant(note.createdAt), note.salesmanName].filter(Boolean).join(' · ')}
            </Text>
            <Note {...note} />
          </Card>
        )}
        header={header}
        empty={{
          icon: 'note-text-outline',
          title: t('collections.noNotes'),
          message: t('collections.noNotesHint'),
        }}
      />
      {adding && (
        <NoteSheet retailerId={retailerId} shopName={shopName} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
