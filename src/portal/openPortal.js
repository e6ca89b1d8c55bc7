import PortalError from './PortalError';

/** One consortium's REST endpoints, as the files in rest/ use them. */
export const openPortal = (dataSource, consortiumId) => ({
  consortiumId,

  // The portal's ids repeat between consortiums, so ours carry the feed's prefix: 47 is '3_47'.
  toAppId: (portalId) => `${consortiumId}_${portalId}`,
  toPortalId: (appId) => encodeURIComponent(appId.slice(`${consortiumId}_`.length)),

  get: async (path, schema) => {
    // In any other language the portal leaves titles empty.
    const language = `${path.includes('?') ? '&' : '?'}lang=ES`;
    const reply = await dataSource.getReply(`/${consortiumId}/${path}${language}`);
    try {
      return schema.parse(JSON.parse(reply));
    } catch (cause) {
      throw new PortalError('malformed', `The reply to ${path} has the wrong shape`, { cause });
    }
  },
});
