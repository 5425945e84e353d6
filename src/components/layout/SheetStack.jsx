import { createContext, useContext, useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

const SheetIdsContext = createContext();
const SetSheetIdsContext = createContext();

/** Tracks the open sheets, from the lowest to the topmost. */
export function SheetStackProvider({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  return (
    <SetSheetIdsContext value={setSheetIds}>
      <SheetIdsContext value={sheetIds}>{children}</SheetIdsContext>
    </SetSheetIdsContext>
  );
}

export function useHasOpenSheet() {
  return useContext(SheetIdsContext).length > 0;
}

/** Counts the caller as an open sheet while it is mounted. `isCovered` means a later one is open. */
export function useSheetRegistration() {
  const id = useId();
  const sheetIds = useContext(SheetIdsContext);
  const setSheetIds = useContext(SetSheetIdsContext);

  useEffect(() => {
    setSheetIds(ids => [...ids, id]);
    return () => setSheetIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setSheetIds]);

  return { isCovered: sheetIds.slice(0, -1).includes(id) };
}

/** Hides `children` from screen readers while `isCovered`. Paper's Modal does not on Android. */
export function CoverableView({ isCovered, children }) {
  return (
    // Without `collapsable`, a change of `isCovered` would reparent the native views.
    <View
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      collapsable={false}
      className="flex-1"
    >
      {children}
    </View>
  );
}

/** Renders the sheets that `children` open above them, inside the contexts around this host. */
export function SheetHost({ children }) {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <Portal.Host>
      <CoverableView isCovered={hasOpenSheet}>{children}</CoverableView>
    </Portal.Host>
  );
}
