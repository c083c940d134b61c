import { zodResolver } from '@hookform/resolvers/zod';
import isDeepEqual from 'fast-deep-equal/es6';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';
import type { Transaction } from '../db/database';
import { deleteDraft, loadDraft, saveDraft } from '../db/drafts';
import { describeValidationIssue } from '../i18n/validationMessages';
import { useDatabase } from './useDatabase';
import { useWrite } from './useWrite';

interface DraftFormOptions<Input extends FieldValues, Output extends FieldValues> {
  /** Constant while mounted: give the component a React `key` where it can change. */
  draftKey: string;
  /** Must keep the field names: an output field is "touched" when the input field of that name is. */
  schema: z.ZodType<Output, Input>;
  /** The live stored record as form values, or the initial values of a new one. */
  storedValues: NoInfer<Input>;
}

function listDifferingNames<Values extends FieldValues>(values: Values, baseline: Values): Path<Values>[] {
  return (Object.keys(values) as Path<Values>[]).filter((name) => !isDeepEqual(values[name], baseline[name]));
}

function pickFields<Values extends FieldValues>(values: Values, names: string[]): Partial<Values> {
  return Object.fromEntries(names.map((name) => [name, values[name]])) as Partial<Values>;
}

/**
 * A react-hook-form form whose touched fields persist as a draft until they are saved or discarded.
 * Untouched fields follow `storedValues`, so an arriving sync neither wipes the form nor is overwritten by it.
 */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>({
  draftKey,
  schema,
  storedValues,
}: DraftFormOptions<Input, Output>) {
  const database = useDatabase();
  const runWrite = useWrite();
  const form = useForm<Input, unknown, Output>({
    defaultValues: storedValues as DefaultValues<Input>,
    resolver: zodResolver(schema, { error: describeValidationIssue }),
  });
  const [isDraftRestored, setIsDraftRestored] = useState(false);
  /** A field is touched while it differs from this. */
  const baselineRef = useRef(storedValues);
  const previousStoredValuesRef = useRef(storedValues);

  useEffect(() => {
    const arrivedNames = listDifferingNames(storedValues, previousStoredValuesRef.current);
    previousStoredValuesRef.current = storedValues;
    for (const name of arrivedNames) {
      const isTouched = !isDeepEqual(form.getValues(name), baselineRef.current[name]);
      baselineRef.current = { ...baselineRef.current, [name]: storedValues[name] };
      if (!isTouched) form.setValue(name, storedValues[name]);
    }
  }, [form, storedValues]);

  useEffect(() => {
    void loadDraft(database, draftKey).then((draft) => {
      if (!draft) return;
      // One update: field by field, the subscription below would store a partial draft in between.
      form.setValues(draft as Partial<Input>);
      setIsDraftRestored(true);
    });
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const touchedNames = listDifferingNames(values, baselineRef.current);
        const draft = pickFields(values, touchedNames);
        void runWrite((transaction) =>
          touchedNames.length > 0 ? saveDraft(transaction, draftKey, draft) : deleteDraft(transaction, draftKey),
        );
      },
    });
  }, [database, draftKey, form, runWrite]);

  /** Validates, then runs `save` and deletes the draft in one transaction. Edit a record with `touchedValues` only. */
  function submitForm<Result>(
    save: (transaction: Transaction, values: Output, touchedValues: Partial<Output>) => Promise<Result>,
    onSaved?: (result: Result) => void,
  ): Promise<void> {
    const submittedInput = form.getValues();
    const touchedNames = listDifferingNames(submittedInput, baselineRef.current);
    return form.handleSubmit((values) =>
      runWrite(
        async (transaction) => {
          await deleteDraft(transaction, draftKey);
          return save(transaction, values, pickFields(values, touchedNames));
        },
        (result) => {
          baselineRef.current = { ...baselineRef.current, ...pickFields(submittedInput, touchedNames) };
          setIsDraftRestored(false);
          onSaved?.(result);
        },
      ),
    )();
  }

  function discardDraft() {
    form.setValues(pickFields(baselineRef.current, listDifferingNames(form.getValues(), baselineRef.current)));
    form.clearErrors();
    setIsDraftRestored(false);
  }

  return { form, control: form.control, submitForm, isDraftRestored, discardDraft };
}
