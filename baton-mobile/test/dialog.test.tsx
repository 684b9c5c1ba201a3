import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Dialog } from '../components/ui/Dialog';

function Dialogs({ openTitles }: { openTitles: string[] }): ReactElement {
  return (
    <>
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
    </>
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

it('flashes its scroll indicator when it is presented', () => {
  fireEvent(screen.getByRole('heading'), 'show');

  expect(ScrollView.prototype.flashScrollIndicators).toHaveBeenCalledTimes(1);
});
