import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';
import { useCardReadActions } from './saved/cardReads';
import { useIsVisible } from './useIsVisible';

const CHECKING = { status: 'checking' };

/**
 * Waits for a card while the screen is visible, starting afresh on each return to it. `status` is
 * 'checking', 'waiting', why the reader is unavailable, or a read's outcome; `read` comes with 'read'.
 */
export const useCardReading = () => {
  const { cardReader } = useServices();
  const { add } = useCardReadActions();
  const isVisible = useIsVisible();
  const [attempt, setAttempt] = useState(0);
  const [reading, setReading] = useState(CHECKING);

  useEffect(() => {
    if (!isVisible) return undefined;
    const stop = new AbortController();
    const run = async () => {
      const availability = await cardReader.getAvailability();
      if (stop.signal.aborted) return;
      setReading({ status: availability === 'ready' ? 'waiting' : availability });
      if (availability !== 'ready') return;

      const { outcome, card } = await cardReader.read(stop.signal);
      if (!stop.signal.aborted) setReading({ status: outcome, read: card && add(card) });
    };
    run().catch(() => stop.signal.aborted || setReading({ status: 'unreadable' }));
    return () => stop.abort();
  }, [cardReader, add, isVisible, attempt]);

  return { ...reading, readAgain: () => setAttempt(attempt + 1) };
};
