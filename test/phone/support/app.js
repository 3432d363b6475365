import { jest } from '@jest/globals';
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

/** Mounts the component that the native projects request. Its stores outlive each mount. */
export async function mountApp() {
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Tactwell');
  render(createElement(getComponent()));
  await runAndSettle();
  await runAndSettle(emitLayoutEvents);
}

/** Presses the last match, because an open dialog renders after the screen that it covers. */
export async function pressButton(name) {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await runAndSettle();
}
