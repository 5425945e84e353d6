import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-final-form';
import { Keyboard } from 'react-native';
import { withFormErrors } from '../../../utils/validation';
import { useEditor } from './EditorContext';
import { REQUIRED_FIELDS, validateValues } from './formValidation';
import { isBlankMilestone, isBlankRole, setFormValues } from './formValues';
import { findInvalidStepIndex, STEPS } from './steps';

// The roles step can be skipped. Publish then leads back to it.
const REQUIRED_TO_CONTINUE = REQUIRED_FIELDS.filter(name => name !== 'roles');

function removeBlankRows(form) {
  const { roles, milestones } = form.getState().values;
  setFormValues(form, {
    roles: roles.filter(role => !isBlankRole(role)),
    milestones: milestones.filter(milestone => !isBlankMilestone(milestone)),
  });
}

/** The handlers of a step's buttons. `pendingButton` is 'save' or 'finish' during a request. */
export function useStepSubmit(stepIndex) {
  const navigation = useNavigation();
  const form = useForm();
  const { isDraft, saveValues } = useEditor();
  const [pendingButton, setPendingButton] = useState(null);
  // Later steps are not mounted and cannot show a validation error, so the server checks them.
  const fieldNames = STEPS.slice(0, stepIndex + 1).flatMap(
    step => step.fieldNames,
  );

  function showStep(index) {
    const state = navigation.getState();
    const routes = STEPS.slice(0, index + 1).map(
      ({ name }, routeIndex) => state.routes[routeIndex] ?? { name },
    );
    navigation.reset({ index, routes });
  }

  async function submitForm({ button = null, requiredNames, onSubmit }) {
    if (form.getState().submitting) {
      return;
    }
    Keyboard.dismiss();
    removeBlankRows(form);
    form.setConfig('validate', values =>
      validateValues(values, { fieldNames, requiredNames }),
    );
    form.setConfig('onSubmit', onSubmit);
    setPendingButton(button);
    await form.submit();
    setPendingButton(null);
    const invalidIndex = findInvalidStepIndex(form.getState());
    if (invalidIndex !== -1 && invalidIndex !== stepIndex) {
      showStep(invalidIndex);
    }
  }

  function saveForm(button, { shouldPublish }) {
    return submitForm({
      button,
      requiredNames: isDraft && !shouldPublish ? [] : REQUIRED_FIELDS,
      onSubmit: withFormErrors(values => saveValues(values, { shouldPublish })),
    });
  }

  return {
    pendingButton,
    goToNextStep: () =>
      submitForm({
        requiredNames: REQUIRED_TO_CONTINUE,
        onSubmit: () => navigation.navigate(STEPS[stepIndex + 1].name),
      }),
    saveChanges: () => saveForm('save', { shouldPublish: false }),
    finishForm: () => saveForm('finish', { shouldPublish: isDraft }),
  };
}
