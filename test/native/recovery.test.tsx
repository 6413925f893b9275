import { screen } from '@testing-library/react-native';
import { FILE_NAMES } from '../../src/storage';
import { buildTree } from '../../src/tree';
import { documentText, memoryFiles } from '../support/memoryStorage';
import { recordsFrom } from '../support/plans';
import './hermesDecoder';
import { press, startPhone, wait } from './phone';

test('a cut file can be kept, and then shared and imported from Settings', async () => {
  const cut = documentText(buildTree(recordsFrom({ Home: 'A\n  B' }))).slice(0, -1);
  const phone = await startPhone('', { files: memoryFiles({ [FILE_NAMES.main]: cut }) });
  await press(screen.getByRole('button', { name: 'Keep what can be read (2 tasks)' }));
  await wait(500);
  expect(phone.savedPlan()).toEqual(['A', '  B']);

  await press(screen.getByRole('button', { name: 'See set-aside files' }));
  for (const id of ['set-aside-file', 'set-aside-share', 'set-aside-import']) {
    await wait(500);
    await press(id);
  }
  await wait(500);
  expect(Buffer.from(phone.fileExchange.share.mock.lastCall[1]).toString()).toBe(cut);
  expect(screen.getByText('2 tasks in 1 list')).toBeOnTheScreen();
});
