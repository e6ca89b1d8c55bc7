import { createSamplePortal } from '../../dev/sample/createSamplePortal';
import { sampleTables, zipTables } from '../../dev/sample/sampleFeed';
import { sampleNetwork } from '../../dev/sample/sampleNetwork';
import PortalError from '../../src/portal/PortalError';
import { openPortal } from '../../src/portal/openPortal';

export const refuse = () => Promise.reject(new PortalError('refused', 'Refused for a test'));

export const hang = () => new Promise(() => {});

/** One consortium's sample feed, after `change` has had its way with the tables. */
export const feedOf = (consortiumId, { endDate, change = (tables) => tables } = {}) =>
  zipTables(change(sampleTables([sampleNetwork(consortiumId)], { endDate })));

/**
 * The sample portal, counting its requests. `answers` overrides 'feed', and any reply whose path
 * holds one of its keys, with a value or a function; a test may change it as it goes.
 */
export const portalWith = (answers = {}) => {
  const sample = createSamplePortal({ now: () => Date.now() });
  const requests = [];
  const answerOf = (key) => (typeof answers[key] === 'function' ? answers[key]() : answers[key]);

  return {
    answers,
    countOf: (part) => requests.filter((request) => request.includes(part)).length,
    getFeed: async (options) => {
      requests.push('feed');
      return answerOf('feed') ?? sample.getFeed(options);
    },
    getReply: async (path) => {
      requests.push(path);
      const key = Object.keys(answers).find((part) => path.includes(part));
      return key ? JSON.stringify(await answerOf(key)) : sample.getReply(path);
    },
  };
};

/** Cádiz's REST endpoints, all giving one reply. */
export const replying = (reply) => openPortal({ getReply: async () => JSON.stringify(reply) }, 2);
