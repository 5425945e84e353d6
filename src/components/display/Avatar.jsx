import { Image, View } from 'react-native';
import { getApiUrl } from '../../api/client';
import { useTone } from '../../theme/ThemeProvider';
import { getInitials } from '../../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = ['primary', 'success', 'accent', 'warning'];

function getMemberTone({ isDeleted, displayName }) {
  const codeSum = [...displayName].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return isDeleted ? 'neutral' : TONES[codeSum % TONES.length];
}

/** Decorative: show or announce the member's name beside it. */
export function Avatar({ member, size = 40 }) {
  const { color, background } = useTone(getMemberTone(member));
  const fontSize = Math.max(10, size * 0.36);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={[background, { width: size, height: size }]}
    >
      {member.isDeleted ? (
        <Icon name="account" size={size * 0.6} color={color} />
      ) : (
        <Text
          variant="label"
          color={color}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {getInitials(member.displayName)}
        </Text>
      )}
      {member.avatarUrl && (
        <Image
          source={{ uri: getApiUrl(member.avatarUrl) }}
          className="absolute"
          style={{ width: size, height: size }}
        />
      )}
    </View>
  );
}
