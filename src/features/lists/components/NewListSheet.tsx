import { Button, sheet, SheetPage, useSteadyWhileClosing } from '@/components';
import { explain, t } from '@/i18n';
import { useDraft, useTaskStore } from '@/state';
import { HUES, useTheme } from '@/theme';
import { addList, isRefusal, nameProblem, oneLine, type Refusal, type Tree } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListFields } from './ListFields';

/** Its colour is null until the user picks one. */
const BLANK: { name: string; color: string | null } = { name: '', color: null };

function leastUsedColor(tree: Tree): string {
  const taken = Array.from(tree.lists.values(), (node) => node.list.color);
  const uses = (color: string) => taken.filter((other) => other === color).length;
  const colors = Object.values(HUES).map((hue) => hue.dark);
  return colors.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

export function NewListSheet() {
  const store = useTaskStore();
  const navigation = useNavigation();
  const { shade } = useTheme();
  const [draft, setDraft, readDraft] = useDraft('new-list', BLANK);
  const [suggested] = useState(() => leastUsedColor(store.getState().tree));
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const shown = useSteadyWhileClosing(draft);
  const color = shown.color ?? suggested;
  const problem = nameProblem(oneLine(shown.name));
  // An empty field is no fault until it is submitted.
  const reason = problem?.refused === 'longName' ? problem : refusal;

  // The keyboard can deliver a correction or a second Return after the list is made.
  const rename = (name: string) => {
    if (!sheet.isOpen()) return;
    setDraft({ ...readDraft(), name });
    setRefusal(null);
  };

  const create = () => {
    if (!sheet.isOpen()) return;
    const list = { name: readDraft().name, color: readDraft().color ?? suggested };
    const onLost = () => readDraft().name === '' && setDraft(list);
    const outcome = store.commit(addList(list), { onLost });
    if (isRefusal(outcome)) return setRefusal(outcome);
    sheet.close();
    setDraft(BLANK);
    navigation.navigate('List', { listId: outcome.subjectId! });
  };

  return (
    <SheetPage
      title={t('lists.new')}
      footer={<Button testID="list-save" label={t('lists.create')} color={shade(color)} onPress={create} />}
    >
      <ListFields
        autoFocus
        name={shown.name}
        color={color}
        hint={reason && explain(reason)}
        onName={rename}
        onColor={(picked) => setDraft({ ...readDraft(), color: picked })}
        onSubmit={create}
      />
    </SheetPage>
  );
}
