import NativePicker from '@react-native-community/datetimepicker';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

const TIME_ZONE = 'Europe/Madrid';

// Android's picker is a dialog of its own, and it starts over whenever a handler changes.
const AndroidPicker = ({ mode, value, onPick, onDismiss }) => {
  const handleValue = useCallback((_, date) => onPick(date.getTime()), [onPick]);
  return (
    <NativePicker
      mode={mode}
      value={new Date(value)}
      timeZoneName={TIME_ZONE}
      is24Hour
      onValueChange={handleValue}
      onDismiss={onDismiss}
    />
  );
};

const IosPicker = ({ mode, value, onPick, onDismiss }) => {
  const { t, i18n } = useTranslation();
  const { dark } = useTheme();
  const [date, setDate] = useState(new Date(value));
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss}>
        <NativePicker
          mode={mode}
          value={date}
          timeZoneName={TIME_ZONE}
          display="spinner"
          locale={i18n.language}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_, picked) => setDate(picked)}
        />
        <Dialog.Actions>
          <Button onPress={onDismiss}>{t('common.cancel')}</Button>
          <Button onPress={() => onPick(date.getTime())}>{t('common.ok')}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
};

/** The platform's picker for the 'date' or 'time' of an instant, in Madrid time. Open while mounted. */
const DateTimePicker = Platform.select({ android: AndroidPicker, ios: IosPicker });

export default DateTimePicker;
