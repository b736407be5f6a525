import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type * as z from 'zod';
import {Button} from '../button';
import {ButtonPair} from '../button-pair';
import {useConfirmDiscard} from '../confirm';
import {Notice} from '../notice';
import {Sheet, type SheetHeading} from '../sheet';
import {Text} from '../text';
import type {FormConfig} from './field';
import {FormFields} from './form-fields';
import {useFieldForm} from './use-field-form';

/** With more than these, a field's error may be scrolled out of sight. */
const FIELDS_IN_VIEW = 3;

/** A form in a sheet, which closes once it is saved. The `danger` tone gives it a red button. */
export function FormSheet<Schema extends z.ZodObject>({
  title,
  subtitle,
  icon,
  tone,
  cancelLabel,
  onClose,
  ...config
}: FormConfig<Schema> & SheetHeading & {cancelLabel?: string}) {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const form = useFieldForm(config, onClose);
  const mayHideError = form.invalid && form.entries.filter(Boolean).length > FIELDS_IN_VIEW;

  async function close() {
    if (form.sending) return;
    if (!form.changed() || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {!!form.failure && <Notice tone="danger" message={form.failure} />}
      {mayHideError && (
        <Text variant="caption" tone="danger" className="-mb-1 text-center">
          {t('common.form.checkFields')}
        </Text>
      )}
      <ButtonPair
        secondary={{
          label: cancelLabel ?? t('common.cancel'),
          disabled: form.sending,
          onPress: close,
        }}
        primary={{
          label: config.submitLabel ?? t('common.save'),
          variant: tone === 'danger' ? 'danger' : 'primary',
          busy: form.busy,
          onPress: form.submit,
        }}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      icon={icon}
      tone={tone}
      onClose={close}
      footer={footer}>
      <FormFields form={form} />
    </Sheet>
  );
}

function InlineForm<Schema extends z.ZodObject>({
  onDone,
  ...config
}: FormConfig<Schema> & {onDone(): void}) {
  const {t} = useTranslation();
  const form = useFieldForm(config, onDone);
  return (
    <View className="gap-4">
      <FormFields form={form} />
      {!!form.failure && <Notice tone="danger" message={form.failure} />}
      <Button
        label={config.submitLabel ?? t('common.save')}
        busy={form.busy}
        onPress={form.submit}
      />
    </View>
  );
}

/** The same form on a screen. Once saved it starts afresh, unless it is to `keepValues`. */
export function Form<Schema extends z.ZodObject>({
  keepValues,
  ...config
}: FormConfig<Schema> & {keepValues?: boolean}) {
  const [saves, setSaves] = useState(0);
  return <InlineForm key={keepValues ? 0 : saves} {...config} onDone={() => setSaves(saves + 1)} />;
}
