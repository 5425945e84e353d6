import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../../theme/ThemeProvider';

/** A decorative Material Design icon. `color` is a palette token. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
