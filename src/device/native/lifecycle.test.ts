import { AppState, type AppStateStatus } from 'react-native';
import { lifecycle } from './lifecycle';

function recordChanges(states: AppStateStatus[]): boolean[] {
  const changes: boolean[] = [];
  AppState.currentState = 'active';
  lifecycle.subscribe(isForeground => changes.push(isForeground));
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  states.forEach(state => emitState?.(state));
  return changes;
}

it('reports leaving and returning once each', () => {
  expect(recordChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});

it('stays in the foreground under a system prompt', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});
