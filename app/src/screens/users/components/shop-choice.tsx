import {View} from 'react-native';
import {Card, Icon, StatusChip, Text, Touchable} from '../../../components';
import {accountName, standingStatus} from '../../../components/accounts/standing';
import type {Shop} from '../../../hooks/use-shops';

interface ShopChoiceProps {
  shop: Shop;
  checked: boolean;
  onToggle(): void;
}

export function ShopChoice({shop, checked, onToggle}: ShopChoiceProps) {
  const {regionName, address} = shop;
  const status = standingStatus(shop);
  return (
    <Card flush>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        className="flex-row items-center gap-3 rounded-lg p-3"
        onPress={() => onToggle()}>
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          tone={checked ? 'accent' : 'muted'}
        />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {accountName(shop)}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {[regionName, address].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {status && <StatusChip {...status} />}
      </Touchable>
    </Card>
  );
}
