import { fileURLToPath } from 'node:url';
import { colors, radius, spacing, typeScale } from '@cuetown/contract';
import { Eta } from 'eta';

const eta = new Eta({ views: fileURLToPath(new URL('../../views', import.meta.url)), cache: true });

/** Renders a template from `backend/views`. Values are escaped, and `it.theme` holds the design tokens. */
export function renderView(name: string, data: object): string {
  return eta.render(name, { ...data, theme: { colors, radius, spacing, typeScale } });
}
