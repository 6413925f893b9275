import { addDays } from '@/calendar';
import { MOST_PENDING } from '@/features/reminders/upcoming';
import { FILE_NAMES } from '@/storage';
import {
  catchUpTask,
  completeTask,
  deleteList,
  deleteTask,
  reopenTask,
  rewriteTask,
  scheduleTask,
} from '@/tree';
import { at, phoneWith } from './phone';

const DUE = { dueDate: '2026-03-03', dueTime: '15:00', reminderAt: at('2026-03-03 14:30') };

describe('following edits', () => {
  test('scenario: moving the due date leaves one pending reminder, as far ahead of it', async () => {
    const phone = await phoneWith('A', { A: DUE });
    await phone.commit(scheduleTask('A', { dueDate: '2026-03-04' }));
    expect(phone.alarms()).toEqual(['A 2026-03-04 14:30']);
  });

  test.each([
    ['completing its branch', completeTask('A')],
    ['deleting its branch', deleteTask('A')],
    ['deleting its list', deleteList('Home')],
    ['clearing it', scheduleTask('C', { reminderAt: null })],
    ['moving it into the past', scheduleTask('C', { reminderAt: at('2026-03-03 09:45') })],
  ])('%s cancels a reminder, and Undo brings it back', async (_, edit) => {
    const phone = await phoneWith('A\n  B\n    C', { C: DUE });
    await phone.commit(edit);
    expect(phone.alarms()).toEqual([]);
    await phone.undo();
    expect(phone.alarms()).toEqual(['C 2026-03-03 14:30']);
  });

  test('a notification names its task and place, and follows a renaming', async () => {
    const phone = await phoneWith('A\n  B', { B: { reminderAt: DUE.reminderAt } });
    expect(phone.system.alarms()).toMatchObject([{ title: 'B', body: 'Home › A' }]);
    await phone.commit(rewriteTask('A', { title: 'Bills' }));
    expect(phone.system.alarms()).toMatchObject([{ title: 'B', body: 'Home › Bills' }]);
  });

  test('an unrelated edit asks nothing of the system', async () => {
    const phone = await phoneWith('A\nB', { A: DUE });
    phone.system.calls = [];
    await phone.commit(completeTask('B'));
    expect(phone.system.calls).toEqual([]);
  });

  test('edits made while a booking is under way end in the last one', async () => {
    const phone = await phoneWith('A', { A: DUE });
    for (let days = 1; days <= 20; days++) {
      phone.store.commit(scheduleTask('A', { dueDate: addDays(DUE.dueDate, days) }));
      void phone.scheduler.flush();
      await Promise.resolve();
    }
    await phone.settle();
    expect(phone.alarms()).toEqual(['A 2026-03-23 14:30']);
  });
});

describe('repeats', () => {
  test('scenario: ticking a weekly branch moves its reminders on, and Undo moves them back', async () => {
    const phone = await phoneWith('P\n  B\n    [x] C', {
      P: { ...DUE, repeat: { freq: 'weekly' } },
      C: { reminderAt: at('2026-03-03 12:00') },
    });
    await phone.commit(completeTask('P'));
    expect(phone.alarms(2)).toEqual(['C 2026-03-10 12:00', 'P 2026-03-10 14:30']);
    await phone.undo();
    expect(phone.alarms(2)).toEqual(['P 2026-03-03 14:30', 'P 2026-03-10 14:30']);
  });

  test('scenario: a daily step ticked before its daily parent rings once, on 4 March', async () => {
    const daily = { ...DUE, repeat: { freq: 'daily' } };
    const phone = await phoneWith('P\n  C', { P: daily, C: daily });
    await phone.commit(completeTask('C'));
    await phone.commit(completeTask('P'));
    expect(phone.alarms(2).sort()).toEqual(['C 2026-03-04 14:30', 'P 2026-03-04 14:30']);
  });

  test('scenario: a repeat paused under a done parent is silent until it is unticked', async () => {
    const phone = await phoneWith('P\n  C', {
      C: { dueDate: '2026-03-10', reminderAt: at('2026-03-10 09:00'), repeat: { freq: 'weekly' } },
    });
    await phone.commit(completeTask('P'));
    expect(phone.alarms()).toEqual([]);
    await phone.commit(reopenTask('C'));
    expect(phone.alarms(1)).toEqual(['C 2026-03-10 09:00']);
  });

  test('scenario: an overdue daily steps to 27 February with only future rings pending, then catches up', async () => {
    const phone = await phoneWith('A', {
      A: { dueDate: '2026-02-26', reminderAt: at('2026-02-26 18:00'), repeat: { freq: 'daily' } },
    });
    await phone.commit(completeTask('A'));
    expect(phone.store.task('A').dueDate).toBe('2026-02-27');
    const pending = phone.alarms();
    expect(pending.slice(0, 2)).toEqual(['A 2026-03-03 18:00', 'A 2026-03-04 18:00']);
    await phone.commit(catchUpTask('A'));
    expect([phone.store.task('A').dueDate, phone.alarms()]).toEqual(['2026-03-03', pending]);
  });
});

