import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from '@/components/VirtualList';

function buildList(titles) {
  return <VirtualList data={titles} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores the late layout event of a removed row', () => {
  render(buildList(['Emma', 'Dracula']));
  const onLayout = findLayoutHandler(screen.getByText('Dracula'));

  screen.rerender(buildList(['Emma']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 60 } } })).not.toThrow();
});
