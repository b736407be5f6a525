import type {User} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Grid, Row, type RowProps} from '../../../components';
import {useTradeLinks} from '../../../hooks/use-trade-links';

export function UserLinks({user: {id, role}}: {user: User}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const trade = useTradeLinks(id);
  if (role === 'admin') return null;

  const points: RowProps = {
    icon: 'star-circle-outline',
    tone: 'success',
    title: t('claims.pointsHistory'),
    onPress: () => navigation.navigate('UserPoints', {userId: id}),
  };
  const retailers: RowProps = {
    icon: 'account-switch-outline',
    title: t('users.move.title'),
    onPress: () => navigation.navigate('MoveRetailers', {from: id}),
  };
  const links = {retailer: [...trade, points], mechanic: [points], salesman: [retailers]}[role];
  return (
    <Grid columns={1} wideColumns={Math.min(links.length, 2)}>
      {links.map(link => (
        <Row key={link.title} {...link} />
      ))}
    </Grid>
  );
}
