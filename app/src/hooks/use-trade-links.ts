import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {RowProps} from '../components';

/** The rows that lead from a retailer to their orders, ledger and collection notes. */
export function useTradeLinks(retailerId: string): RowProps[] {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return [
    {
      icon: 'truck-outline',
      tone: 'violet',
      title: t('orders.title'),
      onPress: () => navigation.navigate('OrderList', {retailerId}),
    },
    {
      icon: 'book-open-outline',
      tone: 'info',
      title: t('ledger.title'),
      onPress: () => navigation.navigate('RetailerLedger', {retailerId}),
    },
    {
      icon: 'note-text-outline',
      tone: 'warning',
      title: t('retailers.notes'),
      onPress: () => navigation.navigate('CollectionNotes', {retailerId}),
    },
  ];
}
