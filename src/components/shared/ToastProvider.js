import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import sizes from '../../styles/sizes';

const ToastContext = createContext(null);

/** Gives `showToast(text, { label, onPress })`; the action is optional. */
export const useToast = () => useContext(ToastContext);

const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    (text, action) => setToast((last) => ({ text, action, turn: (last?.turn ?? 0) + 1 })),
    []
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.turn}
          visible
          action={
            toast.action && {
              ...toast.action,
              accessibilityLabel: toast.action.label,
              contentStyle: styles.action,
            }
          }
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.aboveTabs}>
          {toast.text}
        </Snackbar>
      )}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  aboveTabs: { bottom: sizes.tabBar },
  action: { minHeight: sizes.target },
});

export default ToastProvider;
