import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { ErrorNotice } from './ErrorNotice';

type Props<Input extends FieldValues, Output> = { control: Control<Input, unknown, Output> };

/** Shows the failure of the last submit that belongs to no single field. */
export function FormError<Input extends FieldValues, Output>({ control }: Props<Input, Output>) {
  const { errors } = useFormState({ control });
  return <ErrorNotice message={errors.root?.message} />;
}
