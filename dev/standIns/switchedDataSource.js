import { wait } from './wait';
import PortalError from '../../src/portal/PortalError';

const DELAY_MS = 4000;
const LOGIN_PAGE = '<html><body>Sign in to use this Wi-Fi</body></html>';

/** A DataSource that misbehaves as the network switch says, and otherwise asks `portal`. */
export const switchedDataSource = (portal, switches) => {
  const answer = async (ask, badPayload) => {
    const { network } = switches.get();
    if (network === 'offline') throw new PortalError('unreachable', 'Switched offline');
    if (network === 'failure') throw new PortalError('refused', 'Switched to fail');
    if (network === 'delay') await wait(DELAY_MS);
    return network === 'badPayload' ? badPayload : ask();
  };

  return {
    getReply: (path) => answer(() => portal.getReply(path), LOGIN_PAGE),
    getFeed: (options) =>
      answer(() => portal.getFeed(options), new TextEncoder().encode(LOGIN_PAGE)),
  };
};
