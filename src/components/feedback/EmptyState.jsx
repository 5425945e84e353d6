import { View } from 'react-native';
import { useTone } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

function IconCircle({ icon, tone }) {
  const { color, background } = useTone(tone);
  return (
    <View
      className="h-20 w-20 items-center justify-center rounded-full"
      style={background}
    >
      <Icon name={icon} size={38} color={color} />
    </View>
  );
}

/** `action` and `secondaryAction` hold Button props. `illustration` replaces the icon. */
export function EmptyState({
  icon,
  tone = 'primary',
  illustration,
  title,
  message,
  action,
  secondaryAction,
}) {
  return (
    <View className="grow items-center justify-center gap-2 px-5 py-8">
      <View className="mb-3">
        {illustration ?? <IconCircle icon={icon} tone={tone} />}
      </View>
      <Text variant="title" className="text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      )}
      {action && (
        <View className="mt-3 min-w-40 max-w-full">
          <Button {...action} />
        </View>
      )}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </View>
  );
}
