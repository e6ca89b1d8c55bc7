import { useQuery } from '@tanstack/react-query';

import { useServices } from './ServicesContext';
import { useIsVisible } from './useIsVisible';

// Neither query is stored: the rider's position lives in memory only.
const PERMISSION_KEY = ['locationPermission'];
const POSITION_KEY = ['position'];

/**
 * The rider's whereabouts for a visible screen. `permission` is undefined at first, then 'granted',
 * 'denied' or 'blocked'. `position` is undefined while it is sought and null when it was not found.
 */
export const useRiderLocation = () => {
  const { location, queryClient } = useServices();
  const isVisible = useIsVisible();

  // Checked on each return, since the rider may have been to the system settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    enabled: isVisible,
    queryFn: async () => {
      const current = await location.getPermission();
      return current === 'unasked' ? location.askPermission() : current;
    },
  });

  const { data: position, refetch } = useQuery({
    queryKey: POSITION_KEY,
    enabled: isVisible && permission === 'granted',
    queryFn: location.getPosition,
  });

  return {
    permission,
    position: permission === 'granted' ? position : undefined,
    askPermission: async () =>
      queryClient.setQueryData(PERMISSION_KEY, await location.askPermission()),
    findPosition: async () => (await refetch()).data,
  };
};
