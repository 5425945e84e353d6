import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createForm } from 'final-form';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { EditorContext } from './EditorContext';
import { FormStepScreen } from './FormStepScreen';
import { setFormValues } from './formValues';
import { STEPS } from './steps';
import { UnsavedWorkGuard } from './UnsavedWorkGuard';
import { useSaveValues } from './useSaveValues';

const Stack = createNativeStackNavigator();

// Each button sets its own handler, in useStepSubmit.
function ignoreSubmit() {}

// Not `initialValues`: react-final-form resets a field to its initial value whenever it remounts.
function createFilledForm(values) {
  const form = createForm({ onSubmit: ignoreSubmit });
  setFormValues(form, values);
  return form;
}

/** One form across a stack of steps. Without `collaboration` it creates one. */
export function CollaborationEditor({ collaboration, unsavedWork }) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const { saved, saveValues, discardRestoredWork } = useSaveValues(
    collaboration,
    unsavedWork,
  );
  const [form] = useState(() =>
    createFilledForm({ ...saved.values, ...unsavedWork?.changes }),
  );
  const isDraft = !collaboration || collaboration.status === 'draft';
  const editTitle = t(isDraft ? 'form.draftTitle' : 'form.editTitle');

  const editor = {
    title: collaboration ? editTitle : t('form.newTitle'),
    isDraft,
    isStarted: collaboration?.status === 'in_progress',
    isRestored: Boolean(saved.restoredBase),
    saveValues,
    closeEditor: () => navigation.goBack(),
    discardChanges: () => {
      setFormValues(form, saved.values);
      discardRestoredWork();
    },
  };

  return (
    <EditorContext value={editor}>
      <Form form={form} onSubmit={ignoreSubmit} subscription={{}}>
        {() => (
          <>
            <UnsavedWorkGuard saved={saved} />
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {STEPS.map((step, stepIndex) => (
                <Stack.Screen
                  key={step.name}
                  name={step.name}
                  component={FormStepScreen}
                  initialParams={{ stepIndex }}
                />
              ))}
            </Stack.Navigator>
          </>
        )}
      </Form>
    </EditorContext>
  );
}