describe('the system', () => {
  test.each([false, true])(
    'scenario: after it forgets all (still listing them: %s), two starts leave each future reminder once',
    async (stillListed) => {
      const phone = await phoneWith('A\nB\nPast\n[x] Done', {
        A: DUE,
        B: { reminderAt: at('2026-04-01 08:00') },
        Past: { reminderAt: at('2026-03-03 09:59') },
        Done: DUE,
      });
      phone.system.forget({ stillListed });
      await phone.launch();
      await phone.launch();
      expect(phone.alarms()).toEqual(['A 2026-03-03 14:30', 'B 2026-04-01 08:00']);
      expect(phone.status().failed.size).toBe(0);
    },
  );

  test('holds only the soonest reminders, and gets more as those go', async () => {
    const days = Array.from({ length: 100 }, (_, index) => addDays('2026-03-04', index));
    const fields = Object.fromEntries(days.map((day) => [day, { reminderAt: at(`${day} 12:00`) }]));
    const phone = await phoneWith([...days].reverse().join('\n'), fields);
    const held = () => phone.system.alarms().map(({ taskId }) => taskId);
    expect(held()).toEqual(days.slice(0, MOST_PENDING));

    await phone.commit(completeTask(days[0]));
    expect(held()).toEqual(days.slice(1, MOST_PENDING + 1));

    phone.setClock(`${days[9]} 18:00`);
    expect(phone.system.deliver()).toHaveLength(9);
    await phone.foreground();
    expect(held()).toEqual(days.slice(10, MOST_PENDING + 10));
  });

  test.each(['14:29:59', '14:30:00', '15:10:00'])(
    'keeps an alarm that has yet to ring at %s',
    async (time) => {
      const phone = await phoneWith('A', { A: DUE });
      phone.setClock(`2026-03-03 ${time}`);
      await phone.foreground();
      await phone.launch();
      expect(phone.alarms()).toEqual(['A 2026-03-03 14:30']);
      await phone.commit(completeTask('A'));
      expect(phone.alarms()).toEqual([]);
    },
  );

  test('loses the old alarm of a reminder that moves into the past as the app returns', async () => {
    const phone = await phoneWith('A', { A: DUE });
    phone.store.commit(scheduleTask('A', { reminderAt: at('2026-03-03 09:45') }));
    await Promise.all([phone.foreground(), phone.store.flush()]);
    expect(phone.alarms()).toEqual([]);
  });

  test('keeps its alarms while the task file is unreadable', async () => {
    const phone = await phoneWith('A', { A: DUE });
    await phone.storage.files.write(FILE_NAMES.main, '{"form');
    await phone.launch();
    expect(phone.store.getState().status).toBe('damaged');
    expect(phone.alarms()).toEqual(['A 2026-03-03 14:30']);
  });
});

