import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';

/**
 * Asks before unsaved changes are left behind by the back button, the back swipe or Android's
 * back. `trySave` gets the first go. Returns the way to leave after a save, without the question.
 */
export function useLeaveGuard(dirty: boolean, trySave?: () => Promise<boolean>) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await trySave?.()) ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        action: 'Discard',
        cancel: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (go: () => void = router.back) => {
    saved.current = true;
    go();
    // Never settles: the button stays spent while its screen slides away, so it cannot save twice.
    return new Promise<void>(() => undefined);
  };
}
