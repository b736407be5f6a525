import {profileRoutes} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, FormSheet, InitialsTile, Photo, Text} from '../../../components';
import {useUser} from '../../../hooks/use-session';
import {useWrite} from '../../../hooks/use-write';
import {profileApi} from '../../../services/profile.api';

const PORTRAIT = 88;

export function ProfileHeading() {
  const {t} = useTranslation();
  const {name, role, shopName, photoUrl} = useUser();
  const [update] = useWrite(profileApi.update);
  const [editing, setEditing] = useState(false);
  return (
    <View className="items-center pt-2">
      <View className="overflow-hidden rounded-full">
        {photoUrl ? (
          <Photo source={photoUrl} size={PORTRAIT} label={t('common.photo')} />
        ) : (
          <InitialsTile name={name} size={PORTRAIT} />
        )}
      </View>
      <Text variant="title" className="mt-2 max-w-full text-center">
        {name}
      </Text>
      <Text variant="caption" className="max-w-full text-center">
        {shopName ?? t(`common.roles.${role}`)}
      </Text>
      <Button
        variant="tint"
        icon="pencil-outline"
        className="mt-3"
        label={t('profile.edit')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <FormSheet
          title={t('profile.edit')}
          icon="account-edit-outline"
          schema={profileRoutes.update.input}
          initial={{name, photoUrl}}
          fields={[
            {
              name: 'name',
              kind: 'text',
              label: t('common.name'),
              input: {autoCapitalize: 'words', autoComplete: 'name'},
            },
            {name: 'photoUrl', kind: 'photos', label: t('common.photo'), optional: true},
          ]}
          successMessage={t('common.saved')}
          onSubmit={update}
          onClose={() => setEditing(false)}
        />
      )}
    </View>
  );
}
