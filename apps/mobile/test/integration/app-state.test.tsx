import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  advanceTime,
  buildStockedProduct,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

// Two of these are shorter than the delay between a write and its push.
const SHORT_DURATION_MS = 50;

async function changeAppState(appState) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    for (const [eventName, listener] of calls) if (eventName === 'change') listener(appState);
  });
  await advanceTime(SHORT_DURATION_MS);
}

async function renderStock() {
  const product = buildStockedProduct({ title: 'Emma', onHand: 3 });
  return { ...(await renderApp({ mutations: product.mutations })), product };
}

it.each([
  ['pushes a waiting sale on entering the background', 'background', 2],
  ['does not push a waiting sale on becoming inactive', 'inactive', 3],
])('%s', async (_title, appState, expectedOnHand) => {
  const { server, product } = await renderStock();
  await pressButton(/^Emma/);
  fireEvent.press(screen.getByRole('button', { name: 'Sell one' }));
  await advanceTime(SHORT_DURATION_MS);

  await changeAppState(appState);

  expect(server.store.database.getRow('products', product.id).onHand).toBe(expectedOnHand);
});

it('pulls on returning to the foreground', async () => {
  const { server } = await renderStock();
  await server.store.applyMutations(buildStockedProduct({ title: 'Dracula' }).mutations);

  await changeAppState('active');

  expect(screen.getByRole('button', { name: /^Dracula/ })).toBeOnTheScreen();
});

it('pulls on a tab press', async () => {
  const { server } = await renderStock();
  await server.store.applyMutations(buildStockedProduct({ title: 'Dracula' }).mutations);

  await pressControl('tab', 'Stock');

  expect(screen.getByRole('button', { name: /^Dracula/ })).toBeOnTheScreen();
});

it('stops the camera in the background', async () => {
  const { services } = await renderStock();
  await pressButton('Scan');

  await changeAppState('background');

  expect(services.camera.isActive()).toBe(false);
});

it('starts the camera after its permission is granted in the system settings', async () => {
  const { services } = await renderStock();
  services.camera.setStatus({ permission: 'denied' });
  await pressButton('Scan');
  services.camera.setStatus({ permission: 'granted' });

  await changeAppState('active');

  expect(services.camera.isActive()).toBe(true);
});
