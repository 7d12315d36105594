import { runInNewContext } from 'node:vm';

import { renderLiveActivity } from '../live-activity-layout';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const props = {
  title: '150 m · Rechts abbiegen',
  subtitle: 'Heußweg',
  footer: 'Ankunft ca. 01:15 Uhr',
  compactText: '150 m',
  staleText: 'Nicht aktuell',
  systemImage: 'arrow.turn.up.right',
  colors: {},
};

/** Evaluates the layout as the widget extension does: as source text, with only @expo/ui and JSX as globals. */
function evaluateLayout(environment) {
  const createNode = (type, nodeProps) => ({ type, props: nodeProps });
  const components = ['HStack', 'VStack', 'Image', 'Spacer', 'Text'].map((name) => [name, name]);
  const modifierNames = [
    'activityBackgroundTint',
    'font',
    'foregroundStyle',
    'lineLimit',
    'minimumScaleFactor',
    'padding',
  ];
  const modifiers = modifierNames.map((name) => [name, () => name]);
  const globals = { ...Object.fromEntries([...components, ...modifiers]), _jsx: createNode, _jsxs: createNode };
  return runInNewContext(`(${renderLiveActivity})`, globals)(props, environment);
}

it('shows the turn in the small layout for the watch', () => {
  expect(JSON.stringify(evaluateLayout({}).bannerSmall)).toContain('150 m · Rechts abbiegen');
});

it('replaces the arrival time once the content is stale', () => {
  const banner = JSON.stringify(evaluateLayout({ isStale: true }).banner);

  expect([banner.includes('Nicht aktuell'), banner.includes('Ankunft')]).toEqual([true, false]);
});
