import type {User} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../notice';
import {Photo} from '../photo';
import {StatusChip} from '../status-chip';
import {Text} from '../text';
import {InitialsTile} from '../tile';
import {accountName, standingStatus} from './standing';

const PORTRAIT = 56;

/** Whose account a screen is about, and why it is not active. */
export function AccountHeading({account}: {account: User}) {
  const {t} = useTranslation();
  const {role, name, shopName, photoUrl, statusReason} = account;
  const status = standingStatus(account);
  return (
    <>
      <View className="flex-row items-center gap-3">
        {photoUrl ? (
          <Photo source={photoUrl} size={PORTRAIT} label={name} />
        ) : (
          <InitialsTile name={accountName(account)} size={PORTRAIT} />
        )}
        <View className="flex-1">
          <Text variant="heading" role="heading" aria-level={2}>
            {accountName(account)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption" className="max-w-full">
              {[shopName && name, t(`common.roles.${role}`)].filter(Boolean).join(' · ')}
            </Text>
            {status && <StatusChip {...status} />}
          </View>
        </View>
      </View>
      {!!statusReason && (
        <Notice tone="warning" title={t('common.reason')} message={statusReason} />
      )}
    </>
  );
}
