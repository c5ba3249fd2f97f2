import { FormikProvider, type FormikValues, getIn, useFormikContext } from 'formik';
import { createContext, type ReactNode, useEffect, useRef, useState } from 'react';

import type { FormState, FormStatus } from './useForm';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';

/** The mounted fields in mount order, each with a function that focuses or scrolls to it. */
export const FieldRegistryContext = createContext<Map<string, () => void> | null>(null);

type FormProps<Values extends FormikValues> = { form: FormState<Values>; children: ReactNode };

/** Connects fields to `form`, and moves to the first invalid field after a failed submission. */
export function Form<Values extends FormikValues>({ form, children }: FormProps<Values>) {
  const [fieldRegistry] = useState(() => new Map<string, () => void>());
  const { errors, isSubmitting, submitCount } = form;
  const handledSubmitCount = useRef(0);

  useEffect(() => {
    if (isSubmitting || handledSubmitCount.current === submitCount) return;
    handledSubmitCount.current = submitCount;
    const firstInvalidName = [...fieldRegistry.keys()].find((name) => getIn(errors, name));
    if (firstInvalidName) fieldRegistry.get(firstInvalidName)?.();
  }, [errors, fieldRegistry, isSubmitting, submitCount]);

  return (
    <FormikProvider value={form}>
      <FieldRegistryContext value={fieldRegistry}>{children}</FieldRegistryContext>
    </FormikProvider>
  );
}

/** The last submission's failure, when it belongs to no field. */
export function FormError() {
  const status: FormStatus | undefined = useFormikContext().status;
  return status?.errorMessage ? <Banner tone="error" message={status.errorMessage} /> : null;
}

export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'busy'>) {
  const { isSubmitting, submitForm } = useFormikContext();
  return <Button busy={isSubmitting} onPress={() => void submitForm()} {...props} />;
}
