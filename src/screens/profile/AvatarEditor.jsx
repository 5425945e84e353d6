import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetAvatar } from '../../api/account';
import { useCurrentMember } from '../../api/currentMember';
import { Button } from '../../components/controls/Button';
import { Avatar } from '../../components/display/Avatar';
import { ErrorNotice } from '../../components/feedback/Notice';
import { useToast } from '../../components/feedback/ToastProvider';
import { useServices } from '../../services/ServicesContext';

/** Saves the photo at once, apart from the form around it. */
export function AvatarEditor() {
  const { t } = useTranslation('profile');
  const member = useCurrentMember();
  const { imagePicker } = useServices();
  const setAvatar = useSetAvatar();
  const showToast = useToast();

  async function replacePhoto() {
    const photo = await imagePicker.pickPhoto().catch(() => {
      throw new Error(t('photo.unavailable'));
    });
    if (photo) {
      await setAvatar.mutateAsync(photo);
      showToast(t('photo.saved'));
    }
  }

  async function removePhoto() {
    await setAvatar.mutateAsync(null);
    showToast(t('photo.removed'));
  }

  const change = useMutation({ mutationFn: applyChange => applyChange() });
  const isRemoving = setAvatar.variables === null;

  return (
    <View className="gap-1">
      <View className="items-center">
        <Avatar member={member} size={96} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button
          variant="link"
          label={t(member.avatarUrl ? 'photo.change' : 'photo.add')}
          isBusy={setAvatar.isPending && !isRemoving}
          onPress={() => change.mutate(replacePhoto)}
        />
        {member.avatarUrl && (
          <Button
            variant="dangerLink"
            label={t('photo.remove')}
            isBusy={setAvatar.isPending && isRemoving}
            onPress={() => change.mutate(removePhoto)}
          />
        )}
      </View>
      {change.error && <ErrorNotice message={change.error.message} />}
    </View>
  );
}
