import { jest } from '@jest/globals';
import { DAY_MS } from '@tactwell/core/time';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

const SETTLE_TIME_MS = 1000;
const LAYOUT = { x: 0, y: 0, width: 390, height: 640 };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../apps/mobile/index.js');

/** Runs `action`, then the promises and timers that it starts. */
export function runAndSettle(action = () => {}) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  });
}

/** The test renderer has no layout engine, and some views render only once they have a size. */
function emitLayoutEvents() {
  const views = screen.root.findAll((node) => node.type === 'View' && node.props.onLayout);
  for (const view of views) fireEvent(view, 'layout', { nativeEvent: { layout: LAYOUT } });
}

/** Mounts the component that the native projects request. */
export async function mountApp() {
  // The stores outlive each mount, and a new day resets their use counts.
  jest.setSystemTime(Date.now() + DAY_MS);
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Tactwell');
  render(createElement(getComponent()));
  await runAndSettle();
  await runAndSettle(emitLayoutEvents);
}

async function pressElement(element) {
  await userEvent.press(element);
  await runAndSettle();
  await runAndSettle(emitLayoutEvents);
}

/** Presses the last match, because an open dialog renders after the screen that it covers. */
export function pressButton(name) {
  return pressElement(screen.getAllByRole('button', { name }).at(-1));
}

export function selectTab(name) {
  return pressElement(screen.getByRole(/^(tab|button)$/, { name }));
}
