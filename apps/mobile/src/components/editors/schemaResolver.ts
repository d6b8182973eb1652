import { set, type FieldValues, type Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Checks a form by a schema. Metro takes the CommonJS build of `@hookform/resolvers/valibot`,
 * which would put second copies of valibot and react-hook-form in the bundle.
 */
export function schemaResolver<Values extends FieldValues>(
  schema: v.GenericSchema<Values>,
): Resolver<Values> {
  return (values) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };
    const errors = {};
    for (const issue of result.issues) {
      set(errors, v.getDotPath(issue) ?? 'form', { type: issue.type, message: issue.message });
    }
    return { values: {}, errors };
  };
}
