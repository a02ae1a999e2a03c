import { invalid } from '../refusal.js';

export const BODY_LIMIT_KB = 100;
const MAX_INPUT_DEPTH = 8;
const MAX_INPUT_VALUE_COUNT = 5000;

export function assertBoundedInput(input: unknown): void {
  let valueCount = 0;
  const visitValue = (value: unknown, depth: number): void => {
    valueCount += 1;
    if (valueCount > MAX_INPUT_VALUE_COUNT)
      throw invalid({ body: `Send at most ${MAX_INPUT_VALUE_COUNT} values` });
    if (depth > MAX_INPUT_DEPTH)
      throw invalid({ body: `Nest values at most ${MAX_INPUT_DEPTH} levels deep` });
    if (typeof value !== 'object' || value === null) return;
    for (const child of Object.values(value)) visitValue(child, depth + 1);
  };
  visitValue(input, 0);
}
