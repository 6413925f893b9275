import { Box, Checkbox, Field, GrowingInput, Hint, Path, Progress, SheetPage } from '@/components';
import { ScheduleFields } from '@/features/schedule';
import { t } from '@/i18n';
import { useTaskStore } from '@/state';
import { space, textStyles, useTheme } from '@/theme';
import { notesProblem, oneLine, rewriteTask, titleProblem, type Id } from '@/tree';
import { Keyboard, StyleSheet } from 'react-native';
import { toggleTask } from '../actions';
import { useTaskSummary, type TaskSummary } from '../useTaskSummary';
import { useSheetText } from '../useSheetText';
import { TaskDiscs } from './TaskDiscs';

function TaskForm({ task, list, trail, doneChildren, childCount }: TaskSummary) {
  const store = useTaskStore();
  const color = useTheme().shade(list.color);
  const title = useSheetText({
    key: `title/${task.id}`,
    saved: task.title,
    problemOf: (text) => titleProblem(oneLine(text)),
    edit: (text) => rewriteTask(task.id, { title: text }),
  });
  const notes = useSheetText({
    key: `notes/${task.id}`,
    saved: task.notes,
    problemOf: notesProblem,
    edit: (text) => rewriteTask(task.id, { notes: text }),
  });
  const progress = { doneChildren, childCount, color };

  const toggle = () => {
    // Saved afterwards, the text would end this tick's Undo.
    title.save();
    notes.save();
    toggleTask(store, task.id, { offerUndo: true });
  };

  return (
    <SheetPage title={t('task.sheet')} headless>
      <Path list={list} trail={trail} />
      <Box style={styles.heading}>
        <Checkbox testID="sheet-check" label={task.title} done={task.done} onPress={toggle} {...progress} />
        <Box style={styles.fill}>
          <GrowingInput
            testID="sheet-title"
            label={t('task.title')}
            placeholder={t('task.title')}
            value={title.text}
            onChangeText={title.change}
            onSubmit={Keyboard.dismiss}
            onBlur={title.save}
            enterKeyHint="done"
            maxHeight={160}
            color={color}
            style={styles.title}
          />
        </Box>
        <Box style={styles.progress}>
          <Progress testID="sheet-progress" {...progress} />
        </Box>
      </Box>
      {title.hint !== null && <Hint>{title.hint}</Hint>}
      <Field
        testID="sheet-notes"
        onPanel
        label={t('task.notes')}
        placeholder={t('task.addNotes')}
        value={notes.text}
        onChangeText={notes.change}
        onBlur={notes.save}
        invalid={notes.hint !== null}
        color={color}
        maxHeight={180}
        frameStyle={styles.notes}
      />
      {notes.hint !== null && <Hint>{notes.hint}</Hint>}
      <ScheduleFields id={task.id} />
      <TaskDiscs task={task} />
    </SheetPage>
  );
}

export function TaskSheet({ id }: { id: Id }) {
  const summary = useTaskSummary(id);
  return summary && <TaskForm {...summary} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', marginLeft: -11 },
  fill: { flex: 1 },
  title: { ...textStyles.heading, paddingTop: 10, paddingBottom: 10 },
  progress: { paddingTop: 15, paddingLeft: space.sm },
  notes: { marginTop: space.xs },
});
