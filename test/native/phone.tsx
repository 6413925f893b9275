import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { systemLook } from '../../platform/systemLook';
import { toast } from '../../src/components';
import { Sprigline } from '../../src/startup';
import { FILE_NAMES } from '../../src/storage';
import { buildTree } from '../../src/tree';
import { memoryNotifier } from '../support/memoryNotifier';
import { NOW, planOf, recordsFrom } from '../support/plans';
import { scriptedAds } from '../support/scriptedAds';
import { storageWith } from '../support/testStore';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  toast.clear();
});

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(element) {
  fireEvent.press(typeof element === 'string' ? screen.getByTestId(element) : element);
  await wait(0);
}

export const checkbox = (title) => screen.getByRole('checkbox', { name: title });
export const rowButton = (title) => screen.getByRole('button', { name: new RegExp(`^${title}, level`) });
export const titles = () =>
  screen.getAllByTestId('task-row').map((row) => within(row).getByTestId('task-title').props.children);

/** Starts the whole app on stand-ins, with the plan in a list called Home. */
export async function startPhone(plan, { fields, stored = {}, ...standIns } = {}) {
  const services = {
    ...storageWith(recordsFrom({ Home: plan }, fields)),
    fileExchange: { share: jest.fn(async () => {}), pick: jest.fn(async () => null) },
    notifier: memoryNotifier(),
    ads: scriptedAds(),
    systemLook,
    ...standIns,
  };
  for (const [key, value] of Object.entries(stored))
    services.keyValues.contents.set(`sprigline/${key}`, JSON.stringify(value));
  render(<Sprigline services={services} />);
  await wait(0);
  return {
    ...services,
    savedPlan: () => planOf(buildTree(JSON.parse(services.files.contents.get(FILE_NAMES.main))), 'Home'),
  };
}

export async function startInList(plan, options) {
  const phone = await startPhone(plan, options);
  await press('list-card');
  return phone;
}
