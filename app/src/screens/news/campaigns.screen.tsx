import {campaignStatuses, type Campaign} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton, FilterChips, PagedList, SearchBar, useSearch, withAll} from '../../components';
import {CampaignCard} from '../../components/campaigns/campaign-card';
import {usePaged} from '../../hooks/use-paged';
import {useRegionNames} from '../../hooks/use-region-names';
import {campaignsApi} from '../../services/news.api';
import {CampaignActions} from './components/campaign-actions';
import {CampaignSheet} from './components/campaign-sheet';

export function CampaignsScreen() {
  const {t} = useTranslation();
  const [q, search] = useSearch();
  const [status, setStatus] = useState<Campaign['status']>();
  const [editing, setEditing] = useState<{campaign?: Campaign}>();
  const campaigns = usePaged(campaignsApi.list, {q, status});
  const {namesOf} = useRegionNames();

  return (
    <>
      <PagedList
        list={campaigns}
        keyOf={campaign => campaign.id}
        wideColumns={2}
        filterKey={`${status} ${q}`}
        searching={!!q}
        toolbar={
          <>
            <SearchBar {...search} placeholder={t('news.campaigns.search')} />
            <FilterChips
              label={t('news.campaigns.title')}
              options={withAll(campaignStatuses, value => t(`news.campaigns.states.${value}`))}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderItem={campaign => (
          <CampaignCard campaign={campaign} regionNames={namesOf(campaign.regionIds)}>
            <CampaignActions
              key={campaign.id}
              campaign={campaign}
              onEdit={() => setEditing({campaign})}
            />
          </CampaignCard>
        )}
        empty={{
          icon: 'image-multiple-outline',
          title: t('news.campaigns.none'),
          message: t('news.campaigns.noneHint'),
        }}
        floating={<AddButton label={t('news.campaigns.add')} onPress={() => setEditing({})} />}
      />
      {editing && <CampaignSheet {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
