import { checkInput } from '@cuetown/contract';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { messageOf, replyOf } from '../utils/failure';
import { toast } from '../utils/toast';

type Faults = Record<string, string | false | undefined>;

export interface FormPlan<Values, Dto, Result> {
  /** The contract's class, whose rules the server applies too. */
  dto: new () => Dto;
  defaults: Values;
  /** Makes the request from what the fields hold, where the two differ. Numbers may stay as typed. */
  toInput?: (values: Values) => { [Name in keyof Dto]?: unknown };
  /** Faults that show only before `toInput`, by the form's own field names. */
  check?: (values: Values) => Faults;
  /** The field under which a request field's fault appears, where their names differ. */
  shownAt?: { [Name in keyof Dto]?: keyof Values & string };
  submit: (dto: Dto, values: Values) => Promise<Result>;
  /** Not called if the form has unmounted, since it would then navigate from another screen. */
  onSaved?: (result: Result, dto: Dto) => unknown;
}

export interface DtoForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Checks and sends, once however often it is called. */
  save: () => void;
  isSaving: boolean;
  hasChanges: boolean;
  /** What the last attempt threw. Like `generalFault`, it is cleared when the user edits a field. */
  failure: unknown;
  /** A fault that belongs to no field. */
  generalFault?: string;
  wasSaved: () => boolean;
}

const GENERAL = 'root';
const NO_FAILURE = {};

/** An edit can fix another field's error, but React Hook Form validates only the edited field. */
function revalidateRuleErrors<Values extends FieldValues>(form: UseFormReturn<Values>): void {
  const fieldNames = Object.keys(form.getValues()) as Path<Values>[];
  const invalidNames = fieldNames.filter((name) => form.getFieldState(name).error?.type === 'rule');
  if (invalidNames.length > 0) void form.trigger(invalidNames);
}

export function useDtoForm<Values extends FieldValues, Dto extends object, Result>(
  plan: FormPlan<Values, Dto, Result>,
): DtoForm<Values> {
  const stage = useRef<'editing' | 'saving' | 'saved'>('editing');
  const [last, setLast] = useState<{ failure?: unknown; generalFault?: string }>(NO_FAILURE);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const parse = (values: Values) => checkInput(plan.dto, plan.toInput?.(values) ?? values);
  const placeFaults = (faults: Faults) =>
    Object.entries(faults).flatMap(([name, message]) => {
      const field = plan.shownAt?.[name as keyof Dto] ?? name;
      return message ? [[field in plan.defaults ? field : GENERAL, { type: 'rule', message }] as const] : [];
    });
  const faultsOf = (values: Values) => [
    ...placeFaults(parse(values).faults),
    ...placeFaults(plan.check?.(values) ?? {}),
  ];

  const form = useForm<Values>({
    defaultValues: plan.defaults as DefaultValues<Values>,
    resolver(values) {
      const faults = faultsOf(values).filter(([field]) => field !== GENERAL);
      return faults.length > 0
        ? { values: {}, errors: Object.fromEntries(faults) as FieldErrors<Values> }
        : { values, errors: {} };
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type }) {
          const isUserEdit = type === 'change';
          if (!isUserEdit) return;
          setLast(NO_FAILURE);
          revalidateRuleErrors(form);
        },
      }),
    [form],
  );

  async function send(values: Values) {
    const generalFault = faultsOf(values)[0]?.[1].message;
    setLast({ generalFault });
    if (generalFault) return;
    try {
      const { dto } = parse(values);
      const result = await plan.submit(dto, values);
      stage.current = 'saved';
      if (isMounted.current) await plan.onSaved?.(result, dto);
    } catch (failure) {
      if (!isMounted.current) return toast.failed(failure);
      const faults = placeFaults(replyOf(failure)?.fields ?? { [GENERAL]: messageOf(failure) });
      for (const [field, fault] of faults)
        if (field !== GENERAL)
          form.setError(field as Path<Values>, { ...fault, type: 'server' }, { shouldFocus: true });
      setLast({ failure, generalFault: faults.find(([field]) => field === GENERAL)?.[1].message });
    }
  }

  function save() {
    if (stage.current === 'saving') return;
    stage.current = 'saving';
    void form
      .handleSubmit(send)()
      .finally(() => stage.current === 'saving' && (stage.current = 'editing'));
  }

  const { isSubmitting, isDirty } = form.formState;
  return {
    ...form,
    failure: undefined,
    ...last,
    save,
    isSaving: isSubmitting,
    hasChanges: isDirty,
    wasSaved: () => stage.current === 'saved',
  };
}
