import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../../constants/tokens';
import { useToastClearance } from '../feedback/ToastProvider';

// Keeps the focused field, its message and one row of suggestions above a ScreenFooter.
const FOCUSED_FIELD_CLEARANCE = 160;

/** The root of every screen. It keeps content clear of the status bar. */
export function Screen({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** Scrolling content with the gutter. It keeps the focused field above the keyboard. */
export function ScreenBody({ gap = GAP, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={[
        styles.bodyContent,
        { gap, paddingBottom: bottom + GUTTER },
      ]}
      {...props}
    />
  );
}

/** The bar for a screen's main action. It stays above the keyboard and the home indicator. */
export function ScreenFooter({ children }) {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height - bottom);
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className="gap-2 border-t border-border bg-surface px-5 pt-3"
        style={{ paddingBottom: bottom + GAP }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  bodyContent: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4 },
});
