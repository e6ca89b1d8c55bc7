import { importShapes } from './feed/importShapes';
import { importTimetable } from './feed/importTimetable';

/** Reads the feed in two steps from one download, so that times are usable before shapes are read. */
export const createFeedLoader = (dataSource) => {
  let zipAwaitingShapes = null;

  return {
    /** Reports `{ receivedBytes, totalBytes }` while it downloads, then `{ readFraction }`. */
    loadTimetable: async (consortiumId, { signal, onProgress }) => {
      const zip = await dataSource.getFeed({ signal, onProgress });
      const timetable = await importTimetable(zip, consortiumId, {
        signal,
        onProgress: (readFraction) => onProgress({ readFraction }),
      });
      zipAwaitingShapes = zip;
      return timetable;
    },

    loadShapes: async (consortiumId, { signal }) => {
      const zip = zipAwaitingShapes ?? (await dataSource.getFeed({ signal }));
      zipAwaitingShapes = null;
      return importShapes(zip, consortiumId, { signal });
    },
  };
};
