import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { GUTTER, RADII } from '../../constants/tokens';
import { useTheme } from '../../theme/ThemeProvider';

export function FloatingButton({ label, icon, onPress }) {
  const { colors } = useTheme();
  return (
    <FAB
      label={label}
      icon={icon}
      onPress={onPress}
      color={colors.onPrimary}
      labelMaxFontSizeMultiplier={1.6}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: 16,
    borderRadius: RADII.card,
  },
});
