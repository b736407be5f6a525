import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirmDiscard} from '../components';

/** Asks before Back discards what was entered. A screen that replaces itself once saved is let go. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(unsaved, async ({data: {action}}) => {
    if (action.type === 'REPLACE' || (await confirmDiscard())) navigation.dispatch(action);
  });
}
