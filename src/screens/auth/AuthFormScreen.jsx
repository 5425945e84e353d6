import { Form } from 'react-final-form';
import { FormError } from '../../components/forms/FormError';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { PageTitle, ScreenHeader } from '../../components/layout/Headers';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/layout/Screen';
import { withFormErrors } from '../../utils/validation';

/** The layout of the screens after Sign-in. `children(form)` returns the fields. */
export function AuthFormScreen({
  title,
  description,
  submitLabel,
  initialValues,
  onSubmit,
  children,
}) {
  return (
    <Screen>
      <ScreenHeader />
      <Form initialValues={initialValues} onSubmit={withFormErrors(onSubmit)}>
        {({ form }) => (
          <>
            <ScreenBody gap={16}>
              <PageTitle title={title} description={description} />
              {children(form)}
            </ScreenBody>
            <ScreenFooter>
              <FormError />
              <SubmitButton label={submitLabel} />
            </ScreenFooter>
          </>
        )}
      </Form>
    </Screen>
  );
}
