import { useServices } from '../ServicesContext';
import { SHAPES_NAME } from '../network/feedResources';
import { NOTICES } from '../resources';

const isShapes = ({ queryKey }) => queryKey.includes(SHAPES_NAME);

export const useCacheActions = () => {
  const { cache, queryClient } = useServices();
  return {
    /** Fetches the notices, and whatever else has expired or failed. A fresh feed is not fetched again. */
    refresh: () =>
      queryClient.refetchQueries(
        {
          type: 'active',
          predicate: (query) => query.isStale() || query.queryKey.includes(NOTICES.name),
        },
        { cancelRefetch: false }
      ),

    /** Shapes are left to follow the timetable, so that the feed is downloaded once. */
    refreshAll: () =>
      queryClient.invalidateQueries(
        { predicate: (query) => !isShapes(query) },
        { cancelRefetch: false }
      ),

    clear: async () => {
      await queryClient.cancelQueries();
      await cache.clear();
      queryClient.resetQueries();
    },
  };
};
