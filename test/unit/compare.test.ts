import { columnSwapped, compareSlice, pickToggled } from '../../src/store/compareSlice';

const applyActions = (actions) =>
  actions.reduce(compareSlice.reducer, compareSlice.getInitialState()).routeIds;

test.each([
  ['a third pick replaces the first', ['a', 'b', 'c'], ['c', 'b']],
  ['a fourth pick replaces the second', ['a', 'b', 'c', 'd'], ['c', 'd']],
  ['picking a route again removes it', ['a', 'b', 'a'], ['b']],
])('%s', (_, pickedIds, expectedIds) => {
  expect(applyActions(pickedIds.map((id) => pickToggled(id)))).toEqual(expectedIds);
});

test('a column cannot be swapped to the route of the other column', () => {
  const actions = [pickToggled('a'), pickToggled('b'), columnSwapped({ routeId: 'b', column: 0 })];
  expect(applyActions(actions)).toEqual(['a', 'b']);
});
