import { act, screen } from 'expo-router/testing-library';

import { startGuidanceApp, startOperationAt } from '../../../../dev/testing/guidance-app';
import { advanceTimers } from '../../../../dev/testing/operation-screen';
import { renderApp } from '../../../../dev/testing/render-app';
import { toPosition } from '../../../../dev/testing/street-map';

async function renderGuidedOperation(url) {
  const app = await startGuidanceApp();
  const { id } = await startOperationAt(app);
  await app.services.operations.addVehicle(id, 'Peter 23/2');
  renderApp(app, url);
  await screen.findAllByText('Querweg 7', { exact: false });
  // The maps load their pack data in several steps.
  for (let step = 0; step < 5; step += 1) {
    await advanceTimers(1000);
  }
  return app;
}

const listNativeElements = (root = screen.UNSAFE_root) => root.findAll(({ type }) => typeof type === 'string');

/** Returns the native elements that `action` renders again: React gives each of them a new props object. */
async function listRenderedElements(action) {
  const previousProps = new Set(listNativeElements().map(({ props }) => props));
  await action();
  return listNativeElements().filter(({ props }) => !previousProps.has(props));
}

const getTexts = (elements) => elements.filter(({ type }) => type === 'Text').map(({ props }) => props.children);

async function advanceOneSecond({ fakes }) {
  fakes.clock.advanceTime(1000);
  await advanceTimers(1000);
}

async function emitFix({ fakes }) {
  await act(() => fakes.locationProvider.emitFix({ ...toPosition(0, 100), speedKmh: 36, headingDegrees: 0 }));
  await advanceTimers(100);
}

afterEach(() => jest.useRealTimers());

describe('in the active operation', () => {
  it('a clock tick renders only the stopwatches of the screen and the bar below it', async () => {
    const app = await renderGuidedOperation('/operations/active');

    expect(getTexts(await listRenderedElements(() => advanceOneSecond(app)))).toEqual(['00:01', 'Anfahrt 00:01']);
  });

  it('a fix renders only the guidance panel and the map', async () => {
    const app = await renderGuidedOperation('/operations/active');

    const elements = await listRenderedElements(() => emitFix(app));

    const expectedElements = ['guidance-panel', 'operation-map'].flatMap((id) =>
      listNativeElements(screen.getByTestId(id)),
    );
    expect(getTexts(elements)).toContain('500 m');
    expect(elements.filter((element) => !expectedElements.includes(element)).map(({ type }) => type)).toEqual([]);
  });
});

describe.each(['/operations', '/shifts', '/offences', '/more'])('on the tab %s', (url) => {
  it('a fix and a clock tick render only the stopwatch of the operation bar', async () => {
    const app = await renderGuidedOperation(url);

    const elements = await listRenderedElements(async () => {
      await emitFix(app);
      await advanceOneSecond(app);
    });

    expect(getTexts(elements)).toEqual(['00:01']);
    expect(elements.length).toBe(1);
  });
});
