import { createContext, useContext } from 'react';

export const TripContext = createContext(null);

/** The trip being planned, which several screens fill in or show. */
export const useTrip = () => useContext(TripContext);
