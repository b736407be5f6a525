import type {Profile} from '@brakeline/contract';
import {useEffect} from 'react';
import {useAppSelector, useData} from './use-data';

export function useSession() {
  const {signIn, signOut, refreshProfile} = useData().session;
  const user = useAppSelector(state => state.session.user);
  const expired = useAppSelector(state => state.session.expired);
  return {user, expired, signIn, signOut, refreshProfile};
}

/** For screens behind the sign-in gate. */
export function useUser(): Profile {
  const user = useAppSelector(state => state.session.user);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}

/** Runs a step when the user signs out, while the API can still be called as that user. */
export function useBeforeSignOut(step: () => Promise<unknown>) {
  const {session} = useData();
  useEffect(() => session.beforeSignOut(step), [session, step]);
}
