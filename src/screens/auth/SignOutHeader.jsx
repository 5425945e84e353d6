import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Logo } from '../../components/display/Logo';
import { useSignOut } from './useSignOut';

/** The header of a signed-in screen from which Settings cannot be reached. */
export function SignOutHeader() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <View className="min-h-14 flex-row items-center justify-between pl-5 pr-3">
      <Logo size={32} />
      <Button variant="link" label={t('actions.signOut')} onPress={signOut} />
    </View>
  );
}
