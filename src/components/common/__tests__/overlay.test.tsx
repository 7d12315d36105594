import { render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { Overlay, OverlayHost } from '../overlay';

// iOS, the platform of the test preset, has no back button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () => {
  let handlers = [];
  const backHandler = {
    addEventListener(_eventName, handler) {
      handlers.push(handler);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    },
    pressBack: () => handlers.findLast((handler) => handler()),
  };
  return { __esModule: true, default: backHandler };
});

jest.useFakeTimers();

function App({ overlayCount, onClose = () => {} }) {
  return (
    <OverlayHost>
      <Text>screen</Text>
      {overlayCount >= 1 ? (
        <Overlay title="sheet" onClose={() => onClose('sheet')}>
          <Text>sheet</Text>
          {overlayCount >= 2 ? (
            <Overlay title="dialog" onClose={() => onClose('dialog')}>
              <Text>dialog</Text>
            </Overlay>
          ) : null}
        </Overlay>
      ) : null}
    </OverlayHost>
  );
}

const getAccessibleTexts = () => screen.getAllByText(/./).map(({ props }) => props.children);

function isTouchCaptured(element) {
  return element !== null && (element.props.onStartShouldSetResponderCapture?.() || isTouchCaptured(element.parent));
}

it.each([
  [0, 'screen'],
  [1, 'sheet'],
  [2, 'dialog'],
])('with %i overlays, shows a screen reader the %s only', (overlayCount, expectedText) => {
  render(<App overlayCount={overlayCount} />);

  expect(getAccessibleTexts()).toEqual([expectedText]);
});

it('shows the screen to a screen reader again after the overlay has closed', () => {
  render(<App overlayCount={1} />);

  screen.rerender(<App overlayCount={0} />);

  expect(getAccessibleTexts()).toEqual(['screen']);
});

it('gives the back button to the top overlay after the one below has rendered again', () => {
  const onClose = jest.fn();
  render(<App overlayCount={2} />);
  screen.rerender(<App overlayCount={2} onClose={onClose} />);

  BackHandler.pressBack();

  expect(onClose.mock.calls).toEqual([['dialog']]);
});

it.each([
  [100, true],
  [400, false],
])('%i ms after an overlay has closed, ignores a touch: %s', (elapsedMs, isIgnored) => {
  render(<App overlayCount={1} />);
  screen.rerender(<App overlayCount={0} />);

  jest.advanceTimersByTime(elapsedMs);

  expect(isTouchCaptured(screen.getByText('screen'))).toBe(isIgnored);
});
