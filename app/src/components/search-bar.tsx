import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './button';
import {Icon} from './icon';
import {Input} from './input';

interface SearchBarProps {
  value: string;
  onChange(text: string): void;
  /** Says what can be searched for, and names the box. */
  placeholder: string;
}

const PAUSE_MS = 250;

/** Gives the search once typing has paused, and the state of its SearchBar. */
export function useSearch(initial = '') {
  const [value, onChange] = useState(initial);
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return [settled || undefined, {value, onChange}] as const;
}

export function SearchBar({value, onChange, placeholder}: SearchBarProps) {
  const {t} = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" tone="muted" />}
      trailing={
        !!value && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
