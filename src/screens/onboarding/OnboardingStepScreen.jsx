import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { FormError } from '../../components/forms/FormError';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { ScreenHeader } from '../../components/layout/Headers';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/layout/Screen';
import { StepProgress } from '../../components/layout/StepProgress';
import { SignOutHeader } from '../auth/SignOutHeader';
import { STEPS } from './steps';

export function OnboardingStepScreen({ navigation, route }) {
  const { stepIndex } = route.params;
  const { name, Fields } = STEPS[stepIndex];
  const nextStep = STEPS[stepIndex + 1];
  const { t } = useTranslation('onboarding');
  const form = useForm();

  async function submitStep() {
    if (nextStep && !form.getState().hasValidationErrors) {
      navigation.navigate(nextStep.name);
      return;
    }
    // With validation errors, submitting only reveals them.
    const submitErrors = await form.submit();
    const invalidStep = STEPS.find(step =>
      step.fieldNames.some(fieldName => submitErrors?.[fieldName]),
    );
    if (invalidStep) {
      navigation.popTo(invalidStep.name);
    }
  }

  return (
    <Screen>
      {stepIndex === 0 ? <SignOutHeader /> : <ScreenHeader />}
      <ScreenBody gap={16}>
        <StepProgress
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          title={t(`${name}.title`)}
          description={t(`${name}.description`)}
        />
        <Fields />
      </ScreenBody>
      <ScreenFooter>
        <FormError />
        <SubmitButton
          label={t(nextStep ? 'actions.continue' : 'finish')}
          onPress={submitStep}
        />
      </ScreenFooter>
    </Screen>
  );
}
