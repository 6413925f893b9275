import { readQuickAdd } from '@/features/quick-add/grammar';
import { optionsFor } from '../../support/quickAddScore';

/** The clock is Tuesday 3 March 2026, 10:00, unless another is given. */
export const options = ({ locale = 'en-US', now = '2026-03-03T10:00', ...choices } = {}) => ({
  ...optionsFor({ locale, now }),
  ...choices,
});

export const read = (text, setting = {}) => readQuickAdd(text, options(setting));
