import { useId } from 'react';

/** Returns a unique ID that is valid inside an SVG `url(#id)` reference. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
