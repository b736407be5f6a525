import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components';

/** Asks before Back discards what was entered. A screen that replaces itself once saved is let go. */
export function useLeaveGuard(unsaved: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(unsaved, async ({data: {action}}) => {
    const leave =
      action.type === 'REPLACE' ||
      (await confirm({
        title: t('common.form.discardTitle'),
        message: t('common.form.discardMessage'),
        confirmLabel: t('common.form.discard'),
        cancelLabel: t('common.form.keepEditing'),
        danger: true,
      }));
    if (leave) navigation.dispatch(action);
  });
}
