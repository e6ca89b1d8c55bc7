import { useMemo, useState } from 'react';

import { useTrip } from './TripContext';
import { planForRider } from '../../transit/planner/planForRider';
import { isSamePlace, toTripEnd } from '../../transit/tripEnds';
import { useServices } from '../ServicesContext';
import { useNetwork } from '../network/NetworkContext';
import { useRecentTrips } from '../saved/recentTrips';
import { useThisMinute } from '../useNow';

/**
 * `search(draft)` and its outcome, which lasts until the draft changes: `isLocating`, a `problem`,
 * or a `plan` that keeps up with the clock.
 */
export const useTripSearch = () => {
  const { location } = useServices();
  const { network, placeOf } = useNetwork();
  const { draft: currentDraft, setDraft } = useTrip();
  const recent = useRecentTrips();
  const now = useThisMinute();
  const [lastSearch, setLastSearch] = useState(null);
  const { status, problem, position } = lastSearch?.draft === currentDraft ? lastSearch : {};

  const locate = async () =>
    (await location.askPermission()) === 'granted' ? location.getPosition() : null;

  const search = async (draft) => {
    const { origin, destination } = draft;
    const refusal = (reason) => ({ draft, status: 'refused', problem: reason });
    setDraft(draft);
    if (!origin || !destination) return setLastSearch(refusal('missingEnd'));
    if (isSamePlace(origin, destination)) return setLastSearch(refusal('sameEnds'));

    recent.add(origin, destination);
    if (origin.kind !== 'location' && destination.kind !== 'location')
      return setLastSearch({ draft, status: 'ready' });

    setLastSearch({ draft, status: 'locating' });
    const found = await locate();
    const outcome = found ? { draft, status: 'ready', position: found } : refusal('noPosition');
    return setLastSearch((latest) => (latest.draft === draft ? outcome : latest));
  };

  const ends = useMemo(() => {
    if (status !== 'ready' || !network) return null;
    const toEnd = (place) => toTripEnd(place, { network, placeOf, position });
    return { origin: toEnd(currentDraft.origin), destination: toEnd(currentDraft.destination) };
  }, [status, position, currentDraft, network, placeOf]);

  const plan = useMemo(() => {
    const { time, arriveBy } = currentDraft;
    return (
      ends?.origin &&
      ends.destination &&
      planForRider(network, { ...ends, time: time ?? now, arriveBy }, now)
    );
  }, [ends, currentDraft, network, now]);

  return {
    search,
    isLocating: status === 'locating',
    problem: ends && !plan ? 'notServed' : problem,
    plan,
  };
};
