import { View } from 'react-native';
import { Text } from '../display/Text';

export function FieldError({ message }) {
  return (
    <Text variant="caption" color="error" role="alert">
      {message}
    </Text>
  );
}

/** The label above a control, and its error or hint and its counter below. */
export function FieldFrame({ label, error, hint, counter, children }) {
  return (
    <View className="gap-1.5">
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            )}
          </View>
          {Boolean(counter) && (
            <Text variant="caption" color="muted">
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
