import {NavigationContainerRefContext} from '@react-navigation/native';
import {act, screen} from '@testing-library/react-native';
import {useSession} from '../src/hooks/use-session';
import {PushListener} from '../src/navigation/push-listener';
import {Phone} from './support/phone';
import {renderOn, settle} from './support/render';

jest.useFakeTimers();

const WhileSignedIn = () => useSession().user && <PushListener />;

async function start({token = 'token-1', offline = false} = {}) {
  const phone = await Phone.signedIn();
  const navigate = jest.fn();
  const push = {
    register: jest.fn(async () => token),
    onMessage: jest.fn(() => () => {}),
    unregister: jest.fn(),
  };
  phone.device.push = push;
  phone.api.offline = offline;
  const registered = jest.fn(() => ({available: true, registered: true}));
  phone.api.routes['PUT /push-registration'] = registered;
  await renderOn(
    phone,
    <NavigationContainerRefContext value={{navigate}}>
      <WhileSignedIn />
    </NavigationContainerRefContext>,
  );
  const deliver = (userId, opened) =>
    act(async () =>
      push.onMessage.mock.lastCall[0](
        {userId, kind: 'claim_approved', recordId: 'claim-1', title: 'Approved', body: 'Cap'},
        {opened},
      ),
    );
  return {phone, push, registered, navigate, deliver};
}

test('a phone that starts offline registers on reconnect, once, and unregisters at sign-out', async () => {
  const {phone, push, registered} = await start({offline: true});
  for (let round = 0; round < 2; round++) {
    await act(() => phone.reconnect());
    await settle();
  }
  expect(registered.mock.calls).toEqual([[{token: 'token-1'}, phone.api.users[0]]]);

  await act(() => phone.data.session.signOut());
  expect(push.unregister).toHaveBeenCalledTimes(1);
});

test('a user who refuses notifications is not registered, nor asked again', async () => {
  const {phone, push, registered} = await start({token: null});
  await act(() => phone.reconnect());
  await settle();
  expect(push.register).toHaveBeenCalledTimes(1);
  expect(registered).not.toHaveBeenCalled();
});

test('a tapped message opens its record, unless it was for the phone’s previous user', async () => {
  const {phone, navigate, deliver} = await start();
  await deliver('someone else', true);
  await deliver('someone else', false);
  expect(screen.queryByText('Approved')).toBeNull();

  await deliver(phone.api.users[0].id, true);
  expect(navigate.mock.calls).toEqual([['ClaimDetail', {id: 'claim-1'}]]);
  await deliver(phone.api.users[0].id, false);
  expect(screen.getByText('Approved')).toBeTruthy();
});
