import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { LIMITS } from '@/types/limits.generated';

const COPY_SUFFIX = ' (copy)';

/** Appends " (copy)", first dropping whole characters from `name` until the result fits the length limit. */
export function getCopyName(name: string): string {
  let prefix = '';
  for (const grapheme of splitGraphemes(name)) {
    if (prefix.length + grapheme.length + COPY_SUFFIX.length > LIMITS.maxPlanNameLength) break;
    prefix += grapheme;
  }
  return `${prefix.trimEnd()}${COPY_SUFFIX}`.trimStart();
}
