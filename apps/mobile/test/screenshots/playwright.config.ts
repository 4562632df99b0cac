import { defineConfig } from '@playwright/test';
import endToEndConfig from '../../playwright.config';

export default defineConfig(endToEndConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  globalSetup: '../e2e/support/global-setup.ts',
  projects: [{ name: 'ios' }, { name: 'android' }],
});
