import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { useCopyText } from '../useCopyText';
import { useConfirmedDiscard } from './useConfirmedDiscard';

/** Text that exists only on this phone, with Copy and Discard. `reason` says why it is unsent. */
export function UnsentCard({
  text,
  reason,
  hasFailed,
  numberOfLines,
  onDiscard,
}) {
  const { t } = useTranslation('workspace');
  const copyText = useCopyText();
  const confirmDiscard = useConfirmedDiscard();
  const color = hasFailed ? 'error' : 'warning';

  return (
    <View
      className={`rounded-card border bg-surface px-4 pt-3 ${hasFailed ? 'border-error' : 'border-border'}`}
    >
      <Text numberOfLines={numberOfLines}>{text}</Text>
      <View className="mt-1.5 flex-row gap-1.5">
        <Icon
          name={hasFailed ? 'alert-circle-outline' : 'clock-outline'}
          size={18}
          color={color}
        />
        <Text variant="caption" color={color} className="flex-1">
          {reason}
        </Text>
      </View>
      <View className="-mr-2 flex-row justify-end gap-2">
        <Button
          variant="link"
          label={t('actions.copy')}
          onPress={() => copyText(text)}
        />
        <Button
          variant="dangerLink"
          label={t('actions.discard')}
          onPress={() => confirmDiscard(onDiscard)}
        />
      </View>
    </View>
  );
}
