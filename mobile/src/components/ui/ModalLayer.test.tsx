import { act, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';

import { ModalLayer } from './ModalLayer';

function Layers({
  nestedText,
  onNestedClose = () => {},
}: {
  nestedText?: string;
  onNestedClose?: () => void;
}) {
  return (
    <ModalLayer label="Outer" animationType="fade" onClose={() => {}}>
      <Text>Outer</Text>
      {nestedText && (
        <ModalLayer label="Nested" animationType="fade" onClose={onNestedClose}>
          <Text>{nestedText}</Text>
        </ModalLayer>
      )}
    </ModalLayer>
  );
}

test('a nested layer covers its parent in the same native modal', () => {
  render(<Layers nestedText="Nested" />);

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.getByText('Nested')).toBeOnTheScreen();
  expect(screen.queryByText('Outer')).toBeNull();
});

test('unmounting a nested layer reveals its parent', () => {
  render(<Layers nestedText="Nested" />);

  screen.rerender(<Layers />);

  expect(screen.queryByText('Nested')).toBeNull();
  expect(screen.getByText('Outer')).toBeOnTheScreen();
});

test('the Android back button closes the top layer', () => {
  const onNestedClose = jest.fn();
  render(<Layers nestedText="Nested" onNestedClose={onNestedClose} />);

  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(onNestedClose).toHaveBeenCalledTimes(1);
});
