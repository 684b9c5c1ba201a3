import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { launchSignedInApp, layOutLists } from './support/app';
import { VISITOR_NAME, VISITOR_QUESTION } from './support/fake-workspace';

beforeEach(async () => {
  await launchSignedInApp();
  await layOutLists();
  fireEvent.press(screen.getByRole('button', { name: new RegExp(VISITOR_NAME) }));
  await act(() => jest.advanceTimersByTimeAsync(1));
});

it('keeps the virtualized list transparent behind the static rows', () => {
  const list = within(screen.getByLabelText('Messages')).UNSAFE_getByProps({
    'aria-hidden': true,
    collapsable: false,
  });

  expect(list.props.style).toMatchObject({ opacity: 0 });
});

it('replaces the static rows once the virtualized list is ready', async () => {
  await waitFor(() => expect(screen.getByLabelText('Messages')).not.toBeBusy(), { timeout: 5000 });

  const list = within(screen.getByLabelText('Messages')).UNSAFE_getByType(ScrollView);
  expect(within(list).getByText(VISITOR_QUESTION)).toBeVisible();
  expect(screen.getAllByText(VISITOR_QUESTION)).toHaveLength(1);
});
