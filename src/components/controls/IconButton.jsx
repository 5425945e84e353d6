import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { MIN_TOUCH_TARGET } from '../../constants/tokens';
import { useTheme } from '../../theme/ThemeProvider';

/** `label` is read by screen readers. `color` and `background` are palette tokens. */
export function IconButton({
  label,
  color = 'text',
  background,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <PaperIconButton
      accessibilityLabel={label}
      iconColor={colors[color]}
      containerColor={colors[background]}
      style={[styles.button, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET / 2,
    margin: 0,
  },
});
