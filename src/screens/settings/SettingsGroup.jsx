import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ListRow } from '../../components/controls/ListRow';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { useToast } from '../../components/feedback/ToastProvider';
import { RowGroup } from '../../components/layout/Card';

export function SettingsGroup({ title, children }) {
  return (
    <View className="gap-2">
      <Text variant="label" color="muted" role="heading">
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

/** Opens the route `to`. */
export function LinkRow({ to, params, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      trailing={<Icon name="chevron-right" color="muted" />}
      onPress={() => navigation.navigate(to, params)}
      {...props}
    />
  );
}

/** Runs the async `action`, with progress, and shows its error as a toast. */
export function ActionRow({ action, ...props }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: error => showToast(error.message),
  });
  return (
    <ListRow
      trailing={
        isPending && (
          <ActivityIndicator size={18} aria-label={t('states.loading')} />
        )
      }
      onPress={() => !isPending && mutate()}
      {...props}
    />
  );
}
