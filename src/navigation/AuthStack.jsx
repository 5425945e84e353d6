import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { RequestCodeScreen } from '../screens/auth/RequestCodeScreen';
import { SignInAttemptProvider } from '../screens/auth/SignInAttempt';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';

const Stack = createNativeStackNavigator();

export function AuthStack() {
  return (
    <SignInAttemptProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </SignInAttemptProvider>
  );
}
