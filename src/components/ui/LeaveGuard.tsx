import { useNavigation } from 'expo-router';
import {
  type NavigationAction,
  StackActions,
  usePreventRemove,
  useRoute,
} from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

type LeaveGuardProps = {
  isActive: boolean;
  title?: string;
  message?: string;
};

/** While active, asks before the back button or the back gesture leaves the screen. */
export function LeaveGuard({
  isActive,
  title = 'Discard your changes?',
  message = "They haven't been saved.",
}: LeaveGuardProps): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function popCoveringScreens(): void {
    const routes = navigation.getState()?.routes ?? [];
    const coveringCount = routes.length - 1 - routes.findIndex(({ key }) => key === route.key);
    if (coveringCount > 0) navigation.dispatch(StackActions.pop(coveringCount));
  }

  usePreventRemove(isActive, ({ data }) => {
    // iOS presents no sheet from a covered screen.
    popCoveringScreens();
    setBlockedAction(data.action);
  });

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Stay here"
      isDestructive
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(null)}
    />
  );
}
