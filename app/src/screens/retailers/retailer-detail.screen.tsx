import {standingOf} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, EmptyState, Notice, QueryView, Screen, SectionTitle} from '../../components';
import {AccountDetails} from '../../components/accounts/account-details';
import {AccountHeading} from '../../components/accounts/account-heading';
import {CallButton} from '../../components/accounts/call-button';
import {useShops, type Shop} from '../../hooks/use-shops';
import type {ScreenProps} from '../../utils/screen-props';
import {ApplicationSheet} from './components/application-sheet';
import {ContactSheet} from './components/contact-sheet';
import {ShopTrade} from './components/shop-trade';

function ShopDetail({shop}: {shop: Shop}) {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const standing = standingOf(shop);
  const EditSheet = shop.approvedAt ? ContactSheet : ApplicationSheet;
  const edit = () => setEditing(true);
  return (
    <>
      <AccountHeading account={shop} />
      {standing === 'rejected' ? (
        <Button icon="pencil-outline" label={t('retailers.correct')} onPress={edit} />
      ) : (
        standing !== 'active' && <Notice message={t(`retailers.standingHints.${standing}`)} />
      )}
      {shop.approvedAt ? <ShopTrade shop={shop} /> : <CallButton phone={shop.phone} />}
      <SectionTitle
        title={t('retailers.contact')}
        action={shop.erasedAt ? undefined : {label: t('common.edit'), onPress: edit}}
      />
      <Card>
        <AccountDetails account={shop} />
      </Card>
      {editing && <EditSheet shop={shop} onClose={() => setEditing(false)} />}
    </>
  );
}

/** Reads the list that the device keeps, so that any of the shops opens without signal. */
export function RetailerDetailScreen({route}: ScreenProps<'RetailerDetail'>) {
  const {t} = useTranslation();
  const shops = useShops();
  const shop = shops.data?.find(({id}) => id === route.params.id);
  return (
    <Screen onRefresh={shops.refresh}>
      <QueryView query={shops}>
        {() =>
          shop ? (
            <ShopDetail shop={shop} />
          ) : (
            <EmptyState icon="store-off-outline" title={t('catalogue.book.gone')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
