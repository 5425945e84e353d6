import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../display/Text';

export function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <Text variant="caption" color="error" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}

/** The label and `labelNote` above a control, and its error or hint and its counter below. */
export function FieldFrame({
  label,
  labelNote,
  error,
  hint,
  counter,
  children,
}) {
  return (
    <View className="gap-1.5">
      {Boolean(label) && (
        <View className="flex-row gap-3">
          <Text variant="label" className="flex-1">
            {label}
          </Text>
          {Boolean(labelNote) && (
            <Text variant="caption" color="muted">
              {labelNote}
            </Text>
          )}
        </View>
      )}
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
