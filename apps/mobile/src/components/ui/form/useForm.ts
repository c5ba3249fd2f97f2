import {
  type FormikConfig,
  type FormikHelpers,
  type FormikValues,
  getIn,
  setIn,
  useFormik,
} from 'formik';

import { ApiError, describeError } from '../../../services/api/errors';
import { reportError } from '../../../services/crashReports';

/** Formik's `status` after a submission. */
export type FormStatus<Values = unknown> = { errorMessage?: string; savedValues?: Values };

type FormConfig<Values> = FormikConfig<Values> & {
  /** Maps an API field name to a form field name, where they differ. */
  apiFieldNames?: Record<string, string>;
};

export type FormState<Values extends FormikValues> = ReturnType<typeof useFormik<Values>>;

/**
 * `useFormik` whose `onSubmit` may reject. The server's field errors appear under their fields,
 * and any other failure in `<FormError>`. The typed values stay.
 */
export function useForm<Values extends FormikValues>({
  onSubmit,
  apiFieldNames = {},
  ...config
}: FormConfig<Values>): FormState<Values> {
  const showFailure = (error: unknown, values: Values, helpers: FormikHelpers<Values>) => {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {})
      .map(([apiName, message]) => ({ name: apiFieldNames[apiName] ?? apiName, message }))
      .filter(({ name }) => getIn(values, name) !== undefined);

    if (fieldErrors.length === 0) {
      helpers.setStatus({ errorMessage: describeError(error) } satisfies FormStatus);
    }
    helpers.setErrors(
      fieldErrors.reduce((errors, { name, message }) => setIn(errors, name, message), {}),
    );
  };

  return useFormik({
    // Validating on blur would erase the server's errors as soon as the focus moves.
    validateOnBlur: false,
    ...config,
    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      try {
        await onSubmit(values, helpers);
        helpers.setStatus({ savedValues: values } satisfies FormStatus<Values>);
      } catch (error) {
        reportError(error);
        showFailure(error, values, helpers);
      }
    },
  });
}
