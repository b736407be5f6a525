import {Fragment} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {IconButton} from '../button';
import {SwitchRow} from '../switch-row';
import {Text} from '../text';
import {ChoiceControl, DateControl, PickerControl} from './choosing-controls';
import type {Field} from './field';
import {PhotosControl} from './photos-control';
import {isField} from './read-values';
import {isTyped, TypedControl} from './typed-control';
import type {FieldForm} from './use-field-form';

/** Enter submits in a browser. On a phone it moves on, and submits only a form of one field. */
function enterKey(field: Field, form: FieldForm) {
  const fields = form.entries.filter(isField);
  const next = fields[fields.indexOf(field) + 1];
  if (Platform.OS === 'web' || fields.length === 1) {
    return {enterKeyHint: 'done', blurOnSubmit: false, onSubmitEditing: form.submit} as const;
  }
  if (!next || !isTyped(next)) return {enterKeyHint: 'done'} as const;
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.focus(next.name),
  } as const;
}

function FormField({field, form}: {field: Field; form: FieldForm}) {
  const {t} = useTranslation();
  const {name, label, hint, optional, accessory} = field;
  const {
    field: {value, onChange: store, ref},
    fieldState: {error, invalid},
  } = useController({name, control: form.control});
  const labelsItself = field.kind === 'switch';

  function onChange(next: unknown) {
    store(next);
    field.onChange?.(next, form.set);
  }

  function renderControl() {
    const state = {value, onChange, invalid};
    switch (field.kind) {
      case 'date':
        return <DateControl field={field} {...state} />;
      case 'choice':
        return <ChoiceControl field={field} {...state} />;
      case 'picker':
        return <PickerControl field={field} {...state} />;
      case 'photos':
        return <PhotosControl field={field} uploads={form.uploads} {...state} />;
      case 'switch':
        return (
          <SwitchRow
            label={label}
            hint={hint}
            disabled={field.disabled}
            value={!!value}
            onChange={onChange}
          />
        );
      case 'custom':
        return field.render(onChange);
      default:
        return <TypedControl ref={ref} field={field} {...state} {...enterKey(field, form)} />;
    }
  }

  return (
    <View className="gap-1">
      {!labelsItself && (
        <View className="flex-row items-center gap-2">
          <Text variant="label" tone="accent" className="flex-1">
            {label}
          </Text>
          {optional && (
            <Text variant="small" weight="medium">
              {t('common.form.optional')}
            </Text>
          )}
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">{renderControl()}</View>
        {accessory && (
          <IconButton
            {...accessory}
            className="min-h-12 min-w-12 bg-accent-tint"
            onPress={() => accessory.onPress(form.set)}
          />
        )}
      </View>
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {form.errorText(name)}
        </Text>
      )}
      {!error && !labelsItself && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

export function FormFields({form}: {form: FieldForm}) {
  return (
    <View className="gap-4">
      {form.entries.map((entry, place) =>
        isField(entry) ? (
          <FormField key={entry.name} field={entry} form={form} />
        ) : (
          <Fragment key={place}>{entry}</Fragment>
        ),
      )}
    </View>
  );
}
