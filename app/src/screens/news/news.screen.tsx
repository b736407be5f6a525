import {newsTypes, wordNotification, type NewsItem} from '@brakeline/contract';
import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FilterChips, PagedList} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {useUnreadCount} from '../../hooks/use-unread-count';
import {newsApi} from '../../services/news.api';
import type {ScreenProps} from '../../utils/screen-props';
import {BannerCard, MessageCard} from './components/news-cards';
import {useOpenRecord} from './kinds';
import {useReading} from './use-reading';

export function NewsScreen({route}: ScreenProps<'News'>) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'News'>>();
  const type = newsTypes.find(known => known === route.params?.type);
  const news = usePaged(newsApi.list, {type});
  const unreadCount = useUnreadCount();
  const isNew = useReading(news.items, {filtered: !!type});
  const openRecord = useOpenRecord();

  function renderItem(item: NewsItem) {
    switch (item.type) {
      case 'campaign':
        return <BannerCard {...item} isNew={isNew(item)} />;
      case 'announcement':
        return <MessageCard {...item} kind="announcement" isNew={isNew(item)} />;
      case 'notification':
        return (
          <MessageCard
            {...item}
            {...wordNotification(item, i18n.language === 'hi' ? 'hi' : 'en')}
            isNew={isNew(item)}
            onPress={() => openRecord(item)}
          />
        );
    }
  }

  return (
    <PagedList
      list={news}
      keyOf={item => item.id}
      renderItem={renderItem}
      filterKey={type}
      toolbar={
        <FilterChips
          label={t('shell.tabs.News')}
          options={[
            {value: undefined, label: t('common.all'), count: type && unreadCount},
            ...newsTypes.map(value => ({value, label: t(`news.types.${value}`)})),
          ]}
          value={type}
          onChange={chosen => navigation.setParams({type: chosen})}
        />
      }
      empty={{
        icon: 'bullhorn-outline',
        title: t('news.none'),
        message: t(`news.noneHint.${type ?? 'all'}`),
      }}
    />
  );
}
