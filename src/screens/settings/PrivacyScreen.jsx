import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpdatePrivacy } from '../../api/account';
import { useCurrentMember } from '../../api/currentMember';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Text } from '../../components/display/Text';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { RowGroup } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { ENUMS } from '../../constants/api';

/** Saves on each press, and shows the new value while saving. */
function VisibilityRow({ field }) {
  const { t } = useTranslation('settings');
  const { privacy } = useCurrentMember();
  const update = useUpdatePrivacy();
  const label = t(`profile:fields.${field}`);
  return (
    <View className="py-3">
      <FieldFrame
        label={label}
        error={
          update.error &&
          t('privacy.notSaved', { reason: update.error.message })
        }
      >
        <SegmentedControl
          label={label}
          options={ENUMS.Visibility.map(value => ({
            value,
            label: t(`visibility.${value}`),
          }))}
          value={(update.isPending ? update.variables : privacy)[field]}
          onChange={visibility => update.mutate({ [field]: visibility })}
        />
      </FieldFrame>
    </View>
  );
}

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <ScreenBody>
        <Text color="muted">{t('privacy.description')}</Text>
        <RowGroup>
          {ENUMS.PrivacyField.map(field => (
            <VisibilityRow key={field} field={field} />
          ))}
        </RowGroup>
        <Button
          variant="secondary"
          icon="eye"
          label={t('privacy.preview')}
          onPress={() => navigation.navigate('ProfilePreview')}
        />
        <Text variant="caption" color="muted">
          {t('privacy.note')}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
