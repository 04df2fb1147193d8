import { useFormik, yupToFormErrors, type FormikErrors } from 'formik';
import { useMemo } from 'react';
import { string, ValidationError, type AnyObjectSchema, type Schema } from 'yup';

/** A yup field that defers to a rule of the domain, so that forms and the importer share their rules. */
export function rule<Values>(problemOf: (text: string, values: Values) => string | undefined): Schema {
  return string().test((text, { parent, createError }) => {
    const problem = problemOf(text ?? '', parent as Values);
    // As a function, so that yup does not read "${" in a message as a template.
    return problem === undefined || createError({ message: () => problem });
  });
}

export type Form<Values> = Readonly<{
  values: Values;
  valid: boolean;
  dirty: boolean;
  set: (changes: Partial<Values>) => void;
  /** Props for a text field. Its error shows once it holds text or has been edited. */
  field: (name: keyof Values & string) => {
    value: string;
    onChangeText: (text: string) => void;
    error?: string;
  };
  /** Wraps a submit, which on an invalid form shows every error instead. */
  whenValid: (submit: () => unknown) => () => unknown;
  reset: (values: Values) => void;
}>;

export function useForm<Values extends object>(initialValues: Values, schema: AnyObjectSchema): Form<Values> {
  // Formik's own validation starts out valid and answers a render late, so it only holds the
  // values here, and validity is derived from the schema. `useSaving` does the submitting.
  const formik = useFormik({
    initialValues,
    onSubmit: () => undefined,
    validateOnChange: false,
    validateOnBlur: false,
  });
  const { values, touched } = formik;

  const errors = useMemo((): FormikErrors<Values> => {
    try {
      schema.validateSync(values, { abortEarly: false, strict: true, disableStackTrace: true });
      return {};
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return yupToFormErrors(error);
    }
  }, [schema, values]);

  const invalid = Object.keys(errors);

  return {
    values,
    valid: invalid.length === 0,
    dirty: formik.dirty,
    set: (changes) =>
      formik.setFormikState((state) => ({ ...state, values: { ...state.values, ...changes } })),
    field: (name) => ({
      value: String(values[name]),
      onChangeText(text) {
        void formik.setFieldValue(name, text);
        void formik.setFieldTouched(name);
      },
      error: touched[name] || values[name] ? (errors[name] as string | undefined) : undefined,
    }),
    whenValid: (submit) =>
      invalid.length ? () => invalid.forEach((name) => void formik.setFieldTouched(name)) : submit,
    reset: (next) => formik.resetForm({ values: next }),
  };
}
