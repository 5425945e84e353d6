import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { RADII } from '../../constants/tokens';

// Clears the tab bar or a ScreenFooter.
const BOTTOM_OFFSET = 76;
const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

const ToastContext = createContext();

export function ToastProvider({ children }) {
  const [toast, setToast] = useState({ id: 0 });
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );

  const showToast = useCallback(
    (message, action) =>
      setToast(({ id }) => ({ id: id + 1, message, action })),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {Boolean(toast.message) && (
        <Snackbar
          key={toast.id}
          visible
          action={toast.action}
          duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          onDismiss={() => setToast(({ id }) => ({ id }))}
          pointerEvents={toast.action ? 'box-none' : 'none'}
          wrapperStyle={{ bottom: keyboardHeight + BOTTOM_OFFSET }}
          style={styles.snackbar}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message, action)`. The optional `action` is `{label, onPress}`. */
export function useToast() {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: RADII.control, marginHorizontal: 12 },
});
