import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Form } from 'react-final-form';
import { useUpdateCurrentMember } from '../../api/currentMember';
import { withFormErrors } from '../../utils/validation';
import { OnboardingStepScreen } from './OnboardingStepScreen';
import { STEPS } from './steps';

const Stack = createNativeStackNavigator();

/** One form across a stack of steps, so Back keeps what was typed. */
export function OnboardingFlow() {
  const updateMember = useUpdateCurrentMember();
  return (
    <Form onSubmit={withFormErrors(updateMember.mutateAsync)} subscription={{}}>
      {() => (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {STEPS.map((step, stepIndex) => (
            <Stack.Screen
              key={step.name}
              name={step.name}
              component={OnboardingStepScreen}
              initialParams={{ stepIndex }}
            />
          ))}
        </Stack.Navigator>
      )}
    </Form>
  );
}
