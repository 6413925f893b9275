import * as fc from 'fast-check';
import { addOutline, moveTask } from '../../../src/tree';
import { checkedTree, given, topOf } from '../../support/checkedEdits';
import { recordsFrom } from '../../support/plans';

const IDS = ['A', 'B', 'C', 'D'];

const positioned = (positions) =>
  recordsFrom(
    { Home: IDS.join('\n') },
    Object.fromEntries(IDS.map((id, at) => [id, { position: positions[at] }])),
  );

test('when halving runs out, the siblings are renumbered in the same change', () => {
  const { edit, plan } = given('A\nB\nC');
  const renumberedAt = [];
  for (let round = 1; round <= 120; round++) {
    const [last, middle] = round % 2 ? 'CB' : 'BC';
    if (edit(moveTask(last, topOf('Home', middle))).tasks.length > 1) renumberedAt.push(round);
    expect(plan()).toBe(`A\n${last}\n${middle}`);
  }
  expect(renumberedAt).toHaveLength(2);
});

test('tied positions give the same order whatever the order in the file', () => {
  const records = positioned([1, 1, 1, 1]);
  expect(checkedTree({ ...records, tasks: records.tasks.toReversed() }).plan()).toBe('A\nB\nC\nD');
});

test('a move and a paste land in place among tied, tiny and huge positions', () => {
  const extremes = [0, 1, 1 + Number.EPSILON, Number.MIN_VALUE, 2 ** 51, 2 ** 53, Number.MAX_VALUE];
  const position = fc.oneof(
    fc.constantFrom(...extremes, ...extremes.slice(1).map((value) => -value)),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );
  const positions = fc.array(position, { minLength: 4, maxLength: 4 });
  const landsInPlace = fc.property(positions, fc.nat(3), fc.nat(3), (values, from, to) => {
    const { edit, plan } = checkedTree(positioned(values));
    const order = plan().split('\n');
    const [id] = order.splice(from, 1);
    edit(moveTask(id, topOf('Home', order[to])));
    edit(
      addOutline(
        topOf('Home'),
        ['X', 'Y', 'Z'].map((title) => ({ title, depth: 0 })),
      ),
    );
    expect(plan().split('\n')).toEqual([...order.toSpliced(to, 0, id), 'X', 'Y', 'Z']);
  });
  fc.assert(landsInPlace, { seed: 1, numRuns: 300 });
});
