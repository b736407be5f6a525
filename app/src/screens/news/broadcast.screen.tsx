import {roles, type Announcement} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, PagedList, SectionTitle, Text} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {useRegionNames} from '../../hooks/use-region-names';
import {broadcastsApi} from '../../services/news.api';
import {BroadcastForm} from './components/broadcast-form';
import {MessageCard} from './components/news-cards';

export function BroadcastScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sent = usePaged(broadcastsApi.list, {});
  const {namesOf} = useRegionNames();

  function renderSent({title, body, sentAt, roles: addressed, regionIds, push}: Announcement) {
    const to = roles
      .filter(role => addressed.length === 0 || addressed.includes(role))
      .map(role => t(`news.broadcast.roles.${role}`));
    const how = t(push ? 'news.broadcast.withPush' : 'news.broadcast.inAppOnly');
    return (
      <MessageCard kind="announcement" title={title} body={body} at={sentAt}>
        <Text variant="small" className="mt-2">
          {to.join(', ')} · {namesOf(regionIds)} · {how}
        </Text>
      </MessageCard>
    );
  }

  return (
    <PagedList
      list={sent}
      keyOf={announcement => announcement.id}
      renderItem={renderSent}
      header={
        <>
          <SectionTitle
            title={t('news.broadcast.new')}
            action={{
              label: t('news.campaigns.title'),
              onPress: () => navigation.navigate('Campaigns'),
            }}
          />
          <Card>
            <BroadcastForm />
          </Card>
          <SectionTitle title={t('news.broadcast.before')} />
        </>
      }
      empty={{
        icon: 'send-outline',
        title: t('news.broadcast.none'),
        message: t('news.broadcast.noneHint'),
      }}
    />
  );
}
