import { act } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fake-server';
import {
  advanceTime,
  buildStockedProduct,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from './render-app';

/** Starts the app on a fake server whose store row has `storeChanges`. */
export function renderAppWithStore(storeChanges, options: RenderAppOptions = {}) {
  const server = createFakeServer();
  server.store.updateStoreRow(storeChanges);
  return renderApp({ ...options, server });
}

/** Starts the app as an administrator, goes offline and sells 1 of 3 copies. */
export async function renderAppWithUnsentSale() {
  const product = buildStockedProduct({ title: 'Emma', onHand: 3 });
  const { server, services } = await renderApp({ mutations: product.mutations });
  await setOnline(services, false);
  await pressButtons(/^Emma/, 'Sell one', 'Back');
  const getServerOnHand = () => server.store.database.getRow('products', product.id).onHand;
  return { server, services, getServerOnHand };
}

export async function setOnline(services, isOnline: boolean) {
  act(() => services.networkMonitor.setOnline(isOnline));
  await advanceTime();
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
}

/** Opens the Settings tab, then presses `buttonNames` in order. */
export async function openSettings(...buttonNames: (string | RegExp)[]) {
  await pressControl('tab', 'Settings');
  await pressButtons(...buttonNames);
}

export async function signIn(role: 'admin' | 'staff') {
  await fillFields({ 'E-mail': `${role}@spineout.example`, Password: 'test-password' });
  await pressButton('Sign in');
}

export function getRequestBodies(server, method: string, path: string) {
  return server.requests
    .filter((request) => request.method === method && request.path === path)
    .map((request) => request.body);
}
