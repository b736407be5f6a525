import {pushTopics, type PushTopic, type Role} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Card, Notice, SwitchRow, toast} from '../../../components';
import {usePushAvailable} from '../../../hooks/use-push';
import {useUser} from '../../../hooks/use-session';
import {useWrite} from '../../../hooks/use-write';
import {profileApi} from '../../../services/profile.api';

const topicsOf: Record<Role, PushTopic[]> = {
  admin: ['orders', 'payments', 'announcements'],
  salesman: ['orders', 'payments', 'accounts', 'announcements'],
  retailer: ['orders', 'payments', 'claims', 'announcements'],
  mechanic: ['claims', 'announcements'],
};

export function PushPreferences() {
  const {t} = useTranslation();
  const {role, mutedTopics} = useUser();
  const available = usePushAvailable();
  const [update, {busy}] = useWrite(profileApi.update);

  function choose(topic: PushTopic, wanted: boolean) {
    const muted = pushTopics.filter(each =>
      each === topic ? !wanted : mutedTopics.includes(each),
    );
    update({mutedTopics: muted}).catch(toast.failure);
  }

  return (
    <Card>
      {!available && <Notice icon="bell-off-outline" message={t('profile.noPush')} />}
      {topicsOf[role].map(topic => (
        <SwitchRow
          key={topic}
          label={t(`profile.topics.${topic}`)}
          value={!mutedTopics.includes(topic)}
          disabled={busy}
          onChange={wanted => choose(topic, wanted)}
        />
      ))}
    </Card>
  );
}
