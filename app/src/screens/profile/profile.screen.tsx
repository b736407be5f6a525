import {formatPhone} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FilterChips,
  LanguageChips,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import {AccountDetails} from '../../components/accounts/account-details';
import {DeletionOffer} from '../../components/accounts/deletion-offer';
import {useConfirmedSignOut} from '../../hooks/use-confirmed-sign-out';
import {useDeletionOffer} from '../../hooks/use-deletion-offer';
import {usePreferences} from '../../hooks/use-preferences';
import {useUser} from '../../hooks/use-session';
import {themePreferences} from '../../theme';
import {ProfileHeading} from './components/profile-heading';
import {PushPreferences} from './components/push-preferences';

export function ProfileScreen() {
  const {t} = useTranslation();
  const user = useUser();
  const {salesman} = user;
  const deletion = useDeletionOffer();
  const {language, setLanguage, theme, setTheme} = usePreferences();
  const signOut = useConfirmedSignOut();
  return (
    <Screen>
      <ProfileHeading />
      <SectionTitle title={t('users.details')} />
      <Card>
        <AccountDetails
          account={user}
          more={[
            {
              label: t('common.roles.salesman'),
              value: salesman?.phone && `${salesman.name}\n${formatPhone(salesman.phone)}`,
            },
          ]}
        />
        {user.role !== 'admin' && <Text variant="caption">{t('profile.locked')}</Text>}
      </Card>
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
      <SectionTitle title={t('profile.notifications')} />
      <PushPreferences />
      <Button
        variant="outline"
        icon="logout"
        className="mt-3"
        label={t('auth.signOut.label')}
        onPress={signOut}
      />
      <DeletionOffer {...deletion} />
    </Screen>
  );
}
