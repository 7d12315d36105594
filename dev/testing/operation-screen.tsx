import { act, fireEvent, screen } from 'expo-router/testing-library';

import { TOUCH_DELAY_MS } from '@/components/operations/double-tap-boundary';

import { renderApp } from './render-app';
import { startTestOperation, type TestOperation } from './start-test-operation';

export function advanceTimers(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control after the pause that separates two deliberate taps. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await screen.findByRole(role, { name });
  await advanceTimers(TOUCH_DELAY_MS);
  fireEvent.press(screen.getByRole(role, { name }));
}

/** Renders the screen of the operation in `app`, or of a new one. */
export async function renderOperation(app?: TestOperation, query = ''): Promise<TestOperation> {
  const operationApp = app ?? (await startTestOperation());
  renderApp(operationApp, `/operations/active${query}`);
  await screen.findByText('Kräfte', { includeHiddenElements: true });
  return operationApp;
}
