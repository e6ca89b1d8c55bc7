/**
 * Why the portal gave nothing usable. Screens choose their message by `reason`:
 * 'unreachable', 'timeout', 'refused' (4xx or 5xx), 'malformed', 'tooLarge', or 'empty' (a feed
 * with nothing for the consortium).
 */
export default class PortalError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'PortalError';
    this.reason = reason;
  }
}
