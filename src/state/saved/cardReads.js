import { useMemo } from 'react';
import { z } from 'zod';

import { savedList } from './savedList';
import { useSaved, useSavedStore } from './useSaved';
import { useServices } from '../ServicesContext';

const READS_KEPT = 10;

export const CARD_READS = savedList(
  'cardReads',
  z.object({
    id: z.string(),
    maskedNumber: z.string(),
    balanceEur: z.number(),
    readAt: z.iso.datetime(),
  })
);

/** Newest first. */
export const useCardReads = () => useSaved(CARD_READS).value;

export const useCardReadActions = () => {
  const store = useSavedStore(CARD_READS);
  const { clock, system } = useServices();
  return useMemo(
    () => ({
      add: ({ maskedNumber, balanceEur }) => {
        const readAt = new Date(clock.now()).toISOString();
        const read = { id: system.createId(), maskedNumber, balanceEur, readAt };
        store.update((reads) => [read, ...reads].slice(0, READS_KEPT));
        return read;
      },
      remove: (id) => store.update((reads) => reads.filter((read) => read.id !== id)),
      removeAll: () => store.update(() => []),
    }),
    [store, clock, system]
  );
};
