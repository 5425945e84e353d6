import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { ErrorNotice, Notice } from '../../components/feedback/Notice';
import { ScreenFooter } from '../../components/layout/Screen';
import { useServices } from '../../services/ServicesContext';

const NOTICE_STYLES = {
  cancelled: { tone: 'neutral' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  nothingToRestore: { tone: 'neutral' },
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
  otherStore: { tone: 'primary' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  storeError: { tone: 'error', icon: 'alert-circle-outline' },
  storeUnavailable: { tone: 'warning', icon: 'store-off-outline' },
  unconfirmed: { tone: 'warning', icon: 'clock-outline' },
};

function PlansNotice({ notice: { name, message, store } }) {
  const { t } = useTranslation('plans');
  const { billing } = useServices();
  if (message) {
    return <ErrorNotice message={message} />;
  }
  const values = { store: t(`stores.${store ?? billing.store}`) };
  return (
    <Notice
      {...NOTICE_STYLES[name]}
      title={t(`notices.${name}.title`, values)}
      message={t(`notices.${name}.message`, values)}
    />
  );
}

function LegalLink({ page }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('Legal', { page })}
      className="min-h-11 min-w-11 items-center justify-center px-1 active:opacity-60"
    >
      <Text variant="caption" color="muted" className="underline">
        {t(`legal.${page}`)}
      </Text>
    </Pressable>
  );
}

/** `action` holds Button props. `notice` is an outcome of `usePlanActions`, or a store state. */
export function PlansFooter({ notice, action, isBuying }) {
  const { t } = useTranslation('plans');
  return (
    <ScreenFooter>
      {notice && <PlansNotice notice={notice} />}
      <Button {...action} />
      <View className="-my-2 flex-row flex-wrap items-center justify-center">
        {isBuying && (
          <Text variant="caption" color="muted">
            {t('renewsUntilCancelled')}
          </Text>
        )}
        <LegalLink page="terms" />
        <Text variant="caption" color="muted" aria-hidden>
          ·
        </Text>
        <LegalLink page="privacy" />
      </View>
    </ScreenFooter>
  );
}
