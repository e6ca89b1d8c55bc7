// A pause can cost a whole frame on React Native, so they are spaced by time and not by work done.
const STRETCH_MS = 20;

/**
 * Long work awaits the returned function between small steps. It lets touches and drawing through
 * whenever the thread has been held for a stretch, and throws once `signal` is aborted.
 */
export const createPace = (signal) => {
  let stretchStart = performance.now();
  return async () => {
    if (performance.now() - stretchStart >= STRETCH_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      stretchStart = performance.now();
    }
    signal?.throwIfAborted();
  };
};
