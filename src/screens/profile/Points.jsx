import { Text } from '../../components/display/Text';
import { formatPoints } from './formatting';

export function Points({ points }) {
  const color = { 1: 'success', 0: 'muted', '-1': 'error' }[Math.sign(points)];
  return (
    <Text variant="heading" color={color}>
      {formatPoints(points)}
    </Text>
  );
}
