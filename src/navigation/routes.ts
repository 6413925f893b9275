import type { ListParams } from '@/features/outline';
import type { PasteParams } from '@/features/paste';

export type Routes = {
  Home: undefined;
  List: ListParams;
  Paste: PasteParams;
  Today: undefined;
  Search: undefined;
  Completed: undefined;
  Settings: undefined;
  Privacy: undefined;
};

// Lets features open a screen by name, type-checked, without importing this layer.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
