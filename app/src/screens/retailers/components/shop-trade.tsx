import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Row} from '../../../components';
import {CallButton} from '../../../components/accounts/call-button';
import {BalanceCard} from '../../../components/ledger/dues-card';
import {usePaged} from '../../../hooks/use-paged';
import type {Shop} from '../../../hooks/use-shops';
import {useTradeLinks} from '../../../hooks/use-trade-links';
import {ledgerApi} from '../../../services/ledger.api';

export function ShopTrade({shop}: {shop: Shop}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: retailerId, status, phone, balance, overdue} = shop;
  const links = useTradeLinks(retailerId);
  const ledger = usePaged(ledgerApi.list, {retailerId}).firstPage;
  // Offline, the device may have no copy of the ledger, or one older than the list of shops.
  const ageing =
    ledger?.balance === balance && ledger.overdue === overdue ? ledger.ageing : undefined;
  return (
    <>
      <BalanceCard dues={{balance, overdue, ageing}} />
      {status === 'active' && (
        <Button
          icon="cart-plus"
          label={t('catalogue.book.title')}
          onPress={() => navigation.navigate('RetailerCatalogue', {retailerId})}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <CallButton phone={phone} className="grow" />
        <Button
          variant="outline"
          icon="cash-plus"
          className="max-w-full grow"
          label={t('payments.record')}
          onPress={() => navigation.navigate('RetailerLedger', {retailerId, pay: true})}
        />
      </View>
      {links.map(link => (
        <Row key={link.title} {...link} />
      ))}
    </>
  );
}
