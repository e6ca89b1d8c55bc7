import pLimit from 'p-limit';
import NfcManager, { NfcAdapter, NfcTech } from 'react-native-nfc-manager';

import { BALANCE_BLOCK, BALANCE_SECTOR, keyBytes, maskSerial, readBalance } from './cardFormat';

const TIMEOUT_MS = 15000;
const UNREADABLE = { outcome: 'unreadable' };
const CANCELLED = { outcome: 'cancelled' };

// In reader mode any card answers the request, so that another kind is refused rather than ignored.
const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

const readCard = async (technology, readKey) => {
  if (technology !== NfcTech.MifareClassic) return UNREADABLE;
  const { id } = await NfcManager.getTag();
  const chip = NfcManager.mifareClassicHandlerAndroid;
  await chip.mifareClassicAuthenticateA(BALANCE_SECTOR, keyBytes(readKey));
  const balanceEur = readBalance(await chip.mifareClassicReadBlock(BALANCE_BLOCK));
  return balanceEur === null
    ? UNREADABLE
    : { outcome: 'read', card: { balanceEur, maskedNumber: maskSerial(id) } };
};

const readOnce = async (readKey, signal) => {
  if (signal.aborted) return CANCELLED;

  let timer;
  const interruption = new Promise((resolve) => {
    timer = setTimeout(() => resolve({ outcome: 'timeout' }), TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve(CANCELLED));
  });

  let isWaitingForCard = true;
  const reading = NfcManager.requestTechnology(NfcTech.MifareClassic, READER_MODE)
    .finally(() => (isWaitingForCard = false))
    .then((technology) => readCard(technology, readKey))
    .catch(() => UNREADABLE);

  const result = await Promise.race([reading, interruption]);
  clearTimeout(timer);
  // The library places its request in several steps, and a cancel that overtakes it ends nothing.
  while (isWaitingForCard) await NfcManager.cancelTechnologyRequest({ delayMsAndroid: 0 });
  return result;
};

/** The CardReader. It only ever reads, and the full serial number never leaves this folder. */
export const createCardReader = (readKey) => {
  // Android takes one request at a time, so a retry waits until the last one is released.
  const inTurn = pLimit(1);

  return {
    /** 'ready', or what is in the way: 'noNfc', 'unsupportedChip', 'noKey' or 'off'. */
    getAvailability: async () => {
      if (!(await NfcManager.isSupported())) return 'noNfc';
      if (!(await NfcManager.isSupported(NfcTech.MifareClassic))) return 'unsupportedChip';
      if (!readKey) return 'noKey';
      await NfcManager.start();
      return (await NfcManager.isEnabled()) ? 'ready' : 'off';
    },

    /** `{ outcome }`: 'read' (with `card`), 'timeout', 'unreadable' or 'cancelled'. */
    read: (signal) => {
      const result = inTurn(() => readOnce(readKey, signal));
      // Releasing takes a second, for which the result need not wait.
      inTurn(() => NfcManager.cancelTechnologyRequest());
      return result;
    },

    openSettings: () => NfcManager.goToNfcSetting(),
  };
};
