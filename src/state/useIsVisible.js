import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether this screen is on top, with the app in the foreground. */
export const useIsVisible = () => {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused()
  );
  return useIsFocused() && isInForeground;
};
