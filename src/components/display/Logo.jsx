import Svg, { Circle, Rect } from 'react-native-svg';
import { LOGO_COLORS } from '../../constants/tokens';

export function Logo({ size = 60 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={LOGO_COLORS.background} />
      <Rect
        x={13}
        y={15}
        width={24}
        height={11}
        rx={5.5}
        fill={LOGO_COLORS.letter}
      />
      <Circle cx={45.5} cy={20.5} r={5.5} fill={LOGO_COLORS.dot} />
      <Rect
        x={26.5}
        y={29}
        width={11}
        height={22}
        rx={5.5}
        fill={LOGO_COLORS.letter}
      />
    </Svg>
  );
}
