import { create } from 'zustand';

interface Toast {
  readonly id: number;
  readonly message: string;
  readonly failure: boolean;
}

export const useCurrentToast = create<{ current: Toast | null }>(() => ({ current: null }));

let shown = 0;
const show = (message: string, failure: boolean) =>
  useCurrentToast.setState({ current: { id: ++shown, message, failure } });

/** A passing message. A new one replaces the last. */
export const toast = {
  say: (message: string) => show(message, false),
  fail: (message: string) => show(message, true),
  clear: () => useCurrentToast.setState({ current: null }),
};
