import { Checkbox, Field, GrowingInput, Hint, Path, Progress, SheetPage, useSheet } from '@/components';
import { ScheduleFields } from '@/features/schedule';
import { t } from '@/i18n';
import { useTaskStore } from '@/state';
import { space, textStyles, useTheme } from '@/theme';
import type { Id } from '@/tree';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { toggleTask } from '../actions';
import { useTaskSummary, type TaskSummary } from '../useTaskSummary';
import { useTaskText } from '../useTaskText';
import { TaskDiscs } from './TaskDiscs';

const DOUBLE_TAP_MS = 400;

let lastPageKey: number | undefined;

/** True for a moment after a page goes back to this one. Its Done button lies right over Delete. */
function useJustReturned(): boolean {
  const pageKey = useSheet(({ pages }) => pages[0]?.key);
  const [justReturned, setJustReturned] = useState(pageKey === lastPageKey);
  useEffect(() => {
    lastPageKey = pageKey;
    if (!justReturned) return;
    const timer = setTimeout(() => setJustReturned(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [pageKey, justReturned]);
  return justReturned;
}

function TaskForm({ task, list, trail, doneChildren, childCount }: TaskSummary) {
  const store = useTaskStore();
  const color = useTheme().shade(list.color);
  const title = useTaskText(task, 'title');
  const notes = useTaskText(task, 'notes');
  const justReturned = useJustReturned();
  const progress = { doneChildren, childCount, color };

  const toggle = () => {
    // Saved afterwards, the text would end this tick's Undo.
    title.save();
    notes.save();
    toggleTask(store, task.id);
  };

  return (
    <SheetPage title={t('task.sheet')} headless>
      <Path list={list} trail={trail} />
      <View style={styles.heading}>
        <Checkbox testID="sheet-check" label={task.title} done={task.done} onPress={toggle} {...progress} />
        <View style={styles.fill}>
          <GrowingInput
            testID="sheet-title"
            label={t('task.title')}
            placeholder={t('task.title')}
            value={title.text}
            onChangeText={title.change}
            onSubmit={Keyboard.dismiss}
            onBlur={title.save}
            enterKeyHint="done"
            color={color}
            style={styles.title}
          />
        </View>
        <View style={styles.progress}>
          <Progress testID="sheet-progress" {...progress} />
        </View>
      </View>
      {title.hint !== null && <Hint>{title.hint}</Hint>}
      <Field
        testID="sheet-notes"
        onPanel
        label={t('task.notes')}
        placeholder={t('task.addNotes')}
        value={notes.text}
        onChangeText={notes.change}
        invalid={notes.hint !== null}
        color={color}
        maxHeight={180}
        frameStyle={styles.notes}
      />
      {notes.hint !== null && <Hint>{notes.hint}</Hint>}
      <ScheduleFields id={task.id} />
      <View style={justReturned && styles.untouchable}>
        <TaskDiscs task={task} />
      </View>
    </SheetPage>
  );
}

export function TaskSheet({ id }: { id: Id }) {
  const summary = useTaskSummary(id);
  return summary && <TaskForm {...summary} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', marginLeft: -11 },
  untouchable: { pointerEvents: 'none' },
  fill: { flex: 1 },
  title: { ...textStyles.heading, paddingTop: 10, paddingBottom: 10 },
  progress: { paddingTop: 15, paddingLeft: space.sm },
  notes: { marginTop: space.xs },
});
