import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useHasOpenSheet } from '../layout/SheetStack';

// Clears the tab bar.
const MIN_CLEARANCE = 60;
const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

const ToastContext = createContext();
const SetClearancesContext = createContext();

/** While a sheet is open, the toast moves to the top and has no action, so the sheet stays usable. */
function Toast({ message, action, clearance, onDismiss }) {
  const { top } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const hasOpenSheet = useHasOpenSheet();
  const shownAction = hasOpenSheet ? undefined : action;
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      action={shownAction}
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={onDismiss}
      pointerEvents={shownAction ? 'box-none' : 'none'}
      wrapperStyle={
        hasOpenSheet ? { top } : { bottom: keyboardHeight + clearance }
      }
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState({ id: 0 });
  const [clearances, setClearances] = useState([]);

  const showToast = useCallback(
    (message, action) =>
      setToast(({ id }) => ({ id: id + 1, message, action })),
    [],
  );

  return (
    <ToastContext value={showToast}>
      <SetClearancesContext value={setClearances}>
        {children}
      </SetClearancesContext>
      {Boolean(toast.message) && (
        <Toast
          key={toast.id}
          message={toast.message}
          action={toast.action}
          clearance={Math.max(
            MIN_CLEARANCE,
            ...clearances.map(({ height }) => height),
          )}
          onDismiss={() => setToast(({ id }) => ({ id }))}
        />
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message, action)`. The optional `action` is `{label, onPress}`. */
export function useToast() {
  return useContext(ToastContext);
}

/** Keeps toasts `height` above the bottom inset while the caller's screen is focused. */
export function useToastClearance(height) {
  const setClearances = useContext(SetClearancesContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      const clearance = { height };
      setClearances(clearances => [...clearances, clearance]);
      return () =>
        setClearances(clearances =>
          clearances.filter(other => other !== clearance),
        );
    }
  }, [height, isFocused, setClearances]);
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: RADII.control, marginHorizontal: 12 },
});
