import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The services handed to App, with the cache and stores that StateProvider builds on them. */
export const useServices = () => useContext(ServicesContext);
