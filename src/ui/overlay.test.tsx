import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler, Text } from 'react-native';

import { Overlay, OverlayHost } from './overlay';

const mounted = jest.fn();
const closed = jest.fn();

function Content({ name }) {
  useEffect(() => void mounted(name), [name]);
  return <Text>{name}</Text>;
}

const overlays = (...names) => (
  <OverlayHost>
    <Text>screen</Text>
    {names.map((name) => (
      <Overlay key={name} label={name} onClose={() => closed(name)}>
        <Content name={name} />
      </Overlay>
    ))}
  </OverlayHost>
);

/** The later one comes first in the tree, as a sheet opened from a field of another sheet does. */
function openOneOverAnother() {
  render(overlays('form'));
  screen.rerender(overlays('question', 'form'));
}

beforeEach(() => jest.clearAllMocks());

test('the back button closes the overlay on top, whichever was drawn last', () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  openOneOverAnother();
  act(() => void [...listeners].reverse().some((listener) => listener()));
  expect(closed.mock.calls).toEqual([['question']]);
});

test('a screen reader hears of each overlay, and reaches none of what lies under it', () => {
  openOneOverAnother();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['form'], ['question']]);
  const reachable = () => screen.queryAllByText(/./).map(({ props }) => props.children);
  expect(reachable()).toEqual(['question']);
  screen.rerender(overlays('form'));
  expect(reachable()).toEqual(['form']);
});

test('an overlay keeps its own views when the one under it closes', () => {
  openOneOverAnother();
  screen.rerender(overlays('question'));
  expect(mounted.mock.calls).toEqual([['form'], ['question']]);
});
