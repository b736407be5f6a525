import type {OrderDetail} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useCartActions} from '../../../hooks/use-cart';
import {useUser} from '../../../hooks/use-session';

/** Puts the parts in the cart, which then shows any price that has changed since. */
export function OrderAgain({order: {retailerId, lines}}: {order: OrderDetail}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useUser();
  const {setLines} = useCartActions(retailerId);

  function fillCart() {
    setLines(lines.map(({orderedQty, ...line}) => ({...line, qty: orderedQty})));
    if (role === 'retailer') navigation.navigate('Cart');
    else navigation.navigate('RetailerCart', {retailerId});
  }

  return <Button icon="repeat" label={t('orders.again')} onPress={fillCart} />;
}
