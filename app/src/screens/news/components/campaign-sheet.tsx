import {campaignRoutes, type Campaign} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {campaignsApi} from '../../../services/news.api';
import {today} from '../../../utils/dates';
import {useRegionsField} from './use-regions-field';

/** Edits the campaign, or drafts one if there is none. */
export function CampaignSheet({campaign, onClose}: {campaign?: Campaign; onClose(): void}) {
  const {t} = useTranslation();
  const regionsField = useRegionsField();
  const [create] = useWrite(campaignsApi.create);
  const [update] = useWrite(campaignsApi.update);
  return (
    <FormSheet
      title={t(campaign ? 'news.campaigns.edit' : 'news.campaigns.add')}
      icon="image-multiple-outline"
      schema={campaignRoutes.create.input}
      initial={{...campaign, startAt: campaign?.firstDay ?? today(), endAt: campaign?.lastDay}}
      fields={({startAt}) => [
        {name: 'title', kind: 'text', label: t('news.headline')},
        {
          name: 'imageUrl',
          kind: 'photos',
          label: t('news.campaigns.banner'),
          hint: t('news.campaigns.bannerHint'),
        },
        regionsField,
        {name: 'startAt', kind: 'date', label: t('news.campaigns.firstDay')},
        {name: 'endAt', kind: 'date', label: t('news.campaigns.lastDay'), min: startAt},
      ]}
      submitLabel={t('news.campaigns.save')}
      successMessage={t('common.saved')}
      onSubmit={draft => (campaign ? update({...draft, id: campaign.id}) : create(draft))}
      onClose={onClose}
    />
  );
}
