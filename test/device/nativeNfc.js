const fail = (message) => Promise.reject(new Error(message));

/**
 * A double of the NFC library's Android module, following its NfcManager.java. The library's own
 * JavaScript runs for real on top of it. It has no way to write, so any attempt fails the test.
 */
export const createNativeNfc = ({ hasNfc = true, readsMifare = true, isEnabled = true } = {}) => {
  const calls = [];
  let isListening = false;
  let request = null;

  const connectedCard = () => request?.card ?? fail('no tech request available');

  const methods = {
    start: () => {},
    isSupported: (technology) => hasNfc && (technology !== 'MifareClassic' || readsMifare),
    isEnabled: () => isEnabled,
    hasTagEventRegistration: () => isListening,
    registerTagEvent: () => (isListening = true),
    unregisterTagEvent: () => (isListening = false),
    requestTechnology: () => {
      if (!isListening) return fail('you should requestTagEvent first');
      if (request) return fail('You can only issue one request at a time');
      return new Promise((resolve, reject) => (request = { resolve, reject }));
    },
    cancelTechnologyRequest: () => {
      request?.reject(new Error('cancelled'));
      request = null;
    },
    getTag: async () => ({ id: (await connectedCard()).serial }),
    mifareClassicAuthenticateA: async (_, key) =>
      String(key) === String((await connectedCard()).key) ||
      fail('mifareClassicAuthenticate fail: AUTH_FAIL'),
    mifareClassicReadBlock: async () =>
      (await connectedCard()).block ?? fail('mifareClassicReadBlock fail: TAG_LOST'),
  };

  return {
    calls,
    isReleased: () => !isListening && !request,
    callNative: async (name, params = []) => {
      calls.push([name, ...params]);
      return methods[name](...params);
    },
    /** In reader mode, a card of another kind answers the request with no technology. */
    present: (card) => {
      request.card = card;
      request.resolve(card.isMifareClassic ? 'MifareClassic' : null);
    },
  };
};
