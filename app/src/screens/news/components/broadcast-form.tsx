import {
  broadcastRoutes,
  roles,
  type Audience,
  type AudienceSize,
  type NewBroadcast,
} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Form, Notice, useConfirm} from '../../../components';
import {useData} from '../../../hooks/use-data';
import {useRead} from '../../../hooks/use-read';
import {useWrite} from '../../../hooks/use-write';
import {failureText} from '../../../i18n';
import {broadcastsApi, pushApi} from '../../../services/news.api';
import {useRegionsField} from './use-regions-field';

function describeReach(t: TFunction, {people, byPush}: AudienceSize, push?: boolean) {
  if (people === 0) return t('news.broadcast.reachesNobody');
  const reach = t('news.broadcast.reaches', {count: people});
  return push ? `${reach} ${t('news.broadcast.byPush', {pushed: byPush})}` : reach;
}

function Reach({audience, push}: {audience: Audience; push?: boolean}) {
  const {t} = useTranslation();
  const {data: size, error} = useRead(broadcastsApi.audience, audience);
  if (error) return <Notice tone="warning" message={failureText(error)} />;
  return (
    <Notice
      icon="account-group-outline"
      tone={size?.people === 0 ? 'warning' : 'info'}
      message={size ? describeReach(t, size, push) : t('news.broadcast.counting')}
    />
  );
}

export function BroadcastForm() {
  const {t} = useTranslation();
  const {client} = useData();
  const confirm = useConfirm();
  const regionsField = useRegionsField();
  const noPush = useRead(pushApi.status, {}).data?.available === false;
  const [send] = useWrite(broadcastsApi.send);

  async function confirmAndSend(broadcast: NewBroadcast) {
    const size = await client.call(broadcastRoutes.audience, broadcast);
    const confirmed = await confirm({
      title: t('news.broadcast.question'),
      message: `${describeReach(t, size, broadcast.push)} ${t('news.broadcast.final')}`,
      confirmLabel: t('news.broadcast.send'),
      icon: 'send-outline',
    });
    return confirmed && send(broadcast);
  }

  return (
    <Form
      schema={broadcastRoutes.send.input}
      fields={({roles: chosen = [], regionIds, push}) => [
        {name: 'title', kind: 'text', label: t('news.headline')},
        {name: 'body', kind: 'multiline', label: t('news.broadcast.body')},
        {
          name: 'roles',
          kind: 'choice',
          multiple: true,
          required: true,
          label: t('news.broadcast.to'),
          options: roles.map(value => ({value, label: t(`news.broadcast.roles.${value}`)})),
        },
        regionsField,
        {
          name: 'push',
          kind: 'switch',
          label: t('news.broadcast.push'),
          hint: t(noPush ? 'news.broadcast.noPush' : 'news.broadcast.pushHint'),
          disabled: noPush,
        },
        chosen.length > 0 && <Reach audience={{roles: chosen, regionIds}} push={push} />,
      ]}
      submitLabel={t('news.broadcast.submit')}
      successMessage={t('news.broadcast.sent')}
      onSubmit={confirmAndSend}
    />
  );
}
