import type {Claim} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../notice';
import {Photo} from '../photo';
import {Text} from '../text';
import {describeScan} from './describe-scan';

export const hasEvidence = ({description, scan, photoUrls}: Claim) =>
  !!description || !!scan || photoUrls.length > 0;

export function ClaimEvidence({claim}: {claim: Claim}) {
  const {t} = useTranslation();
  const {description, photoUrls} = claim;
  const scan = claim.scan && describeScan(claim.scan);
  return (
    <>
      {!!description && <Text selectable>{description}</Text>}
      {photoUrls.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photoUrls.map((url, place) => (
            <Photo
              key={url}
              source={url}
              size={88}
              label={t('common.photos.numbered', {number: place + 1})}
            />
          ))}
        </View>
      )}
      {scan && <Notice tone="muted" icon="qrcode" title={scan.label} message={scan.detail} />}
    </>
  );
}
