import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FormikValues } from 'formik';

import { Form, FormError, SubmitButton } from './Form';
import type { FormState, FormStatus } from './useForm';
import { useConfirmation } from '../Confirmation';
import { Screen, type ScreenProps } from '../Screen';

/** Asks before the user leaves the screen while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you’ve entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

type FormScreenProps<Values extends FormikValues> = Omit<ScreenProps, 'footer' | 'scroll'> & {
  form: FormState<Values>;
  submitLabel: string;
};

/** A Screen that holds one form, with its submit button above the keyboard. */
export function FormScreen<Values extends FormikValues>({
  form,
  submitLabel,
  ...screenProps
}: FormScreenProps<Values>) {
  const status: FormStatus<Values> | undefined = form.status;
  useDiscardGuard(form.dirty && !form.isSubmitting && status?.savedValues !== form.values);

  return (
    <Form form={form}>
      <Screen
        footer={
          <>
            <FormError />
            <SubmitButton label={submitLabel} />
          </>
        }
        {...screenProps}
      />
    </Form>
  );
}
