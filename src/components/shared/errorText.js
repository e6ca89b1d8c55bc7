/** Only a PortalError has a reason. Any other error is a fault of the app's own. */
export const errorText = (error, t) => t(`errors.reasons.${error.reason ?? 'unexpected'}`);
