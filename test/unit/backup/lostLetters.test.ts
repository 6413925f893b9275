import { contentsOf, exported, read } from '../../support/backups';
import { planOf, recordsFrom } from '../../support/plans';

const exportOf = (title) => exported(contentsOf(recordsFrom({ Home: title })));

test('a file saved in an encoding that would lose letters is refused', () => {
  expect(read(Buffer.from(exportOf('Café'), 'latin1'))).toEqual({ fault: 'garbled' });
  expect(planOf(read(Buffer.from(exportOf('Tea'), 'latin1')).tree, 'Home')).toEqual(['Tea']);
});

test('a title that really holds the replacement character comes back', () => {
  expect(planOf(read(exportOf('Caf\\\ufffd')).tree, 'Home')).toEqual(['Caf\\\ufffd']);
});
