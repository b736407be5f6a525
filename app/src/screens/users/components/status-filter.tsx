import {userStatuses, type UserStatus} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, Chip} from '../../../components';

interface StatusFilterProps {
  value: UserStatus | undefined;
  onChange(status: UserStatus | undefined): void;
}

export function StatusFilter({value, onChange}: StatusFilterProps) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const labelOf = (status?: UserStatus) =>
    t(status ? `users.standings.${status}` : 'users.anyStatus');
  return (
    <>
      <Chip
        label={labelOf(value)}
        selected={!!value}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ActionSheet
          title={t('common.status')}
          actions={[undefined, ...userStatuses].map(status => ({
            label: labelOf(status),
            icon: status === value ? 'radiobox-marked' : 'radiobox-blank',
            onPress: () => onChange(status),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
