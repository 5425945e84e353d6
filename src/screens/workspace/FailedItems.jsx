import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { useConfirm } from '../../components/feedback/ConfirmProvider';
import { isMessageItem, removeItem } from '../../store/offlineQueue';
import { useCopyText } from './useCopyText';

/** `items` are the refused changes to one task, or one refused message. */
function FailureCard({ items }) {
  const { t } = useTranslation('workspace');
  const dispatch = useDispatch();
  const confirmAction = useConfirm();
  const copyText = useCopyText();
  const [firstItem] = items;
  const { text } = items.at(-1);

  async function discardItems() {
    const isConfirmed = await confirmAction({
      title: t('queue.discardTitle'),
      message: t('queue.discardMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      items.forEach(item => dispatch(removeItem(item.id)));
    }
  }

  return (
    <View className="rounded-card border border-error bg-surface px-4 pt-3">
      <Text selectable>{text}</Text>
      <View className="mt-1.5 flex-row gap-1.5">
        <Icon name="alert-circle-outline" size={18} color="error" />
        <Text variant="caption" color="error" className="flex-1">
          {t(isMessageItem(firstItem) ? 'queue.notSent' : 'queue.notSaved', {
            reason: firstItem.error,
          })}
        </Text>
      </View>
      <View className="-mr-2 flex-row justify-end gap-2">
        <Button
          variant="link"
          label={t('actions.copy')}
          onPress={() => copyText(text)}
        />
        <Button
          variant="link"
          label={t('actions.discard')}
          onPress={discardItems}
        />
      </View>
    </View>
  );
}

/** Shows the queued `items` that the server refused. */
export function FailedItems({ items }) {
  const failedItems = items.filter(item => item.error);
  const clientIds = new Set(failedItems.map(item => item.payload.clientId));
  return [...clientIds].map(clientId => (
    <FailureCard
      key={clientId}
      items={failedItems.filter(item => item.payload.clientId === clientId)}
    />
  ));
}
