import { View } from 'react-native';
import { useTone } from '../../theme/ThemeProvider';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary', size = 40 }) {
  const { color, background } = useTone(tone);
  return (
    <View
      className="items-center justify-center rounded-control"
      style={[background, { width: size, height: size }]}
    >
      <Icon name={icon} size={size * 0.55} color={color} />
    </View>
  );
}
