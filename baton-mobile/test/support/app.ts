import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { deleteApp, getApps } from 'firebase/app';
import { ScrollView, View, type MeasureOnSuccessCallback } from 'react-native';
import { setDependencies } from '../../lib/dependencies';
import { createFirebaseClients } from '../../lib/firebase';
import type { PushChannel } from '../../types/push';
import { PASSWORD } from './fake-server';
import { MEMBER } from './fake-workspace';

type ReactTestInstance = ReturnType<typeof screen.getByRole>;

const SCREEN_WIDTH = 390;
const LIST_HEIGHT = 600;
const ROW_HEIGHT = 80;

/** A native view reports its size synchronously. The preset's `measure` never reports one. */
function mockMeasurement(prototype: object, height: number): void {
  const measure = (onSuccess: MeasureOnSuccessCallback): void =>
    onSuccess(0, 0, SCREEN_WIDTH, height, 0, 0);
  Object.assign(prototype, { measure });
}

/** Renders the app with new Firebase clients. Only AsyncStorage remains from an earlier launch. */
export async function launchApp(pushChannel: PushChannel | null = null): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
  setDependencies({
    ...createFirebaseClients({ apiKey: 'api-key', projectId: 'demo-native' }, 'us-central1'),
    googleSignIn: {
      authorizationEndpoint: 'https://google.example/authorize',
      tokenEndpoint: 'https://google.example/token',
      clientId: 'phone-client-id',
    },
    pushChannel,
    widgetScriptUrl: 'https://widget.example/widget.js',
  });
  mockMeasurement(ScrollView.prototype, LIST_HEIGHT);
  mockMeasurement(View.prototype, ROW_HEIGHT);
  renderRouter('./app');
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function restartApp(pushChannel?: PushChannel): Promise<void> {
  screen.unmount();
  await launchApp(pushChannel);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function submitCredentials(email = MEMBER.email, password = PASSWORD): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

export function findInboxHeading(): Promise<ReactTestInstance> {
  return screen.findByRole('heading', { name: 'Inbox' });
}

export async function launchSignedInApp(pushChannel?: PushChannel): Promise<void> {
  await launchApp(pushChannel);
  await submitCredentials();
  await findInboxHeading();
}

export async function openSettings(): Promise<void> {
  await userEvent.press(await screen.findByText('Settings'));
}

export async function signOutFromSettings(): Promise<void> {
  await openSettings();
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' }, { timeout: 5000 });
}

function fireLayout(element: ReactTestInstance, height: number): void {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: SCREEN_WIDTH, height } },
  });
}

/** The test renderer computes no layout, and a list is inert until it and its rows have a size. */
export async function layOutLists(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  for (const list of screen.UNSAFE_getAllByType(ScrollView)) {
    fireLayout(list, LIST_HEIGHT);
    const rows = within(list)
      .UNSAFE_queryAllByType(View)
      .filter((view) => view.props.onLayout);
    rows.forEach((row) => fireLayout(row, ROW_HEIGHT));
  }
  await act(() => jest.advanceTimersByTimeAsync(100));
}
