import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** Puts its children at the two ends of a line. With large text they wrap instead of shrinking. */
export function SplitRow({ className = '', children }) {
  const wrapClass = useIsLargeText() ? 'flex-wrap' : 'flex-nowrap';
  return (
    <View
      className={`flex-row items-center justify-between ${wrapClass} ${className}`}
    >
      {children}
    </View>
  );
}
