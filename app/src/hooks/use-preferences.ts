import type {Language} from '@brakeline/contract';
import {languageChosen, themeChosen} from '../features/preferences.slice';
import type {ThemePreference} from '../theme/theme.context';
import {useAppDispatch, useAppSelector, useData} from './use-data';

export function usePreferences() {
  const {session} = useData();
  const dispatch = useAppDispatch();
  const {language, theme} = useAppSelector(state => state.preferences);
  return {
    language,
    theme,
    /** The profile gets it too, now or when there is signal, for the server's own messages. */
    setLanguage(chosen: Language) {
      dispatch(languageChosen(chosen));
      void session.sendLanguage();
    },
    setTheme(chosen: ThemePreference) {
      dispatch(themeChosen(chosen));
    },
  };
}
