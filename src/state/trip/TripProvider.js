import { useCallback, useMemo, useState } from 'react';

import { TripContext } from './TripContext';

// A null time means "now", and follows the clock.
const EMPTY_DRAFT = { origin: null, destination: null, time: null, arriveBy: false };

const TripProvider = ({ children }) => {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  // Kept here because a journey links into the network, and navigation params must be plain data.
  const [openJourney, setOpenJourney] = useState(null);

  const changeDraft = useCallback(
    (changes) => setDraft((current) => ({ ...current, ...changes })),
    []
  );
  const value = useMemo(
    () => ({ draft, setDraft, changeDraft, openJourney, setOpenJourney }),
    [draft, changeDraft, openJourney]
  );
  return <TripContext value={value}>{children}</TripContext>;
};

export default TripProvider;