describe('failures', () => {
  test('scenario: when scheduling throws, all is saved and flagged, then scheduled once allowed', async () => {
    const phone = await phoneWith('A');
    phone.system.failing.add('schedule');
    await phone.commit(scheduleTask('A', DUE));
    expect((await phone.store.restart()).task('A')).toMatchObject(DUE);
    expect([...phone.status().failed]).toEqual(['A']);

    phone.system.failing.clear();
    await phone.foreground();
    expect(phone.alarms()).toEqual(['A 2026-03-03 14:30']);
    expect(phone.status().failed.size).toBe(0);
  });

  test('a failed booking keeps an alarm at the right time, and never one at the wrong time', async () => {
    const phone = await phoneWith('A', { A: DUE });
    phone.system.failing.add('schedule');
    await phone.foreground();
    expect(phone.alarms()).toEqual(['A 2026-03-03 14:30']);
    await phone.commit(scheduleTask('A', { dueDate: '2026-03-04' }));
    expect(phone.alarms()).toEqual([]);
  });

  test('a failed cancellation flags nothing, and is tried again', async () => {
    const phone = await phoneWith('A\nB', { A: DUE, B: DUE });
    phone.system.failing.add('cancel');
    await phone.commit(completeTask('A'));
    await phone.commit(scheduleTask('B', { dueDate: '2026-03-04' }));
    expect(phone.status().failed.size).toBe(0);
    phone.system.failing.clear();
    await phone.commit(rewriteTask('A', { notes: 'Paid' }));
    expect(phone.alarms()).toEqual(['B 2026-03-04 14:30']);
  });

  test.each(['permission', 'pending'])(
    'a start at which %s fails is made good by the next edit',
    async (call) => {
      const phone = await phoneWith('A\nB', { A: DUE });
      phone.system.forget();
      phone.system.failing.add(call);
      await phone.launch();
      phone.system.failing.clear();
      await phone.commit(completeTask('B'));
      expect(phone.alarms()).toEqual(['A 2026-03-03 14:30']);
    },
  );
});

describe('permission', () => {
  const prompts = ({ system }) => system.calls.filter((call) => call === 'requestPermission').length;

  test('is asked for at the first reminder, and not before', async () => {
    const phone = await phoneWith('A', {}, { permission: 'undetermined' });
    await phone.commit(scheduleTask('A', { dueDate: '2026-03-03' }));
    expect(prompts(phone)).toBe(0);
    await phone.commit(scheduleTask('A', DUE));
    await phone.settle();
    expect(prompts(phone)).toBe(1);
    expect(phone.alarms()).toEqual(['A 2026-03-03 14:30']);
  });

  test('once refused leads to the settings, and the saved reminder is booked on return', async () => {
    const phone = await phoneWith('A', {}, { permission: 'undetermined', answer: 'denied' });
    await phone.commit(scheduleTask('A', DUE));
    await phone.settle();
    expect([phone.status().permission, phone.alarms()]).toEqual(['denied', []]);

    phone.scheduler.allow();
    expect(phone.system.calls.at(-1)).toBe('openSettings');
    phone.system.permission = 'granted';
    await phone.foreground();
    expect(phone.alarms()).toEqual(['A 2026-03-03 14:30']);
  });

  test('once dismissed is not asked for again while the same reminder is adjusted', async () => {
    const phone = await phoneWith('A', {}, { permission: 'undetermined', answer: 'undetermined' });
    await phone.commit(scheduleTask('A', DUE));
    await phone.commit(scheduleTask('A', { reminderAt: at('2026-03-03 14:45') }));
    expect(prompts(phone)).toBe(1);
  });
});

describe('where exact alarms are withheld', () => {
  const questions = ({ system }) => system.calls.filter((call) => /^(request|ask)/.test(call));
  const delays = ({ system }) => system.alarms().map(({ lateMs }) => lateMs);

  async function afterTwoReminders(options) {
    const phone = await phoneWith('A\nB', {}, { exactAlarms: false, ...options });
    await phone.commit(scheduleTask('A', DUE));
    await phone.commit(scheduleTask('B', DUE));
    return phone;
  }

  test.each([
    [{ permission: 'undetermined' }, ['requestPermission', 'askForExactAlarms']],
    [{ permission: 'undetermined', answer: 'denied' }, ['requestPermission']],
    [{ permission: 'granted' }, ['askForExactAlarms']],
    [{ exactAlarms: true }, []],
  ])('with %j, the first reminder alone leads to %j', async (options, expected) => {
    expect(questions(await afterTwoReminders(options))).toEqual(expected);
  });

  test('reminders are flagged as late, and are on time once the user returns from allowing them', async () => {
    const phone = await afterTwoReminders({});
    expect([phone.status().onTime, delays(phone)]).toEqual([false, [3_600_000, 3_600_000]]);
    phone.system.exactAlarms = true;
    await phone.foreground();
    expect([phone.status().onTime, delays(phone)]).toEqual([true, [0, 0]]);
  });
});
