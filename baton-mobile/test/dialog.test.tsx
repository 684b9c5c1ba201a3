import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Dialog } from '../components/ui/Dialog';
import { i18n } from '../lib/i18n';

function Dialogs({ openTitles }: { openTitles: string[] }): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      {['Resolve anyway?', 'Send anyway?'].map((title) => (
        <Dialog
          key={title}
          isOpen={openTitles.includes(title)}
          title={title}
          confirmLabel="Confirm"
          onConfirm={jest.fn()}
          onCancel={jest.fn()}
        />
      ))}
    </I18nextProvider>
  );
}

beforeEach(() => {
  render(<Dialogs openTitles={['Send anyway?']} />);
  screen.rerender(<Dialogs openTitles={['Send anyway?', 'Resolve anyway?']} />);
});

it('presents only the dialog that opened first', () => {
  expect(screen.getByRole('heading')).toHaveTextContent('Send anyway?');
});

it('presents the next dialog when the first one closes', () => {
  screen.rerender(<Dialogs openTitles={['Resolve anyway?']} />);

  expect(screen.getByRole('heading')).toHaveTextContent('Resolve anyway?');
});
