import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/components/app/app-providers';
import { UserError } from '@/lib/errors';

import { startTestApp } from '../../../dev/testing/test-app';
import { useToastStore } from '../use-app';
import { useCommand } from '../use-command';

async function renderCommand(execute) {
  const { fakes, services } = await startTestApp();
  const wrapper = ({ children }) => (
    <AppProviders dependencies={fakes} services={services}>
      {children}
    </AppProviders>
  );
  const { result } = renderHook(() => ({ command: useCommand(execute), toastStore: useToastStore() }), { wrapper });

  async function runInputs(...inputs) {
    await act(async () => inputs.forEach(result.current.command.run));
    await waitFor(() => expect(result.current.command.isPending).toBe(false));
  }
  return { runInputs, getToast: () => result.current.toastStore.getState().toast };
}

it('runs a double tap once', async () => {
  const execute = jest.fn(async () => undefined);
  const { runInputs } = await renderCommand(execute);

  await runInputs('Peter 14/1', 'Peter 14/1');

  expect(execute).toHaveBeenCalledTimes(1);
});

it('runs two quick taps on different items', async () => {
  const execute = jest.fn(async () => undefined);
  const { runInputs } = await renderCommand(execute);

  await runInputs('Peter 14/1', 'Peter 14/2');

  expect(execute).toHaveBeenCalledTimes(2);
});

it('shows the cause of a failure', async () => {
  const { runInputs, getToast } = await renderCommand(() => Promise.reject(new UserError('failure', 'Speicher voll')));

  await runInputs('Peter 14/1');

  expect(getToast()).toEqual({ message: 'Speicher voll', isError: true });
});
