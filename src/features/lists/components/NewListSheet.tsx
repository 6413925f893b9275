import { Button, sheet, SheetPage } from '@/components';
import { explain, t } from '@/i18n';
import { useDraft, useTaskStore } from '@/state';
import { HUES } from '@/theme';
import { addList, isRefusal, nameProblem, oneLine, type Tree } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListFields } from './ListFields';

function leastUsedColor(tree: Tree): string {
  const taken = Array.from(tree.lists.values(), (node) => node.list.color);
  const uses = (color: string) => taken.filter((other) => other === color).length;
  const colors = Object.values(HUES).map((hue) => hue.dark);
  return colors.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

export function NewListSheet() {
  const store = useTaskStore();
  const navigation = useNavigation();
  const [name, setName] = useDraft('new-list', '');
  const [color, setColor] = useState(() => leastUsedColor(store.getState().tree));
  const [tried, setTried] = useState(false);
  const problem = nameProblem(oneLine(name));

  const create = () => {
    const outcome = store.commit(addList({ name, color }));
    setTried(isRefusal(outcome));
    if (isRefusal(outcome) || outcome.subjectId === null) return;
    setName('');
    sheet.close();
    navigation.navigate('List', { listId: outcome.subjectId });
  };

  return (
    <SheetPage
      title={t('lists.new')}
      footer={<Button testID="list-save" label={t('lists.create')} onPress={create} />}
    >
      <ListFields
        autoFocus
        name={name}
        color={color}
        hint={problem && (tried || problem.refused === 'longName') ? explain(problem) : null}
        onName={setName}
        onColor={setColor}
        onSubmit={create}
      />
    </SheetPage>
  );
}
