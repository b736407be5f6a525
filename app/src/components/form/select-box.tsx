import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {IconButton} from '../button';
import {Icon, type IconName} from '../icon';
import {Text} from '../text';
import {Touchable} from '../touchable';

interface SelectBoxProps {
  label: string;
  text?: string;
  placeholder?: string;
  icon: IconName;
  invalid: boolean;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a text box, and opens a picker. */
export function SelectBox({
  label,
  text,
  placeholder,
  icon,
  invalid,
  onPress,
  onClear,
}: SelectBoxProps) {
  const {t} = useTranslation();
  const shown = text || placeholder || t('common.choose');
  return (
    <View
      className={`flex-row items-center rounded-md border bg-card ${invalid ? 'border-danger' : 'border-field-line'}`}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        className="min-h-12 flex-1 flex-row items-center gap-2 rounded-md px-3 py-1"
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}>
        <Text tone={text ? 'ink' : 'muted'} numberOfLines={2} className="flex-1">
          {shown}
        </Text>
        <Icon name={icon} tone="muted" />
      </Touchable>
      {!!text && onClear && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.clearNamed', {name: label})}
          onPress={onClear}
        />
      )}
    </View>
  );
}
