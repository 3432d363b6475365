import { createElement } from 'react';
import { expect, it } from 'vitest';
import { createOverlayStore } from './overlayStore';

function openOverlays(...types) {
  const store = createOverlayStore();
  for (const type of types) store.getState().openOverlay(createElement(type));
  return store;
}

const getTypes = (store) => store.getState().queue.map(({ element }) => element.type);

it('queues an overlay behind the one that is shown', () => {
  expect(getTypes(openOverlays('menu', 'dialog'))).toEqual(['menu', 'dialog']);
});

it('opens an overlay once for a double tap', () => {
  expect(getTypes(openOverlays('menu', 'menu'))).toEqual(['menu']);
});

it('ignores a late close from an overlay that has gone', () => {
  const store = openOverlays('menu', 'dialog');
  const [{ id }] = store.getState().queue;
  store.getState().removeClosedOverlay();
  store.getState().closeOverlay(id);
  expect(store.getState().isClosing).toBe(false);
});
