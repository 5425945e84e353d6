import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';

export function DiscoverScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Discover')} />
    </Screen>
  );
}
