import { expect, type Page } from '@playwright/test';
import type { CameraPermission } from '@/platform/camera';
import type {} from '../../../dev/device/device-controls';
import type { CameraSource } from '../../../dev/device/device-store';
import type { ForcedFailure } from '../../../dev/fake-server';

export interface Credentials {
  email: string;
  password: string;
}

export type Device = ReturnType<typeof createDevice>;

/** Wraps a page that shows the preview with the controls of its simulated device. */
export function createDevice(page: Page) {
  /** The controls are assigned after the load event, so each call waits for them. */
  function getControls() {
    return page.waitForFunction(() => window.deviceControls);
  }

  async function getState() {
    const controls = await getControls();
    return controls.evaluate(({ store }) => store.getState());
  }

  async function submitSignIn({ email, password }: Credentials) {
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  }

  return {
    page,
    getState,
    submitSignIn,
    /** Signs in and waits for the Stock screen. */
    async signIn(credentials: Credentials) {
      await submitSignIn(credentials);
      await expect(page.getByRole('heading', { name: 'Stock', exact: true })).toBeVisible();
    },
    /** Scans `code` once. A camera view must be open or opening. */
    async scanCode(code: string) {
      const controls = await getControls();
      await controls.evaluate(({ scanCode }, value) => scanCode(value), code);
    },
    async setVisibleCode(code: string | null) {
      const controls = await getControls();
      await controls.evaluate(({ setVisibleCode }, value) => setVisibleCode(value), code);
    },
    async setOnline(isOnline: boolean) {
      const controls = await getControls();
      await controls.evaluate(({ setOnline }, value) => setOnline(value), isOnline);
    },
    async setCameraPermission(permission: CameraPermission) {
      const controls = await getControls();
      await controls.evaluate(
        ({ setCameraPermission }, value) => setCameraPermission(value),
        permission,
      );
    },
    async setCameraSource(source: CameraSource) {
      const controls = await getControls();
      await controls.evaluate(({ setCameraSource }, value) => setCameraSource(value), source);
    },
    async setLanguageTag(languageTag: string | null) {
      const controls = await getControls();
      await controls.evaluate(({ store }, state) => store.setState(state), { languageTag });
    },
    async setFontScale(fontScale: number) {
      const controls = await getControls();
      await controls.evaluate(({ store }, state) => store.setState(state), { fontScale });
    },
    /** Applies to a device that was opened with `server: 'fake'`. */
    async setForcedFailure(forcedFailure: ForcedFailure | null) {
      const controls = await getControls();
      await controls.evaluate(({ store }, state) => store.setState(state), { forcedFailure });
    },
    async getSharedItems() {
      return (await getState()).sharedItems;
    },
  };
}
