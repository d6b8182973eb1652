import { useRef } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';

import { useLeaveGuard } from '../dialogs/useLeaveGuard';
import { faultResolver, type Fault, type Faults } from './faults';
import { useErrorScroll, type ErrorScroll } from './useErrorScroll';

export interface Editor<Draft> extends Omit<ErrorScroll, 'scrollToFirst'> {
  draft: Draft;
  change: (fields: Partial<Draft>) => void;
  hasChanges: boolean;
  errorOf: (field: Path<Draft>) => Fault;
  /** Hands a valid draft to `save`, or shows what is wrong with it. */
  submit: (save: (draft: Draft) => void) => Promise<void>;
  /** Leaves the screen without a question and runs `action`. A second tap does nothing. */
  finish: (action?: () => void) => void;
}

/** A form with a Save button. Errors show from the first try, and go as they are mended. */
export function useEditor<Draft extends FieldValues>(
  opened: Draft & DefaultValues<Draft>,
  faultsOf: (draft: Draft) => Faults<Draft>,
): Editor<Draft> {
  const form = useForm<Draft>({ defaultValues: opened, resolver: faultResolver(faultsOf) });
  const draft = useWatch({ control: form.control, compute: (values: Draft) => values });
  const { isDirty, isSubmitted } = form.formState;
  const { scrollToFirst, ...scroll } = useErrorScroll();
  const leave = useLeaveGuard(isDirty);
  const finished = useRef(false);

  function change(fields: Partial<Draft>): void {
    form.setValues(fields, { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  }

  function finish(action?: () => void): void {
    if (finished.current) return;
    finished.current = true;
    leave();
    action?.();
  }

  return {
    ...scroll,
    draft,
    change,
    hasChanges: isDirty,
    errorOf: (field) => form.getFieldState(field, form.formState).error?.message,
    submit: (save) => form.handleSubmit(save, (errors) => scrollToFirst(Object.keys(errors)))(),
    finish,
  };
}
