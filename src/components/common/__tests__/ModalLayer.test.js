import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import { ServicesContext } from '../../../context/ServicesContext';
import ModalLayer from '../ModalLayer';

const SERVICES = { celebrations: { suspendCelebrations: () => () => {} } };
const closeSheet = jest.fn();
const closeDialog = jest.fn();

function SheetWithDialog({ dialogText }) {
  return (
    <ServicesContext value={SERVICES}>
      <ModalLayer label="Sheet" onClose={closeSheet}>
        <Text>Sheet text</Text>
        {dialogText && (
          <ModalLayer label="Dialog" onClose={closeDialog}>
            <Text>{dialogText}</Text>
          </ModalLayer>
        )}
      </ModalLayer>
    </ServicesContext>
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<SheetWithDialog dialogText="Discard?" />);
});

test('draws a nested layer without a second native Modal', () => {
  expect(screen.getByText('Discard?')).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('hides the covered layer from screen readers', () => {
  expect(screen.queryByText('Sheet text')).toBeNull();
});

test('the Android back button closes only the top layer', () => {
  fireEvent(screen.getByLabelText('Dialog'), 'requestClose');

  expect(closeDialog).toHaveBeenCalledTimes(1);
  expect(closeSheet).not.toHaveBeenCalled();
});

test('updates a nested layer when its props change', () => {
  screen.rerender(<SheetWithDialog dialogText="Delete?" />);

  expect(screen.getByText('Delete?')).toBeVisible();
});

test('uncovers the outer layer when the nested one unmounts', () => {
  screen.rerender(<SheetWithDialog />);

  expect(screen.queryByText('Discard?')).toBeNull();
  expect(screen.getByText('Sheet text')).toBeVisible();
});
