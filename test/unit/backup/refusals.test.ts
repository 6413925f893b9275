import * as fc from 'fast-check';
import { explainProblem } from '../../../src/features/backup/phrases';
import frozen from '../../cases/backup-v1.json';
import { brokenInvariants, snapshotOf } from '../../support/invariants';
import { amount } from '../../support/stress';
import { exported, read, readEdited } from '../../support/backups';

jest.mock('expo-localization', () => jest.requireActual('../../support/britishDevice'));

const RUNS = { seed: 5, numRuns: amount({ slice: 500, full: 50_000 }) };

const causeOf = (edit) => explainProblem(readEdited(edit)).cause;

test.each([
  ['nothing', '', 'empty'],
  ['white space', '\ufeff \r\n', 'empty'],
  ['a picture', [0x89, 0x50, 0x4e, 0x47, 0xff, 0], 'notJson'],
  ['endless objects', '{"a":'.repeat(200_000), 'notJson'],
  ['endless brackets', '['.repeat(1_000_000), 'notJson'],
  ['null', 'null', 'otherFormat'],
  ['an array', '[]', 'otherFormat'],
  ['another format', '{"format":"notes","version":1}', 'otherFormat'],
])('a file of %s is not a valid backup', (_what, content, fault) => {
  expect(read(content)).toEqual({ fault });
  expect(explainProblem({ fault })).toEqual({
    title: 'Not a valid backup',
    cause: expect.stringMatching(/^The file/),
  });
});

test.each([
  ['"tasks": [],\n}', 'line 4, column 1, a closing bracket follows a comma'],
  ['"tasks": [{},]}', 'line 3, column 14, a closing bracket follows a comma'],
  ['// mine\n"tasks": []}', 'line 3, column 1, there is a comment'],
  ['“tasks”: []}', 'line 3, column 1, there is an unexpected word or sign'],
  ['"tasks": [] "lists": []}', 'line 3, column 13, a comma or a closing bracket was expected'],
  ['"notes": "C:\\Users"}', 'line 3, column 10, a text has a tab or a backslash'],
  ['"notes": "one\ntwo"}', 'line 3, column 10, a text has no closing quote'],
  ['"notes": "on', 'line 3, column 10, it ends unexpectedly'],
  ['"tasks": []\n', 'line 4, column 1, it ends unexpectedly'],
  ['"tasks": }', 'line 3, column 10, a value was expected'],
  ['"tasks": []}}', 'line 3, column 13, there is more after'],
])('a file edited by hand to end in %j is refused with the place and the reason', (end, reason) => {
  expect(explainProblem(read(`{\r\n"format": "todo-tree",\n${end}`)).cause).toContain(reason);
});

test.each([
  [0, [2]],
  [5, [2]],
  [-2, [2]],
  [2, [1, 2]],
  [2, []],
  [2, null],
])('week %i of the month, beside the weekdays %j, is refused', (weekOfMonth, weekdays) => {
  expect(causeOf(({ rule }) => Object.assign(rule, { weekOfMonth, weekdays }))).toBe(
    'Repeat rule 1 has an invalid “weekOfMonth”. It must be 1 to 4, or -1 for the last, beside exactly one weekday.',
  );
});

test('a newer version says so, whatever else it holds', () => {
  expect(explainProblem(read('{"format":"todo-tree","version":2}')).cause).toMatch(
    /newer version .*format 2/,
  );
});

test.each([
  ['Task 1 (“A”) is inside its own sub-tasks.', ({ A }) => (A.parentId = 'C')],
  ['Task 4 (“D”) is inside its own sub-tasks.', ({ D }) => (D.parentId = 'D')],
  ['Task 2 (“B”) has a parent that is not in the file.', ({ B }) => (B.parentId = 'constructor')],
  ['Task 4 (“D”) has its parent in another list.', ({ D }) => (D.parentId = 'A')],
  ['Task 4 (“D”) belongs to a list that is not in the file.', ({ D }) => (D.listId = '__proto__')],
  ['Task 1 (“A”) has a repeat rule that is not in the file.', ({ file }) => (file.repeats = [])],
  ['Task 5 (“D”) has the same id as an earlier one.', ({ file, D }) => file.tasks.push(D)],
  ['List 3 (“Home”) has the same id as an earlier one.', ({ file, home }) => file.lists.push(home)],
  ['Repeat rule 2 has the same id as an earlier one.', ({ file, rule }) => file.repeats.push(rule)],
  ['Task 5 is not a JSON object.', ({ file }) => file.tasks.push(null)],
  ['The file has no “tasks”. It must be a JSON array.', ({ file }) => delete file.tasks],
  ['Task 3 has no “title”. It must be text of 1 to 500 characters.', ({ C }) => delete C.title],
  [
    'Task 2 (“{{field}} $t(x) <b>”) has an invalid “done”. It must be true or false.',
    ({ B }) => Object.assign(B, { title: '{{field}} $t(x) <b>', done: 1 }),
  ],
])('%s', (cause, edit) => expect(causeOf(edit)).toBe(cause));

