import type {Scan} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Photo, Text} from '../../../components';

/** The part that a code was issued for, so that a real label on a wrong box stands out. */
export function ScannedPart({part}: {part: NonNullable<Scan['product']>}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Photo source={part.imageUrl} size={56} icon="disc" label={part.name} />
      <View className="flex-1">
        <Text variant="strong">{`${part.name} · ${part.partNumber}`}</Text>
        {!!part.vehicleFit && (
          <Text variant="caption">{t('scans.fits', {vehicles: part.vehicleFit})}</Text>
        )}
      </View>
    </View>
  );
}
