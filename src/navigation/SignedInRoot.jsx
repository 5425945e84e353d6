import { View } from 'react-native';
import { useCurrentMemberQuery } from '../api/currentMember';
import { RealtimeProvider } from '../api/RealtimeProvider';
import { Logo } from '../components/display/Logo';
import { QueryFallback } from '../components/feedback/QueryState';
import { Screen } from '../components/layout/Screen';
import { SheetHost } from '../components/layout/SheetStack';
import { SignOutHeader } from '../screens/auth/SignOutHeader';
import { MyCollaborationsLoader } from '../screens/collaborations/mine/MyCollaborationsLoader';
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
        {(memberQuery.isError || memberQuery.isPaused) && <SignOutHeader />}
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
      <MyCollaborationsLoader />
      {/* Sheets render here, inside the member's query, navigation and socket contexts. */}
      <SheetHost>
        <MainStack pendingLink={pendingLink} />
      </SheetHost>
    </RealtimeProvider>
  );
}
