import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenStackItem } from 'react-native-screens';
import { pressButton, renderApp } from '../support/render-app';

// Reanimated reads the system setting once, when it is loaded.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

it.each([
  [false, 'default'],
  [true, 'fade'],
])(
  'with reduced motion %s opens a screen with the %s transition',
  async (isReduced, expectedAnimation) => {
    jest.mocked(useReducedMotion).mockReturnValue(isReduced);
    await renderApp();

    await pressButton('Add product');

    expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.stackAnimation).toBe(
      expectedAnimation,
    );
  },
);
