import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { storedQuery } from './storedQuery';
import { useServices } from '../ServicesContext';
import { useConsortium } from '../saved/settings';

const NO_QUERY = { queryKey: ['none'], queryFn: skipToken };

/**
 * One of the chosen consortium's resources, as a source that screens can draw:
 * `{ data, fetchedAt, isUnsaved, error, isFetching, retry }`. With no resource it stays empty.
 */
export const useResource = (resource, options) => {
  const services = useServices();
  const { id } = useConsortium();
  const query = resource ? { ...storedQuery(services, id, resource), ...options } : NO_QUERY;
  const { data: entry, error, isFetching, refetch } = useQuery(query);

  return useMemo(
    () => ({
      data: entry?.payload,
      fetchedAt: entry?.fetchedAt,
      isUnsaved: entry?.isUnsaved,
      error,
      isFetching,
      retry: () => refetch({ cancelRefetch: false }),
    }),
    [entry, error, isFetching, refetch]
  );
};

/** The data of one resource for each id, keyed by id. It holds what has arrived and `isWanted`. */
export const useResourcesById = (ids, resourceOf, isWanted = () => true) => {
  const services = useServices();
  const consortium = useConsortium();
  return useQueries({
    queries: ids.map((id) => storedQuery(services, consortium.id, resourceOf(id))),
    combine: (results) =>
      Object.fromEntries(
        results.flatMap(({ data }, at) =>
          data && isWanted(data.payload) ? [[ids[at], data.payload]] : []
        )
      ),
  });
};
