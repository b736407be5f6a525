import type {Language} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FilterChips, type Option} from './chips';

// Each in its own script, so that it can be found whichever language is showing.
const options: Option<Language>[] = [
  {value: 'en', label: 'English'},
  {value: 'hi', label: 'हिन्दी'},
];

export function LanguageChips(props: {value: Language; onChange(language: Language): void}) {
  const {t} = useTranslation();
  return <FilterChips wrap label={t('shell.language')} options={options} {...props} />;
}
