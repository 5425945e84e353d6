import { useTranslation } from 'react-i18next';
import { createExportUrl } from '../../api/account';
import { useLogOutOtherDevices } from '../../api/auth';
import { useConfirm } from '../../components/feedback/ConfirmProvider';
import { useToast } from '../../components/feedback/ToastProvider';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { ActionRow, LinkRow, SettingsGroup } from './SettingsGroup';

export function AccountGroup({ member }) {
  const { t } = useTranslation('settings');
  const openUrl = useOpenUrl();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const logOutOtherDevices = useLogOutOtherDevices();

  async function signOutOtherDevices() {
    const isConfirmed = await confirmAction({
      title: t('otherDevices.title'),
      message: t('otherDevices.message'),
      confirmLabel: t('otherDevices.confirm'),
    });
    if (isConfirmed) {
      await logOutOtherDevices.mutateAsync();
      showToast(t('otherDevices.done'));
    }
  }

  return (
    <SettingsGroup title={t('groups.account')}>
      <LinkRow
        to="Plans"
        icon="star-four-points-outline"
        label={t('plans')}
        description={t(`planNames.${member.plan}`)}
      />
      <LinkRow
        to="ChangePassword"
        icon="key-outline"
        label={t(member.hasPassword ? 'password.change' : 'password.set')}
      />
      <ActionRow
        icon="cellphone-remove"
        label={t('otherDevices.label')}
        action={signOutOtherDevices}
      />
      <ActionRow
        icon="download-outline"
        label={t('export.label')}
        description={t('export.description')}
        action={async () => openUrl(await createExportUrl())}
      />
    </SettingsGroup>
  );
}
