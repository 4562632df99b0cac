import { render, screen } from '@testing-library/react-native';
import { Text } from '@/components/Text';

it('gives a screen reader a Japanese date without word joiners', () => {
  render(<Text>2月8日に削除されます</Text>);

  expect(screen.getByRole('text')).toHaveAccessibleName('2月8日に削除されます');
});

it('inserts no word joiner into selectable text', () => {
  render(<Text selectable>ハリー・ポッターと賢者の石</Text>);

  expect(screen.getByText('ハリー・ポッターと賢者の石')).toBeOnTheScreen();
});
