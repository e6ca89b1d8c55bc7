import { createContext, useContext } from 'react';

export const NetworkContext = createContext(null);

/**
 * The chosen consortium's `network` (undefined until a timetable is at hand) and `placeOf(stop)`,
 * with the sources behind them: `timetable`, `listedStops` and `shapes`.
 */
export const useNetwork = () => useContext(NetworkContext);
