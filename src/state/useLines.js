import { useMemo } from 'react';

import { useResource } from './cache/useResource';
import { useNetwork } from './network/NetworkContext';
import { networkOf } from './network/feedResources';
import { LISTED_LINES, routesBeyondFeed, timetableBeyondFeed } from './resources';
import { allLines } from '../transit/lines';

/** Every line in order, once the feed's are at hand. `listedLines` is the source of the others. */
export const useLines = () => {
  const { network } = useNetwork();
  const listedLines = useResource(LISTED_LINES);
  const lines = useMemo(
    () => network && allLines(network, listedLines.data ?? []),
    [network, listedLines.data]
  );
  return { lines, listedLines };
};

/**
 * Finds a line in the feed or, failing that, in REST's list, and then loads `resourceOf` it.
 * `sources` are those that the answer depends on: once each has data, a missing line is really gone.
 */
const useLineSources = (lineId, resourceOf) => {
  const { network, timetable } = useNetwork();
  const feedLine = network?.lineById.get(lineId);
  const isBeyondFeed = Boolean(lineId && network && !feedLine);
  const listedLines = useResource(isBeyondFeed && LISTED_LINES);
  const listedLine = listedLines.data?.find(({ id }) => id === lineId);
  const resource = listedLine && resourceOf?.(listedLine);
  const beyondFeed = useResource(resource);
  return {
    line: feedLine ?? listedLine,
    beyondFeedData: beyondFeed.data,
    sources: [timetable, isBeyondFeed && listedLines, resource && beyondFeed].filter(Boolean),
  };
};

/** A line's code, name and mode, as `{ line, sources }`. */
export const useLine = (lineId) => useLineSources(lineId);

/** A line with its patterns, and the shapes to draw them. Without a `lineId` nothing is fetched. */
export const useLineRoutes = (lineId) => {
  const { network, shapes } = useNetwork();
  const { line, beyondFeedData, sources } = useLineSources(lineId, routesBeyondFeed);
  if (!beyondFeedData) return { line, network, shapes: shapes.data, sources };
  const beyondFeedNetwork = networkOf(beyondFeedData.timetable);
  return {
    line: beyondFeedNetwork.lines[0],
    network: beyondFeedNetwork,
    shapes: beyondFeedData.shapes,
    sources,
  };
};

/** A line with its trips, and the network whose calendar they follow. */
export const useLineTrips = (lineId) => {
  const { network } = useNetwork();
  const { line, beyondFeedData, sources } = useLineSources(lineId, timetableBeyondFeed);
  const localHolidays = network?.localHolidays;
  const beyondFeedNetwork = useMemo(
    () => beyondFeedData && { ...networkOf(beyondFeedData), localHolidays },
    [beyondFeedData, localHolidays]
  );
  return beyondFeedNetwork
    ? { line: beyondFeedNetwork.lines[0], network: beyondFeedNetwork, sources }
    : { line, network, sources };
};
