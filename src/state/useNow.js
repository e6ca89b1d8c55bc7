import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';
import { useIsVisible } from './useIsVisible';
import { MINUTE_MS } from '../transit/days';
import { wallClockAt } from '../transit/madridTime';

const TICK_MS = MINUTE_MS / 2;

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
      timer = setTimeout(tick, TICK_MS - (now % TICK_MS));
    };
    tick();
    return () => clearTimeout(timer);
  }, [clock, isVisible, read]);

  return reading;
};

const asInstant = (now) => now;
const asMinute = (now) => now - (now % MINUTE_MS);
const asDay = (now) => wallClockAt(now).day;

export const useNow = () => useClock(asInstant);

/** The instant at which this minute began: a bus due in it may not have left yet. */
export const useThisMinute = () => useClock(asMinute);

/** Madrid's date, which redraws a screen only at midnight. */
export const useToday = () => useClock(asDay);
