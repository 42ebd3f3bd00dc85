import { render } from '@testing-library/react-native/pure';
import { Modal, Platform, Text, View } from 'react-native';
import { Layer } from '../../src/components/Layer/Layer';
import { screen, waitFor } from './harness/app';
import { modules } from './native/system';

const onIos = Platform.OS === 'ios';

const layer = (name: string, inner?) => (
  <Layer key={name}>
    <Text>{name}</Text>
    {inner}
  </Layer>
);

test('on iOS, nested layers share one modal, and a new one waits for the last to leave', async () => {
  render(layer('Member', layer('Confirm')), { wrapper: View });
  await screen.findByText('Confirm');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(onIos ? 1 : 2);

  screen.rerender(layer('Member'));
  await waitFor(() => expect(screen.queryByText('Confirm')).toBeNull());
  await screen.findByText('Member');

  screen.rerender(layer('Chat'));
  expect(screen.UNSAFE_getByType(Modal).props.visible === false).toBe(onIos);
  await screen.findByText('Chat');
});

test('on iOS, a layer beside an open one waits until that is cleared away', async () => {
  render([layer('More'), layer('Tags')], { wrapper: View });
  await screen.findByText('More');
  expect(screen.queryByText('Tags') === null).toBe(onIos);

  const dismissals = () => modules.ModalsIOS?.dismissStray.mock.calls.length;
  const before = dismissals();
  screen.rerender([layer('Tags')]);
  await screen.findByText('Tags');
  expect(dismissals()).toBe(onIos ? before + 1 : undefined);
});
