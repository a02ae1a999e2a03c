export interface Presence {
  /** The field may be left out. */
  optional?: boolean;
  /** The field may be left out, or cleared with `null` or blank text. */
  nullable?: boolean;
  /** What to say when a needed field has no value. */
  missing?: string;
}

export interface FieldRule {
  /** The field as the API docs show it, in JSON Schema. */
  schema: Record<string, unknown>;
  /** Turns what was typed into its clean form. */
  tidy?: (value: unknown) => unknown;
  /** A sentence on what is wrong with the value, or nothing. */
  fault: (value: unknown, input: Record<string, unknown>) => string | false | undefined;
}

interface DeclaredField extends Required<FieldRule> {
  /** The prototype of the class that declares it. */
  target: object;
  name: string;
  required: boolean;
}

/** Every input field. The server hands these to class-validator and Swagger; a form runs them with `checkInput`. */
export const declaredFields: DeclaredField[] = [];

/** Declares a field's rule once, for the form, the server and the API docs. */
export function Field(rule: FieldRule, { optional, nullable, missing }: Presence = {}): PropertyDecorator {
  const tidy = (typed: unknown) => {
    const value = rule.tidy ? rule.tidy(typed) : typed;
    return nullable && value === '' ? null : value;
  };
  const fault: FieldRule['fault'] = (value, input) => {
    if ((value === undefined && (optional || nullable)) || (value === null && nullable)) return undefined;
    if (value === undefined || value === null) return missing ?? 'Fill this in';
    const found = rule.fault(value, input);
    return found && value === '' ? (missing ?? found) : found;
  };
  const schema = { ...rule.schema, nullable };
  return (target, name) => {
    declaredFields.push({
      target,
      name: String(name),
      schema,
      tidy,
      fault,
      required: !optional && !nullable,
    });
  };
}

/** Tidies an input, drops the fields that its class does not declare, and checks the rest. */
export function checkInput<Dto extends object>(type: new () => Dto, input: Record<string, unknown>) {
  const dto = new type();
  const values = dto as Record<string, unknown>;
  const fields = declaredFields.filter(({ target }) => dto instanceof target.constructor);
  for (const { name, tidy } of fields) if (input[name] !== undefined) values[name] = tidy(input[name]);
  const faults: Record<string, string> = {};
  for (const { name, fault } of fields) {
    const found = fault(values[name], values);
    if (found) faults[name] = found;
  }
  return { dto, faults };
}
