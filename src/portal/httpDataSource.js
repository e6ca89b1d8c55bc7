import PortalError from './PortalError';
import { MAX_ZIPPED_BYTES } from './feed/limits';

export const PORTAL_URL = 'https://api.ctan.es/v1';

const TIMEOUT_MS = 10000;

/** Runs one GET and names its failure. `readBody` may call `keepWaiting` to restart the timeout. */
const get = async (url, { signal, timeoutMs }, readBody) => {
  const request = new AbortController();
  const abort = () => request.abort();
  let timer;
  const keepWaiting = () => {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  };

  keepWaiting();
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { signal: request.signal, credentials: 'omit' });
    if (!response.ok) throw new PortalError('refused', `${url} answered ${response.status}`);
    return await readBody(response, keepWaiting);
  } catch (cause) {
    if (cause instanceof PortalError || signal?.aborted) throw cause;
    const reason = request.signal.aborted ? 'timeout' : 'unreachable';
    throw new PortalError(reason, `${url} gave no full answer`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
    // Closes the connection when its body was left unread.
    abort();
  }
};

const joinChunks = (chunks, length) => {
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
};

const download = async (response, onProgress) => {
  const totalBytes = Number(response.headers.get('Content-Length')) || null;
  const reader = response.body.getReader();
  const chunks = [];
  let receivedBytes = 0;
  while (Math.max(receivedBytes, totalBytes) <= MAX_ZIPPED_BYTES) {
    onProgress({ receivedBytes, totalBytes });
    const { done, value } = await reader.read();
    if (done) return joinChunks(chunks, receivedBytes);
    chunks.push(value);
    receivedBytes += value.length;
  }
  throw new PortalError('tooLarge', `The feed is over ${MAX_ZIPPED_BYTES} bytes`);
};

/** The DataSource: the portal's raw replies and feed bytes. It fails with a PortalError, unless aborted. */
export const createHttpDataSource = (portalUrl, { timeoutMs = TIMEOUT_MS } = {}) => ({
  getReply: (path) =>
    get(`${portalUrl}/Consorcios${path}`, { timeoutMs }, (response) => response.text()),

  getFeed: ({ signal, onProgress } = {}) =>
    get(`${portalUrl}/datos/UNIFICADO/gtfs.zip`, { signal, timeoutMs }, (response, keepWaiting) =>
      download(response, (progress) => {
        keepWaiting();
        onProgress?.(progress);
      })
    ),
});
