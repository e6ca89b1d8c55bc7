import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';
import { useIsVisible } from './useIsVisible';
import { HALF_MINUTE } from '../data/lifetimes';
import { wallClockAt } from '../transit/madridTime';

/** A reading of the time, taken on each half minute of the clock while the screen is visible. */
const useClock = (read) => {
  const { clock } = useServices();
  const isVisible = useIsVisible();
  const [reading, setReading] = useState(() => read(clock.now()));

  useEffect(() => {
    if (!isVisible) return undefined;
    let timer;
    const tick = () => {
      const now = clock.now();
      setReading(read(now));
      timer = setTimeout(tick, HALF_MINUTE - (now % HALF_MINUTE));
    };
    tick();
    return () => clearTimeout(timer);
  }, [clock, isVisible, read]);

  return reading;
};

const asInstant = (now) => now;
const asDay = (now) => wallClockAt(now).day;

export const useNow = () => useClock(asInstant);

/** Madrid's date, which redraws a screen only at midnight. */
export const useToday = () => useClock(asDay);
