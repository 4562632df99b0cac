import { defineConfig } from '@playwright/test';
import endToEndConfig from '../../playwright.config';

export default defineConfig(endToEndConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  globalSetup: '../e2e/support/global-setup.ts',
  projects: [
    { name: 'japanese', metadata: { platform: 'ios', languageTag: 'ja-JP' } },
    { name: 'ios', metadata: { platform: 'ios', languageTag: null } },
    { name: 'android', metadata: { platform: 'android', languageTag: null } },
  ],
});
