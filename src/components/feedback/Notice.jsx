import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTone } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** A tinted message within a screen's content. `title` leads the sentence in bold. */
export function Notice({
  tone = 'primary',
  icon = 'information-outline',
  title,
  message,
}) {
  const { color, background } = useTone(tone);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row gap-2.5 rounded-control px-3.5 py-3"
      style={background}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" className="flex-1">
        {Boolean(title) && (
          <Text
            variant="label"
            color={tone === 'neutral' ? 'text' : color}
          >{`${title} `}</Text>
        )}
        {message}
      </Text>
    </View>
  );
}

export function ErrorNotice({ message }) {
  useAnnouncement(message);
  return <Notice tone="error" icon="alert-circle-outline" message={message} />;
}

/** A full-width strip under a header. `action` holds Button props. */
export function Banner({ tone = 'warning', icon, message, action }) {
  const { color, background } = useTone(tone);
  return (
    <View
      aria-live="polite"
      className="flex-row items-center gap-2 px-5"
      style={background}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} className="flex-1 py-2">
        {message}
      </Text>
      {action && (
        <View className="-mr-2">
          <Button variant="link" {...action} />
        </View>
      )}
    </View>
  );
}
