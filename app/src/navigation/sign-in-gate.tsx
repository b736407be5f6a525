import {useEffect, useRef} from 'react';
import {useDevice} from '../context/device.context';
import {useSession} from '../hooks/use-session';
import {InactiveScreen} from '../screens/auth/inactive.screen';
import {SignInScreen} from '../screens/auth/sign-in.screen';
import {RoleNavigator} from './role-navigator';

export function SignInGate() {
  const {browserTab} = useDevice();
  const {user, expired} = useSession();

  // An address is kept through a first or expired sign-in, but is not left for the next person.
  const wasSignedIn = useRef(false);
  useEffect(() => {
    if (wasSignedIn.current && !user && !expired) browserTab?.reset();
    wasSignedIn.current = !!user;
  }, [browserTab, user, expired]);

  if (!user) return <SignInScreen />;
  if (user.status !== 'active') return <InactiveScreen status={user.status} />;
  return <RoleNavigator key={`${user.id} ${user.role}`} />;
}
