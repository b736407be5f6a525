import {followUpRoutes, type NewFollowUp} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet, toast} from '../../../components';
import {useOutbox} from '../../../hooks/use-outbox';
import {addDays, today} from '../../../utils/dates';

const DAYS_TO_NEXT_ROUND = 7;

interface NoteSheetProps {
  retailerId: string;
  shopName: string | undefined;
  onClose(): void;
}

export function NoteSheet({retailerId, shopName, onClose}: NoteSheetProps) {
  const {t} = useTranslation();
  const outbox = useOutbox();

  async function save({clientId, ...note}: NewFollowUp) {
    const {status} = await outbox.submit('followUp', note, {shopName});
    if (status === 'sent') toast.success(t('common.saved'));
    else toast.queued();
  }

  return (
    <FormSheet
      icon="note-edit-outline"
      title={t('collections.addNote')}
      subtitle={shopName}
      schema={followUpRoutes.add.input}
      fixed={{retailerId}}
      initial={{nextDate: addDays(today(), DAYS_TO_NEXT_ROUND)}}
      fields={[
        {
          name: 'note',
          kind: 'multiline',
          label: t('collections.note'),
          placeholder: t('collections.noteExample'),
        },
        {name: 'nextDate', kind: 'date', label: t('collections.nextContact'), min: today()},
      ]}
      onSubmit={save}
      onClose={onClose}
    />
  );
}
