import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconTile } from '../../../components/display/IconTile';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { canManage } from '../permissions';
import { useLifecycleActions } from '../useLifecycleActions';

const STEP_STYLES = {
  recruit: { icon: 'account-search', tone: 'primary' },
  start: { icon: 'play', tone: 'success' },
  complete: { icon: 'flag-checkered', tone: 'accent' },
};

function getNextStep({ status, team }) {
  if (status === 'in_progress') {
    return 'complete';
  }
  return team.length > 0 ? 'start' : 'recruit';
}

export function OwnerNextStep({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const actions = useLifecycleActions(collaboration);
  if (!canManage(collaboration)) {
    return null;
  }
  const step = getNextStep(collaboration);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...STEP_STYLES[step]} />
        <View className="flex-1">
          <Text variant="bodyStrong">{t(`detail.next.${step}.title`)}</Text>
          <Text variant="caption" color="muted">
            {t(`detail.next.${step}.message`)}
          </Text>
        </View>
      </View>
      {step !== 'recruit' && (
        <Button
          variant="secondary"
          isCompact
          label={t(`lifecycle.${step}.label`)}
          isBusy={actions.pendingAction === step}
          onPress={actions[step]}
        />
      )}
    </Card>
  );
}
