import { wait } from './wait';

const READS = {
  good: { ms: 1500, outcome: 'read', card: { balanceEur: 7.45, maskedNumber: '•••• 4F2A' } },
  noCard: { ms: 15000, outcome: 'timeout' },
  unreadable: { ms: 1500, outcome: 'unreadable' },
};

export const createCardReader = (switches) => ({
  getAvailability: async () => (switches.get().card in READS ? 'ready' : switches.get().card),
  read: async (signal) => {
    const { ms, ...result } = READS[switches.get().card];
    await wait(ms);
    return signal.aborted ? { outcome: 'cancelled' } : result;
  },
  openSettings: () => switches.set({ card: 'good' }),
});
