import consortiums from './consortiums.json';

export const findConsortium = (id) => consortiums.find((consortium) => consortium.id === id);
