import {i18n} from '../i18n';
import type {MenuAction} from './action-sheet';
import {toast} from './toast';

interface Switchable {
  id: string;
  active: boolean;
}

/** Edit, and Deactivate or Activate. */
export function recordActions(
  {id, active}: Switchable,
  edit: () => void,
  update: (change: Switchable) => Promise<unknown>,
): MenuAction[] {
  const toggle = (): unknown =>
    update({id, active: !active}).catch(error => toast.failure(error, toggle));
  return [
    {label: i18n.t('common.edit'), icon: 'pencil-outline', onPress: edit},
    active
      ? {
          label: i18n.t('common.deactivate'),
          icon: 'eye-off-outline',
          tone: 'danger',
          onPress: toggle,
        }
      : {label: i18n.t('common.activate'), icon: 'eye-outline', tone: 'success', onPress: toggle},
  ];
}
