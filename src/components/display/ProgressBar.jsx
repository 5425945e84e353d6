import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

/** Decorative: show the same figures as text beside it. */
export function ProgressBar({ value, max, color = 'primary' }) {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
