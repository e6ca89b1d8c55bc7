import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';
import { useCardReadActions } from './saved/cardReads';
import { useIsVisible } from './useIsVisible';

const CHECKING = { status: 'checking' };

/**
 * Waits for a card while the screen is visible, afresh on each return until one is read. `status` is
 * 'checking', 'waiting', why the reader is unavailable, or a read's outcome; `read` comes with 'read'.
 */
export const useCardReading = () => {
  const { cardReader } = useServices();
  const { add } = useCardReadActions();
  const isVisible = useIsVisible();
  const [attempt, setAttempt] = useState(0);
  const [reading, setReading] = useState(CHECKING);

  const isWanted = isVisible && !reading.read;

  useEffect(() => {
    if (!isWanted) return undefined;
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
  }, [cardReader, add, isWanted, attempt]);

  const readAgain = () => {
    setReading(CHECKING);
    setAttempt(attempt + 1);
  };

  return { ...reading, readAgain };
};