const BAD_MOMENTS = [
  'yesterday',
  '2026-03-01',
  '2026-02-30T08:00:00.000Z',
  '2026-03-01T24:00:00Z',
  '2026-03-01T08:00+25:00',
  0,
];
const BAD_VALUES = {
  file: { version: [0, 1.5, '1', null], exportedAt: ['soon'], lists: [{}], tasks: [null], repeats: [''] },
  home: {
    id: ['', 1],
    name: ['', ' ', 'x'.repeat(61)],
    color: ['teal', '#12345'],
    position: ['1'],
    createdAt: [null],
  },
  A: {
    id: ['', null],
    listId: [null],
    parentId: ['', 0],
    repeatId: [false],
    position: [null],
    title: ['', '\u200b', 'x'.repeat(501), 7],
    notes: ['x'.repeat(5001), []],
    collapsed: ['yes'],
    dueDate: ['2026-02-29', '2026-13-01', '31/01/2026', ''],
    dueTime: ['24:00', '9:00', '09:60'],
    doneAt: [true],
    movedFrom: ['2026-02-30'],
    anchorDay: [0, 32],
    reminderAt: BAD_MOMENTS,
    createdAt: [...BAD_MOMENTS, '9999-12-31T23:59:00-05:00'],
    updatedAt: [null],
  },
  rule: {
    freq: ['hourly'],
    interval: [0, 366, 1.5],
    weekdays: [[7], [-1], 1],
    anchorDay: [0, 32],
    anchorMonth: [0, 13],
    movedFrom: ['2026-02-30', 1],
  },
};

describe.each(Object.entries(BAD_VALUES))('in %s', (record, fields) => {
  test.each(Object.entries(fields))('a bad %s is named', (field, values) => {
    for (const value of values) {
      expect(causeOf((parts) => (parts[record][field] = value))).toContain(
        `has an invalid “${field}”. It must be`,
      );
    }
  });
});

test('a position too large for a number is refused', () => {
  const text = JSON.stringify(frozen).replace('"position":1,', '"position":1e999,');
  expect(read(text)).toMatchObject({ fault: 'badField', field: 'position' });
});

function expectSoundOrRefused(content) {
  const result = read(content);
  if (result.fault) {
    expect(explainProblem(result).cause).toMatch(/^(The file|It|List|Task|Repeat rule) .*\.$/s);
    expect(explainProblem(result).cause).not.toMatch(/backup\.\w/);
  } else {
    expect(brokenInvariants(result.tree)).toEqual([]);
    expect(snapshotOf(read(exported(result)).tree)).toEqual(snapshotOf(result.tree));
  }
}

test('changed values give a sound tree or a named refusal', () => {
  const objectsIn = (file) => [file, ...file.lists, ...file.tasks, ...file.repeats];
  const anyObject = fc.nat(objectsIn(frozen).length - 1);
  const change = fc.record({
    target: anyObject,
    key: fc.nat(),
    donor: anyObject,
    junk: fc.option(fc.tuple(fc.jsonValue()), { freq: 2 }),
  });
  const property = fc.property(fc.array(change, { minLength: 1, maxLength: 3 }), (changes) => {
    const objects = objectsIn(structuredClone(frozen));
    for (const { target, key, donor, junk } of changes) {
      const fields = Object.keys(objects[target]);
      const field = fields[key % fields.length];
      objects[target][field] = junk ? junk[0] : objects[donor][field];
    }
    expectSoundOrRefused(JSON.stringify(objects[0]));
  });
  fc.assert(property, RUNS);
});

test('so do changed bytes', () => {
  const bytes = Buffer.from(JSON.stringify(frozen));
  const property = fc.property(
    fc.nat(bytes.length),
    fc.nat(8),
    fc.uint8Array({ maxLength: 3 }),
    (at, cut, added) =>
      expectSoundOrRefused(Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + cut)])),
  );
  fc.assert(property, RUNS);
});
