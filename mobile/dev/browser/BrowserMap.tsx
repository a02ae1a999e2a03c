import type { MapViewProps } from '../../src/platform/map';

export function BrowserMap({ label }: MapViewProps) {
  return <div role="application" aria-label={label} />;
}
