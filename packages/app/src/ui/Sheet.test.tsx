import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '../testing/renderApp';

const TITLE = 'Dropped pin';

async function openSheet() {
  const { map } = await renderApp();
  map.longPressAt(map.camera.center);
  return { collapsedStyle: { maxHeight: Dimensions.get('window').height / 2 } };
}

/** A positive `distance` is downward. */
function dragTitle(distance: number) {
  const touches = { responderGrant: 0, responderMove: distance, responderRelease: distance };
  for (const [eventName, pageY] of Object.entries(touches)) {
    fireEvent(screen.getByText(TITLE), eventName, { nativeEvent: { pageY } });
  }
}

test('dragging a sheet up removes its height limit', async () => {
  const { collapsedStyle } = await openSheet();

  dragTitle(-40);

  expect(screen.getByTestId('sheet')).not.toHaveStyle(collapsedStyle);
});

test('dragging an expanded sheet down collapses it', async () => {
  const { collapsedStyle } = await openSheet();
  dragTitle(-40);

  dragTitle(100);

  expect(screen.getByTestId('sheet')).toHaveStyle(collapsedStyle);
});

test('dragging a collapsed sheet down closes it', async () => {
  await openSheet();

  dragTitle(100);

  expect(screen.queryByTestId('sheet')).toBeNull();
});
