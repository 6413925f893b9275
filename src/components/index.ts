// By name, since `export *` would load every one of these at launch.
export { AnimatedView, createAnimations } from './AnimatedView';
export { Button } from './controls/Button';
export type { TouchableProps } from './controls/buttonProps';
export { Chip } from './controls/Chip';
export { ChipRow } from './controls/ChipRow';
export { Disc } from './controls/Disc';
export { Field } from './controls/Field';
export { GlyphButton } from './controls/GlyphButton';
export { GrowingInput } from './controls/GrowingInput';
export { OptionRow } from './controls/OptionRow';
export { RowButton } from './controls/RowButton';
export { ShortcutCard } from './controls/ShortcutCard';
export { Touchable } from './controls/Touchable';
export { useIsCramped } from './controls/useIsCramped';
export { ignoreSecondTap, DoubleTapGuard } from './DoubleTapGuard';
export { EdgeScroller } from './drag/EdgeScroller';
export { type Finger, type DragEnding, useHoldAndDrag } from './drag/useHoldAndDrag';
export { cueOpacity, type SwipeSide, useRowSwipe } from './drag/useRowSwipe';
export { useTouchLock } from './drag/useTouchLock';
export { type Viewport, useViewport } from './drag/useViewport';
export { haptics } from './haptics';
export { type IconName, Icon } from './Icon';
export { keepsKeyboard } from './keepsKeyboard';
export { Banner } from './layout/Banner';
export { DiscRow } from './layout/DiscRow';
export { EmptyState } from './layout/EmptyState';
export { Group } from './layout/Group';
export { LargeTitle } from './layout/LargeTitle';
export { isPastTitle, useScrolledPastTitle, NavBar } from './layout/NavBar';
export { useFooterHeight, Screen } from './layout/Screen';
export { SectionLabel } from './layout/SectionLabel';
export { LIST_END_SPACE, DRAW_DISTANCE, type VirtualListProps, VirtualList } from './layout/VirtualList';
export { Hint } from './messages/Hint';
export { Snackbar } from './messages/Snackbar';
export { useCurrentToast, toast } from './messages/toast';
export { useAnnouncement } from './messages/useAnnouncement';
export { Box, Run } from './plain/elements';
export type { BoxProps } from './plain/props';
export { Rise } from './Rise';
export { Confirmation } from './sheet/Confirmation';
export { useSheet, sheet } from './sheet/sheet';
export { Sheet, SheetHost } from './sheet/SheetHost';
export { SheetPage } from './sheet/SheetPage';
export { useSteadyWhileClosing } from './sheet/useSteadyWhileClosing';
export { Checkbox } from './tree/Checkbox';
export { CheckMark } from './tree/CheckMark';
export { isOverdue } from './tree/describeTask';
export { DottedLine } from './tree/DottedLine';
export { FoldButton } from './tree/FoldButton';
export { ROW_HEIGHT, CHECK_SIZE, columnX, indentOf, useTreeMetrics } from './tree/geometry';
export {
  type InkingLook,
  inkTiming,
  ROWS_ON_A_SCREEN,
  useWaveUntilSettled,
  waveBetween,
} from './tree/inkWave';
export { Tag } from './tree/LevelTag';
export { trailOf, Path } from './tree/Path';
export { Progress } from './tree/Progress';
export { LEAD_IN, inkedColumns, rowLook } from './tree/rowLook';
export { tasksToSketch, sketchOf, SKETCHES, Sketch } from './tree/Sketch';
export { type TaskCardSlots, type CardEnds, TaskCard, CARD_CORNERS } from './tree/TaskCard';
export { TaskTitle } from './tree/TaskTitle';
export { TreeLine } from './tree/TreeLine';
export { type RowHandlers, ROW_HOLDER, type TreeSetting, TreeRow } from './tree/TreeRow';
export { type Tinted, Txt } from './Txt';
export { useOpened } from './useOpened';
