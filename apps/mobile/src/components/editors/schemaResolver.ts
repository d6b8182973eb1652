import { toNestErrors } from '@hookform/resolvers';
import type { FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Checks a form by a schema. Metro takes the CommonJS build of `@hookform/resolvers/valibot`,
 * which would put second copies of valibot and react-hook-form in the bundle.
 */
export function schemaResolver<Values extends FieldValues>(
  schema: v.GenericSchema<Values>,
): Resolver<Values> {
  return (values, _context, options) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };
    const errors = result.issues.map((issue) => [
      v.getDotPath(issue),
      { type: issue.type, message: issue.message },
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}
