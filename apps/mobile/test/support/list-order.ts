import { StyleSheet } from 'react-native';

/** Sorts FlashList rows into display order. Recycled cells keep their index in the element tree. */
export function sortByListPosition(rows) {
  return [...rows].sort((first, second) => getCellTop(first) - getCellTop(second));
}

function getCellTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);
}
