import type {Decision} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DecisionButtons, PagedList, toast} from '../../../components';
import {CampaignCard} from '../../../components/campaigns/campaign-card';
import {usePaged} from '../../../hooks/use-paged';
import {useRegionNames} from '../../../hooks/use-region-names';
import {useWrite} from '../../../hooks/use-write';
import {campaignsApi} from '../../../services/news.api';

export function CampaignApprovals() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const campaigns = usePaged(campaignsApi.awaiting, {});
  const [send] = useWrite(campaignsApi.decide);
  const {namesOf} = useRegionNames();

  async function decide(made: Decision) {
    await send(made);
    toast.success(t(`news.campaigns.decided.${made.decision}`));
  }

  return (
    <PagedList
      list={campaigns}
      keyOf={campaign => campaign.id}
      wideColumns={2}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('news.campaigns.noneWaiting'),
        message: t('news.campaigns.noneWaitingHint'),
        action: {
          label: t('news.campaigns.seeAll'),
          onPress: () => navigation.navigate('Campaigns'),
        },
      }}
      renderItem={campaign => (
        <CampaignCard campaign={campaign} regionNames={namesOf(campaign.regionIds)}>
          <DecisionButtons
            id={campaign.id}
            rejectTitle={t('news.campaigns.reject')}
            rejectSubtitle={campaign.title}
            onDecide={decide}
          />
        </CampaignCard>
      )}
    />
  );
}
