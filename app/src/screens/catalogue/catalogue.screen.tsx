import {useNavigation} from '@react-navigation/native';
import {useUser} from '../../hooks/use-session';
import type {ScreenProps} from '../../utils/screen-props';
import {Catalogue} from './components/catalogue';
import {ForShop} from './components/for-shop';

export function CatalogueScreen() {
  const navigation = useNavigation();
  const {regionId} = useUser();
  return (
    regionId && <Catalogue buyer={{regionId}} onViewCart={() => navigation.navigate('Cart')} />
  );
}

export function RetailerCatalogueScreen({route: {params}}: ScreenProps<'RetailerCatalogue'>) {
  const navigation = useNavigation();
  return (
    <ForShop retailerId={params.retailerId}>
      {buyer => (
        <Catalogue buyer={buyer} onViewCart={() => navigation.navigate('RetailerCart', params)} />
      )}
    </ForShop>
  );
}
