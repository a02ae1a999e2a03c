import { declaredFields, isId } from '@cuetown/contract';
import { Param, ValidationPipe, type ArgumentMetadata, type Type } from '@nestjs/common';
import { Transform } from 'class-transformer';
import { ValidateBy, type ValidationArguments, type ValidationError } from 'class-validator';
import { invalid, notFound } from '../refusal.js';
import { assertBoundedInput } from './input-limits.js';

type Input = Record<string, unknown>;

for (const { target, name, tidy, fault } of declaredFields) {
  const defaultMessage = (args?: ValidationArguments) => fault(args?.value, args?.object as Input) || '';
  Transform(({ obj }: { obj: Input }) => tidy(obj[name]))(target, name);
  ValidateBy({ name: 'rule', validator: { validate: (_, args) => !defaultMessage(args), defaultMessage } })(
    target,
    name,
  );
}

const toFault = ({ property, constraints }: ValidationError) =>
  [property || 'body', constraints?.rule ?? 'Send a JSON object'] as const;

/** `ValidationPipe` copies its whole input recursively, which overflows the stack on deeply nested JSON. */
class BoundedValidationPipe extends ValidationPipe {
  override async transform(input: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    if (metadata.type === 'body') assertBoundedInput(input);
    return super.transform(input, metadata);
  }
}

export const validationPipe = new BoundedValidationPipe({
  transform: true,
  whitelist: true,
  forbidUnknownValues: true,
  exceptionFactory: (errors: ValidationError[]) => invalid(Object.fromEntries(errors.map(toFault))),
});

/** Validates input that does not pass through the pipe: socket events and web forms. */
export function parseInput<Dto>(dto: Type<Dto>, input: unknown): Promise<Dto> {
  return validationPipe.transform(input, { type: 'body', metatype: dto }) as Promise<Dto>;
}

/** An id in the path. A malformed one names nothing, so it is a 404 like any other. */
export const IdParam = (name = 'id') =>
  Param(name, {
    transform(id: unknown) {
      if (!isId(id)) throw notFound('item');
      return id.toLowerCase();
    },
  });
