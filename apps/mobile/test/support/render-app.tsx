import type { Mutation, Role } from '@spineout/logic';
import { buildProductInsert, buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { SCAN_COOLDOWN_MS } from '@/features/scanning/scan-gate';
import { saveCredentials } from '@/state/credentials';
import { createFakeServer, MEMBER_IDS, type FakeServer } from '../../dev/fake-server';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';

// Long enough for a sheet's animation and the push that follows a write.
const SETTLE_DURATION_MS = 500;

export interface RenderAppOptions {
  /** The role of the saved session. Null starts at Sign in. */
  role?: Role | null;
  /** Applied on the fake server before the app starts. */
  mutations?: Mutation[];
  server?: FakeServer;
  services?: FakeServices;
}

/** Starts the whole app on fake timers, real SQLite and the fake server. */
export async function renderApp({
  role = 'admin',
  mutations = [],
  server = createFakeServer(),
  services = createFakeServices({ fetch: server.fetch }),
}: RenderAppOptions = {}) {
  await server.store.applyMutations(mutations);
  if (role !== null) {
    const memberId = MEMBER_IDS[role];
    await saveCredentials(services, {
      token: memberId,
      memberId,
      email: `${role}@spineout.example`,
    });
  }
  render(<App services={services} />);
  await advanceTime();
  return { server, services };
}

/** Runs the timers, and the queries, requests and renders that they start. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  // React commits when `act` returns, and each commit can start another query.
  const stepCount = 10;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Shows `code` to the camera for two frames, then waits until it can be scanned again. */
export async function scanCode(services: FakeServices, code: string) {
  const frame = [{ value: code, format: 'ean-13' }];
  await act(async () => {
    services.camera.emitBarcodes(frame);
    services.camera.emitBarcodes(frame);
  });
  await advanceTime(SCAN_COOLDOWN_MS);
}

/** Returns a product's fields, and the mutations that create it with `onHand` copies. */
export function buildStockedProduct({ onHand = 0, ...fields } = {}) {
  const insert = buildProductInsert(fields);
  const mutations =
    onHand === 0 ? [insert] : [insert, buildStockLevelInsert(insert.payload.id, onHand)];
  return { ...insert.payload, mutations };
}
