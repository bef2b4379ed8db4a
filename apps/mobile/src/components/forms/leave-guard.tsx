import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmDialog } from '../confirm-dialog';

/** While `isActive`, asks before the back button or a back gesture removes the screen. */
export function LeaveGuard({ isActive }: { isActive: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isActive, ({ data }) => {
    setBlockedAction(data.action);
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      isDestructive
      title="Leave without saving?"
      message="Your changes will be lost."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isVisible
      onCancel={() => {
        setBlockedAction(undefined);
      }}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
