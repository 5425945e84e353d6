import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Notice';
import { FieldError } from '../../../components/forms/FieldFrame';
import { FormError } from '../../../components/forms/FormError';
import { useConfirmDiscard } from '../../../components/forms/LeaveGuard';
import { ScreenHeader } from '../../../components/layout/Headers';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../../components/layout/Screen';
import { StepProgress } from '../../../components/layout/StepProgress';
import { useEditor } from './EditorContext';
import { findInvalidStepIndex, STEPS } from './steps';
import { useStepSubmit } from './useStepSubmit';

function RestoredWorkBanner() {
  const { t } = useTranslation('collaborations');
  const { discardChanges } = useEditor();
  const confirmDiscard = useConfirmDiscard();
  return (
    <View className="mb-2">
      <Banner
        tone="primary"
        icon="history"
        message={t('form.restored')}
        action={{
          label: t('actions.discard'),
          onPress: async () => (await confirmDiscard()) && discardChanges(),
        }}
      />
    </View>
  );
}

/** Explains a refused press when the invalid field may be scrolled out of view. */
function InvalidStepHint({ stepIndex }) {
  const { t } = useTranslation('collaborations');
  const { submitFailed, errors } = useFormState({
    subscription: { submitFailed: true, errors: true },
  });
  return submitFailed && findInvalidStepIndex({ errors }) === stepIndex ? (
    <FieldError message={t('form.errors.step')} />
  ) : null;
}

export function FormStepScreen({ navigation, route }) {
  const { stepIndex } = route.params;
  const { name, Fields } = STEPS[stepIndex];
  const { t } = useTranslation('collaborations');
  const { title, isDraft, isRestored, closeEditor } = useEditor();
  const { pendingButton, goToNextStep, saveChanges, finishForm } =
    useStepSubmit(stepIndex);
  const isLastStep = stepIndex === STEPS.length - 1;
  const finishLabel = t(isDraft ? 'form.publish' : 'form.saveChanges');

  return (
    <Screen>
      <ScreenHeader isModal title={title} onBack={closeEditor}>
        <Button
          variant="link"
          label={t(isDraft ? 'form.saveDraft' : 'actions.save')}
          isBusy={pendingButton === 'save'}
          onPress={saveChanges}
        />
      </ScreenHeader>
      {isRestored && stepIndex === 0 && <RestoredWorkBanner />}
      <ScreenBody gap={16}>
        <StepProgress
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          title={t(`form.steps.${name}`)}
        />
        <Fields />
      </ScreenBody>
      <ScreenFooter>
        <FormError />
        <InvalidStepHint stepIndex={stepIndex} />
        <View className="flex-row gap-3">
          {stepIndex > 0 && (
            <Button
              variant="secondary"
              label={t('actions.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View className="flex-1">
            <Button
              label={isLastStep ? finishLabel : t('form.next')}
              isBusy={pendingButton === 'finish'}
              onPress={isLastStep ? finishForm : goToNextStep}
            />
          </View>
        </View>
      </ScreenFooter>
    </Screen>
  );
}
