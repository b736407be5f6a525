import type {Campaign} from '@brakeline/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDay} from '../../utils/dates';
import {Card} from '../card';
import {Photo} from '../photo';
import {StatusChip} from '../status-chip';
import {Text} from '../text';

const tones = {
  draft: 'muted',
  pending: 'warning',
  rejected: 'danger',
  upcoming: 'info',
  current: 'success',
  ended: 'muted',
} as const;

interface CampaignCardProps {
  campaign: Campaign;
  regionNames: string;
  /** What can be done with it. */
  children: ReactNode;
}

export function CampaignCard({campaign, regionNames, children}: CampaignCardProps) {
  const {t} = useTranslation();
  const {title, imageUrl, firstDay, lastDay, status, timing, decisionReason} = campaign;
  const state = status === 'approved' ? timing : status;
  return (
    <Card className="grow">
      <Photo source={imageUrl} label={title} />
      <View className="grow">
        <View className="flex-row items-start gap-3">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          <StatusChip label={t(`news.campaigns.states.${state}`)} tone={tones[state]} />
        </View>
        <Text variant="caption">
          {formatDay(firstDay)} – {formatDay(lastDay)} · {regionNames}
        </Text>
        {status === 'rejected' && (
          <Text variant="caption" tone="danger">
            {decisionReason}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
