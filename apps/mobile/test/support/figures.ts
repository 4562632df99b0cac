import { screen, within } from '@testing-library/react-native';

/** Returns the text that follows `label` in the same accessibility element. */
export function getFigureValue(label: string): string {
  let figure = screen.getByText(label);
  while (!figure.props.accessible) figure = figure.parent;
  const [, value] = within(figure).getAllByRole('text');
  return value.props.children;
}
