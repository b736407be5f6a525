import type {Profile} from '@brakeline/contract';
import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {profileApi} from '../services/profile.api';

interface SessionState {
  /** The only part that is persisted, so that the app starts signed in with no network. */
  user: Profile | null;
  /** Whether the server, rather than the user, ended the last sign-in. */
  expired: boolean;
  /** For photos, which load outside the client. */
  accessToken: string | null;
}

const initialState: SessionState = {user: null, expired: false, accessToken: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, {payload: user}: PayloadAction<Profile>) => ({
      ...state,
      user,
      expired: false,
    }),
    signedOut: (_state, {payload}: PayloadAction<{expired: boolean}>) => ({
      ...initialState,
      ...payload,
    }),
    accessTokenChanged(state, {payload}: PayloadAction<string | null>) {
      state.accessToken = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(profileApi.get.matchFulfilled, profileApi.update.matchFulfilled),
      (state, {payload}) => {
        // Nearly every screen reads the user, so an unchanged one must keep its identity.
        const changed = JSON.stringify(state.user) !== JSON.stringify(payload);
        if (changed && state.user?.id === payload.id) state.user = payload;
      },
    ),
});

export const {signedIn, signedOut, accessTokenChanged} = sessionSlice.actions;
