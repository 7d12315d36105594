import { createFakes, startTestApp } from '../../../../dev/testing/test-app';

it('reports a declined prompt as denied, although Android would show it again', async () => {
  const fakes = createFakes();
  fakes.conditions.setState({ locationPermission: 'undetermined' });
  fakes.locationProvider.requestAccess = async () => undefined;
  const { position } = (await startTestApp(fakes)).services.operations;
  expect(position.store.getState().access).toBe('undetermined');

  await position.requestAccess();

  expect(position.store.getState().access).toBe('denied');
});
