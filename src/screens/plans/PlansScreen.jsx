import { useTranslation } from 'react-i18next';
import { useBillingStatus } from '../../api/billing';
import { Button } from '../../components/controls/Button';
import {
  hasUsableData,
  QueryState,
} from '../../components/feedback/QueryState';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { PlanPicker } from './PlanPicker';
import { usePlanActions } from './usePlanActions';

const LIMIT_NAMES = {
  collaborations: 'activeCollaborations',
  applications: 'pendingApplications',
};

/** With the `limit` parameter, a purchase returns to the draft or pitch that reached it. */
export function PlansScreen({ route }) {
  const { t } = useTranslation('plans');
  const limitName = LIMIT_NAMES[route.params?.limit];
  const closeScreen = useCloseScreen();
  const statusQuery = useBillingStatus();
  const actions = usePlanActions({
    currentProductId: statusQuery.data?.subscription?.product.id,
    onPlanActive: () => limitName && closeScreen(),
  });

  return (
    <Screen>
      <ScreenHeader isModal>
        {/* The outcome of restoring shows in the footer, which needs the status. */}
        {hasUsableData(statusQuery) && (
          <Button
            variant="link"
            label={t('restore')}
            isBusy={actions.busyAction === 'restore'}
            onPress={actions.restorePurchases}
          />
        )}
      </ScreenHeader>
      <QueryState query={statusQuery}>
        {status => (
          <PlanPicker status={status} limitName={limitName} actions={actions} />
        )}
      </QueryState>
    </Screen>
  );
}
