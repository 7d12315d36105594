import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { i18n } from '@/lib/i18n';

import { OverlayHost, Scrim } from '../overlay';
import { PromptDialog } from '../prompt-dialog';

function renderPrompt() {
  const onCancel = jest.fn();
  const props = { title: 'Nachtrag', field: { label: 'Text' }, confirmLabel: 'Speichern', onSubmit() {}, onCancel };
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <OverlayHost>
          <PromptDialog isOpen {...props} />
        </OverlayHost>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  return onCancel;
}

const typeText = () => fireEvent.changeText(screen.getByLabelText('Text'), 'Die Zeugin ruft zurück.');
const tapBesideDialog = () => fireEvent.press(screen.UNSAFE_getByType(Scrim));

it('closes on a tap beside it while nothing is typed', () => {
  const onCancel = renderPrompt();

  tapBesideDialog();

  expect(onCancel).toHaveBeenCalled();
});

it('keeps typed text on a tap beside it', () => {
  const onCancel = renderPrompt();
  typeText();

  tapBesideDialog();

  expect(onCancel).not.toHaveBeenCalled();
});

it('discards typed text on "Abbrechen"', () => {
  const onCancel = renderPrompt();
  typeText();

  fireEvent.press(screen.getByRole('button', { name: 'Abbrechen' }));

  expect(onCancel).toHaveBeenCalled();
});
