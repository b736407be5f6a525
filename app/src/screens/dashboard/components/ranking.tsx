import {formatRupees, type Paise} from '@brakeline/contract';
import {View} from 'react-native';
import {Card, SectionTitle, Text, Touchable} from '../../../components';

interface RankingProps {
  title: string;
  places: {id: string; name: string; detail: string; amount: Paise}[];
  onOpen(id: string): void;
}

export function Ranking({title, places, onOpen}: RankingProps) {
  return (
    <View className="gap-3">
      <SectionTitle title={title} />
      <Card flush className="py-1">
        {places.map(({id, name, detail, amount}, place) => (
          <Touchable
            key={id}
            className="flex-row items-center gap-3 rounded-lg px-3 py-2"
            onPress={() => onOpen(id)}>
            <View className="h-8 w-8 items-center justify-center rounded-full bg-accent-tint">
              <Text variant="caption" weight="extrabold" tone="accent" allowFontScaling={false}>
                {place + 1}
              </Text>
            </View>
            <View className="flex-1">
              <Text variant="strong" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption">{detail}</Text>
            </View>
            <Text weight="extrabold">{formatRupees(amount)}</Text>
          </Touchable>
        ))}
      </Card>
    </View>
  );
}
