import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONTS, GUTTER, RADII } from '../../constants/tokens';
import { useTheme } from '../../theme/ThemeProvider';
import { useToastClearance } from '../feedback/ToastProvider';

const HEIGHT = 56;
const BOTTOM_MARGIN = 16;
// FAB has no label style, so the font of a primary Button is passed through its theme.
const LABEL_THEME = {
  fonts: {
    labelLarge: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  },
};

/** The main action of a tab's screen. */
export function FloatingButton({ label, icon, onPress }) {
  const { colors } = useTheme();
  const tabBarHeight = useBottomTabBarHeight() - useSafeAreaInsets().bottom;
  useToastClearance(tabBarHeight + BOTTOM_MARGIN + HEIGHT);
  return (
    <FAB
      label={label}
      icon={icon}
      onPress={onPress}
      color={colors.onPrimary}
      theme={LABEL_THEME}
      labelMaxFontSizeMultiplier={1.6}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: BOTTOM_MARGIN,
    borderRadius: RADII.card,
  },
});
