import {failsWith, readPackCode} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {FormSheet} from '../../../components';

const typedCode = z.object({code: z.string().refine(readPackCode, failsWith('pack_code_invalid'))});

export function TypeCodeSheet({onCode, onClose}: {onCode(code: string): void; onClose(): void}) {
  const {t} = useTranslation();
  return (
    <FormSheet
      title={t('scans.typed.title')}
      icon="keyboard-outline"
      schema={typedCode}
      fields={[
        {
          name: 'code',
          kind: 'text',
          label: t('scans.typed.label'),
          hint: t('scans.typed.hint'),
          placeholder: 'XXXX-XXXX-XXXX-XXXX',
          input: {
            autoFocus: true,
            autoCapitalize: 'characters',
            autoComplete: 'off',
            autoCorrect: false,
          },
        },
      ]}
      submitLabel={t('scans.typed.submit')}
      onSubmit={({code}) => {
        // Not waited for: the sheet closes at once, and the card behind it shows the progress.
        onCode(code);
      }}
      onClose={onClose}
    />
  );
}
