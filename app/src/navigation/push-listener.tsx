import {useEffect, useEffectEvent} from 'react';
import {toast} from '../components';
import {useDevice} from '../context/device.context';
import type {PushHandler} from '../device/push-channel';
import {wentStale} from '../features/connection.slice';
import {useAppDispatch} from '../hooks/use-data';
import {usePushRegistration} from '../hooks/use-push';
import {useUser} from '../hooks/use-session';
import {kinds, useOpenRecord} from '../screens/news/kinds';

const WORDS_IN_A_TOAST = 24;

function opening(text: string) {
  const words = text.split(/\s+/);
  return words.slice(0, WORDS_IN_A_TOAST).join(' ') + (words.length > WORDS_IN_A_TOAST ? '…' : '');
}

/** Goes after the navigator, which must be ready for a message that started the app. */
export function PushListener() {
  const {push} = useDevice();
  const user = useUser();
  const dispatch = useAppDispatch();
  const openRecord = useOpenRecord();

  const receive = useEffectEvent<PushHandler>((message, {opened}) => {
    if (message.userId !== user.id) return;
    const {icon, tone} = kinds[message.kind];
    const onPress = () => openRecord(message);
    dispatch(wentStale());
    if (opened) onPress();
    else toast.message({title: message.title, message: opening(message.body), icon, tone, onPress});
  });

  useEffect(() => push?.onMessage((message, arrival) => receive(message, arrival)), [push]);
  usePushRegistration();
  return null;
}
