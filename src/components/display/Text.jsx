import { Text as NativeText } from 'react-native';
import { TEXT_STYLES } from '../../constants/tokens';
import { useTheme } from '../../theme/ThemeProvider';

const HEADING_VARIANTS = ['display', 'title'];
const MAX_HEADING_SCALE = 1.5;

/** `variant` is a key of TEXT_STYLES, and `color` a palette token. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : undefined}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
