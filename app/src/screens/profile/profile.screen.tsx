import {formatPhone} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Button, FilterChips, Row, Screen, SectionTitle} from '../../components';
import {LanguageChips} from '../../components/language-chips';
import {useConfirmedSignOut} from '../../hooks/use-confirmed-sign-out';
import {usePreferences} from '../../hooks/use-preferences';
import {useUser} from '../../hooks/use-session';
import {themePreferences} from '../../theme';

export function ProfileScreen() {
  const {t} = useTranslation();
  const {name, role, phone} = useUser();
  const {language, setLanguage, theme, setTheme} = usePreferences();
  const signOut = useConfirmedSignOut();
  return (
    <Screen>
      <Row
        initials={name}
        overline={t(`common.roles.${role}`)}
        title={name}
        subtitle={phone && formatPhone(phone)}
      />
      <SectionTitle title={t('shell.language')} />
      <LanguageChips value={language} onChange={setLanguage} />
      <SectionTitle title={t('shell.theme')} />
      <FilterChips
        wrap
        label={t('shell.theme')}
        options={themePreferences.map(value => ({value, label: t(`shell.themes.${value}`)}))}
        value={theme}
        onChange={setTheme}
      />
      <Button
        variant="outline"
        icon="logout"
        className="mt-3"
        label={t('auth.signOut.label')}
        onPress={signOut}
      />
    </Screen>
  );
}
