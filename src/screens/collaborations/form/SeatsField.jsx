import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { Text } from '../../../components/display/Text';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { LIMITS } from '../../../constants/api';
import { getFieldError } from '../../../utils/validation';

const { minimum, maximum } = LIMITS.RoleInput.seats;

/** A stepper that cannot go below the `filled` seats. */
export function SeatsField({ name, filled }) {
  const { t } = useTranslation('collaborations');
  const { input, meta } = useField(name);
  const seats = input.value;
  return (
    <FieldFrame label={t('form.roles.seats')} error={getFieldError(meta)}>
      <View className="min-h-12 flex-row items-center justify-between rounded-control border border-border">
        <IconButton
          icon="minus"
          size={20}
          label={t('form.roles.removeSeat')}
          disabled={seats <= Math.max(minimum, filled)}
          onPress={() => input.onChange(seats - 1)}
        />
        <Text variant="bodyStrong" aria-live="polite">
          {seats}
        </Text>
        <IconButton
          icon="plus"
          size={20}
          label={t('form.roles.addSeat')}
          disabled={seats >= maximum}
          onPress={() => input.onChange(seats + 1)}
        />
      </View>
    </FieldFrame>
  );
}
