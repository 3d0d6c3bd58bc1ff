import { assert, property, shuffledSubarray } from 'fast-check';
import { expect, test } from 'vitest';
import { dropRecord, nextState, putRecord, supersedes, winningStates } from './merge';

const edit = (held, note, now) => nextState(putRecord('log', { id: 'a', note }), held, now, note);
const remove = (held, now) => nextState(dropRecord('log', 'a'), held, now, 'delete');
const first = edit(undefined, 'first', 1000);

test('the later of two concurrent edits wins', () => {
  expect(supersedes(edit(first, 'late', 3000), edit(first, 'soon', 2000))).toBe(true);
  expect(supersedes(edit(first, 'soon', 2000), edit(first, 'late', 3000))).toBe(false);
});

test('an edit made after seeing another wins though its clock is behind', () => {
  const fast = edit(first, 'fast', 90_000_000);
  expect(supersedes(edit(fast, 'slow', 5), fast)).toBe(true);
});

test('a delete beats a later concurrent edit, and its own undo beats the delete', () => {
  const deleted = remove(first, 2000);
  expect(supersedes(edit(first, 'late', 9000), deleted)).toBe(false);
  expect(supersedes(edit(deleted, 'undone', 10), deleted)).toBe(true);
});

test('a fuller snapshot beats a later one', () => {
  const snapshot = (pending, now) =>
    nextState(putRecord('snapshot', { id: 's', pending }), undefined, now, 'x');
  expect(supersedes(snapshot(['air'], 9000), snapshot([], 1000))).toBe(false);
});

test('sending a state twice changes nothing', () => {
  expect(winningStates([{ ...first }], [first])).toEqual([]);
});

test('the same state wins in whatever order they arrive', () => {
  const restored = edit(remove(first, 1500), 'restored', 1600);
  const states = [first, edit(first, 'b', 2000), edit(first, 'c', 2000), remove(first, 4000), restored];
  const orders = shuffledSubarray(states, { minLength: states.length });
  assert(
    property(orders, (order) => {
      expect(winningStates(order, [])).toEqual([restored]);
    }),
    { seed: 1 },
  );
});
