import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ShownPage {
  readonly key: number;
  readonly content: ReactElement;
}

interface SheetState {
  /** The last one shows. They stay while the sheet slides away. */
  readonly pages: readonly ShownPage[];
  readonly open: boolean;
  /** How many pages there have been, which gives each a key of its own. */
  readonly shown: number;
}

export const useSheet = create<SheetState>(() => ({ pages: [], open: false, shown: 0 }));

/** The app has one bottom sheet, and swaps its content: iOS cannot present a modal beside another. */
export const sheet = {
  /** Opens the sheet with a `SheetPage` or, if it is open, goes on to that page. */
  show(content: ReactElement): void {
    Keyboard.dismiss();
    const { pages, open, shown } = useSheet.getState();
    const page = { key: shown, content };
    useSheet.setState({ pages: open ? [...pages, page] : [page], open: true, shown: shown + 1 });
  },

  /** False from the moment it starts to slide away. */
  isOpen: (): boolean => useSheet.getState().open,

  back(): void {
    const { pages } = useSheet.getState();
    if (pages.length > 1) useSheet.setState({ pages: pages.slice(0, -1) });
    else sheet.close();
  },

  close(): void {
    if (!sheet.isOpen()) return;
    Keyboard.dismiss();
    useSheet.setState({ open: false });
  },

  /** Called as the sheet opens, closes or changes page, before the rest of the action that made it do so. */
  onPageChange: (listener: () => void): (() => void) =>
    useSheet.subscribe((state, previous) => (state.open || previous.open) && listener()),
};
