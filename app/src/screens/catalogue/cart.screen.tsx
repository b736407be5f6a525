import {formatPhone} from '@brakeline/contract';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Row} from '../../components';
import {useSession, useUser} from '../../hooks/use-session';
import {failureText} from '../../i18n';
import {refusal} from '../../services/failures';
import type {ScreenProps} from '../../utils/screen-props';
import {Cart} from './components/cart';
import {ForShop} from './components/for-shop';

export function CartScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {regionId, salesman} = useUser();
  const {refreshProfile} = useSession();
  // The company may have changed the salesman since the app was opened.
  useFocusEffect(
    useCallback(() => {
      void refreshProfile();
    }, [refreshProfile]),
  );

  const heading = salesman ? (
    <Row
      initials={salesman.name}
      overline={t('catalogue.cart.salesman')}
      title={salesman.name}
      subtitle={salesman.phone && formatPhone(salesman.phone)}
    />
  ) : (
    <Notice tone="warning" message={failureText(refusal('no_salesman'))} />
  );
  return (
    regionId && (
      <Cart
        buyer={{regionId}}
        heading={heading}
        blocked={!salesman}
        onBrowse={() => navigation.navigate('Catalogue')}
        onPlaced={() => navigation.navigate('Orders')}
      />
    )
  );
}

export function RetailerCartScreen({route: {params}}: ScreenProps<'RetailerCart'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ForShop retailerId={params.retailerId}>
      {buyer => (
        <Cart
          buyer={buyer}
          heading={
            <Row
              initials={buyer.shopName}
              overline={t('catalogue.cart.orderFor')}
              title={buyer.shopName}
            />
          }
          onBrowse={() => navigation.navigate('RetailerCatalogue', params, {pop: true})}
          onPlaced={() => navigation.navigate('BookOrder')}
        />
      )}
    </ForShop>
  );
}
