import {i18n} from '../i18n';
import type {ActionRowProps} from './action-row';
import {toast} from './toast';

interface Switchable {
  id: string;
  active: boolean;
}

/** What the ActionRow of any record that can be edited and deactivated has. */
export function editableRow(
  {id, active}: Switchable,
  edit: () => void,
  update: (change: Switchable) => Promise<unknown>,
): Pick<ActionRowProps, 'onPress' | 'status' | 'actions'> {
  const toggle = (): unknown =>
    update({id, active: !active}).catch(error => toast.failure(error, toggle));
  return {
    onPress: edit,
    status: active ? undefined : {label: i18n.t('common.inactive'), tone: 'muted'},
    actions: [
      {label: i18n.t('common.edit'), icon: 'pencil-outline', onPress: edit},
      active
        ? {
            label: i18n.t('common.deactivate'),
            icon: 'eye-off-outline',
            tone: 'danger',
            onPress: toggle,
          }
        : {label: i18n.t('common.activate'), icon: 'eye-outline', tone: 'success', onPress: toggle},
    ],
  };
}
