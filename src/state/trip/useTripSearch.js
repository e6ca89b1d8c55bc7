import { useMemo, useState } from 'react';

import { useTrip } from './TripContext';
import { MINUTE_MS } from '../../transit/days';
import { planTrip } from '../../transit/planner/planTrip';
import { whyNoJourney } from '../../transit/planner/whyNoJourney';
import { isSamePlace, toTripEnd } from '../../transit/tripEnds';
import { useServices } from '../ServicesContext';
import { useNetwork } from '../network/NetworkContext';
import { useRecentTrips } from '../saved/recentTrips';

const answer = ({ draft, time, position }, network, placeOf) => {
  const [origin, destination] = [draft.origin, draft.destination].map((place) =>
    toTripEnd(place, { network, placeOf, position })
  );
  if (!origin || !destination) return { problem: 'notServed' };

  const request = { origin, destination, time, arriveBy: draft.arriveBy };
  const plan = planTrip(network, request);
  const isEmpty = plan.direct.length + plan.indirect.length === 0 && !plan.walk;
  return { plan: { ...plan, whyEmpty: isEmpty ? whyNoJourney(network, request) : null } };
};

/** `search(draft)` and its outcome, which lasts until the draft changes: `isLocating`, a `problem` or a `plan`. */
export const useTripSearch = () => {
  const { clock, location } = useServices();
  const { network, placeOf } = useNetwork();
  const { draft: currentDraft, setDraft } = useTrip();
  const recent = useRecentTrips();
  const [asked, setAsked] = useState(null);

  const locate = async () =>
    (await location.askPermission()) === 'granted' ? location.getPosition() : null;

  const search = async (draft) => {
    const { origin, destination } = draft;
    setDraft(draft);
    if (!origin || !destination) return setAsked({ draft, problem: 'missingEnd' });
    if (isSamePlace(origin, destination)) return setAsked({ draft, problem: 'sameEnds' });

    recent.add(origin, destination);
    // A bus due in the current minute may not have left yet.
    const time = draft.time ?? Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS;
    if (origin.kind !== 'location' && destination.kind !== 'location')
      return setAsked({ draft, time });

    const locating = { draft, isLocating: true };
    setAsked(locating);
    const position = await locate();
    const located = position ? { draft, time, position } : { draft, problem: 'noPosition' };
    return setAsked((latest) => (latest === locating ? located : latest));
  };

  const outcome = useMemo(() => {
    if (!network || asked?.draft !== currentDraft) return {};
    return asked.time ? answer(asked, network, placeOf) : asked;
  }, [asked, currentDraft, network, placeOf]);

  return { search, isLocating: outcome.isLocating, problem: outcome.problem, plan: outcome.plan };
};
