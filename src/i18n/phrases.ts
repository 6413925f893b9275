import { LIMITS, type Refusal } from '@/tree';
import { t } from './setup';

/** The start of a title, for a message that has to stay short. */
export function excerpt(text: string, length = 40): string {
  const characters = Array.from(text);
  return characters.length > length
    ? `${characters
        .slice(0, length - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

export const explain = ({ refused }: Refusal): string => t(`common.refused.${refused}`, LIMITS);
