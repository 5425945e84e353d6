import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useCurrentMemberQuery } from '../api/currentMember';
import { RealtimeProvider } from '../api/RealtimeProvider';
import { Logo } from '../components/display/Logo';
import { QueryFallback } from '../components/feedback/QueryState';
import { Screen } from '../components/layout/Screen';
import { OnboardingFlow } from '../screens/onboarding/OnboardingFlow';
import { PurchaseObserver } from '../screens/plans/PurchaseObserver';
import { MainStack } from './MainStack';

function LaunchLogo() {
  return (
    <View className="flex-1 items-center justify-center">
      <Logo size={96} />
    </View>
  );
}

export function SignedInRoot({ pendingLink }) {
  const memberQuery = useCurrentMemberQuery();

  if (!memberQuery.data) {
    return (
      <Screen>
        <QueryFallback query={memberQuery} skeleton={<LaunchLogo />} />
      </Screen>
    );
  }
  if (!memberQuery.data.isOnboarded) {
    return <OnboardingFlow />;
  }
  return (
    <RealtimeProvider>
      <PurchaseObserver />
      {/* Sheets render here, inside the member's query, navigation and socket contexts. */}
      <Portal.Host>
        <MainStack pendingLink={pendingLink} />
      </Portal.Host>
    </RealtimeProvider>
  );
}
