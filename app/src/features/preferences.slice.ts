import type {Language} from '@brakeline/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {profileApi} from '../services/profile.api';
import type {ThemePreference} from '../theme/theme.context';
import {signedIn, signedOut} from './session.slice';

interface PreferencesState {
  theme: ThemePreference;
  language: Language;
  /** The language was chosen on this device, and the profile does not have it yet. */
  languageUnsent: boolean;
}

const initialState: PreferencesState = {theme: 'system', language: 'en', languageUnsent: false};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, {payload}: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    languageChosen(state, {payload}: PayloadAction<Language>) {
      state.language = payload;
      state.languageUnsent = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload: user}) => {
        if (!state.languageUnsent) state.language = user.language;
      })
      .addCase(signedOut, state => {
        state.languageUnsent = false;
      })
      .addMatcher(profileApi.update.matchFulfilled, (state, {payload: user}) => {
        if (user.language === state.language) state.languageUnsent = false;
      }),
});

export const {themeChosen, languageChosen} = preferencesSlice.actions;
