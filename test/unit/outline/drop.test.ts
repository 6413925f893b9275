import { dropAt, lift } from '../../../src/features/outline/reshape/drop';
import { boxNear } from '../../../src/features/outline/reshape/rowBoxes';
import { isRefusal, moveTask, visibleRows } from '../../../src/tree';
import { checkedTree, given, topOf } from '../../support/checkedEdits';
import { generateRecords } from '../../support/generateRecords';
import { seededRandom } from '../../support/random';

test('a drop lands exactly where its marker showed, and no other task changes parent', () => {
  const random = seededRandom(7);
  const records = generateRecords({ size: 40, seed: 7 });
  const top = topOf(records.lists[0].id);
  const { tree, edit } = checkedTree(records);
  const rowsNow = () => visibleRows(tree.lists.get(top.listId).children);
  const parentsBut = (moved) =>
    rowsNow()
      .flatMap(({ node }) => (node === moved ? [] : [`${node.task.id} ${node.task.parentId}`]))
      .sort();

  for (let round = 0; round < 300; round++) {
    const rows = rowsNow();
    const lifted = lift(rows, random.pick(rows));
    const { row, end } = lifted;
    const aim = {
      index: random.pick(rows).index,
      lowerHalf: random.chance(0.5),
      dx: random.between(-120, 120),
      room: random.between(16, 300),
    };
    const drop = dropAt(tree, rows, top, lifted, aim);
    expect(isRefusal(drop)).toBe(aim.index > row.index && aim.index < end);
    if (isRefusal(drop)) continue;

    const others = parentsBut(row.node);
    edit(moveTask(row.node.task.id, drop.slot));
    const { index, depth } = rowsNow().find(({ node }) => node === row.node);
    expect({ index, depth }).toEqual({
      index: drop.gap > row.index ? drop.gap - (end - row.index) : drop.gap,
      depth: drop.depth,
    });
    expect(parentsBut(row.node)).toEqual(others);
  }
});

test('a drop into a collapsed task goes after its hidden children', () => {
  const { tree, edit, plan } = given('A\n  B\nC');
  const rows = visibleRows(tree.lists.get('Home').children, new Set(['A']));
  edit(
    moveTask(
      'C',
      dropAt(tree, rows, topOf('Home'), lift(rows, rows[1]), {
        index: 1,
        lowerHalf: false,
        dx: 80,
        room: 200,
      }).slot,
    ),
  );
  expect(plan()).toBe('A\n  B\n  C');
});

test('finding the row under the finger looks only at rows on screen', () => {
  const getLayout = jest.fn((index) => ({ y: index * 50, height: 50 }));
  const list = { getLayout, getFirstItemOffset: () => 100, getFirstVisibleIndex: () => 9000 };
  expect(boxNear(list, 100 + 9004.5 * 50).index).toBe(9004);
  expect(getLayout).toHaveBeenCalledTimes(5);
});
