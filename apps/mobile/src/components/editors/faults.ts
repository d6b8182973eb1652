import type { FieldValues, Resolver } from 'react-hook-form';

/** What is wrong with a field, if anything is. */
export type Fault = string | undefined;

export type Faults<Draft> = { [Field in keyof Draft]?: Fault };

/** Has react-hook-form check a form by a function that names each field's fault. */
export function faultResolver<Draft extends FieldValues>(
  faultsOf: (draft: Draft) => Faults<Draft>,
): Resolver<Draft> {
  return (draft) => {
    const errors = Object.entries(faultsOf(draft))
      .filter(([, message]) => message !== undefined)
      .map(([field, message]) => [field, { type: 'validate', message }]);
    if (errors.length === 0) return { values: draft, errors: {} };
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}
