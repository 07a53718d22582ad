import { render, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useSharedValue } from 'react-native-reanimated';

import { useZoom } from '../page/use-zoom';
import { useBrush } from './use-brush';

const fitted = { width: 100, height: 100 };

function Paper({ onStroke }) {
  const { gesture } = useBrush({
    zoom: useZoom(fitted, fitted, 2),
    fitted,
    size: useSharedValue(10),
    onStroke,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View />
    </GestureDetector>
  );
}

test.each([
  ['two fingers that land together', { numberOfPointers: 2 }, State.END],
  ["a swipe that turns out to be the system's", { numberOfPointers: 1 }, State.CANCELLED],
])('no paint is left by %s', async (_, fingers, ending) => {
  const onStroke = jest.fn();
  render(<Paper onStroke={onStroke} />);
  const touch = (event, last) =>
    fireGestureHandler(
      getByGestureTestId('brush'),
      [State.BEGAN, State.ACTIVE, last].map((state) => ({ ...event, state })),
    );

  touch({ x: 10, y: 10, ...fingers }, ending);
  touch({ x: 50, y: 50, numberOfPointers: 1 }, State.END);
  await waitFor(() => expect(onStroke).toHaveBeenCalled());
  expect(onStroke.mock.calls).toEqual([[{ points: [{ x: 0.5, y: 0.5 }], width: 0.1 }]]);
});
