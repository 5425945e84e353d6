import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteAccount } from '../../api/account';
import { useCurrentMember } from '../../api/currentMember';
import { Button } from '../../components/controls/Button';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { useConfirm } from '../../components/feedback/ConfirmProvider';
import { ErrorNotice, Notice } from '../../components/feedback/Notice';
import { useToast } from '../../components/feedback/ToastProvider';
import { Card, RowGroup } from '../../components/layout/Card';
import { PageTitle, ScreenHeader } from '../../components/layout/Headers';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/layout/Screen';

const CONSEQUENCE_ICONS = {
  profile: 'account-remove-outline',
  collaborations: 'close-circle-outline',
  content: 'comment-text-outline',
  email: 'email-outline',
};

function Consequences({ erasesText }) {
  const { t } = useTranslation('settings');
  const context = erasesText ? 'erased' : undefined;
  return (
    <Card className="gap-3">
      {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
        <View key={name} className="flex-row gap-3">
          <Icon name={icon} color="muted" />
          <Text className="flex-1">
            {t(`deletion.consequences.${name}`, { context })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const { plan } = useCurrentMember();
  const [eraseText, setEraseText] = useState(false);
  const confirmAction = useConfirm();
  const showToast = useToast();
  const deletion = useDeleteAccount({
    onSuccess: () => showToast(t('deletion.done')),
  });

  async function deleteAccount() {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ eraseText });
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} />
      <ScreenBody>
        <PageTitle
          title={t('deletion.heading')}
          description={t('deletion.description')}
        />
        {plan !== 'free' && (
          <Notice
            tone="warning"
            icon="credit-card-outline"
            message={t('deletion.billing')}
          />
        )}
        <Consequences erasesText={eraseText} />
        <RowGroup>
          <SwitchRow
            label={t('deletion.eraseText')}
            description={t('deletion.eraseTextDescription')}
            value={eraseText}
            onChange={setEraseText}
          />
        </RowGroup>
        {plan === 'free' && (
          <Notice
            tone="neutral"
            icon="credit-card-outline"
            message={t('deletion.billingIfAny')}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        {deletion.error && <ErrorNotice message={deletion.error.message} />}
        <Button
          variant="danger"
          label={t('deletion.submit')}
          isBusy={deletion.isPending}
          onPress={deleteAccount}
        />
      </ScreenFooter>
    </Screen>
  );
}
