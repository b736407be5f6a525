import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Stepper, Text} from '../../src/components';

function Line() {
  const [qty, setQty] = useState(4);
  return (
    <>
      <Stepper name="DP-1042" value={qty} onChange={setQty} />
      <Text>{qty} units</Text>
    </>
  );
}

const box = () => screen.getByLabelText('Quantity of DP-1042');

it.each([
  ['240', 240],
  ['1,200', 1200],
  ['0', 0],
  ['999999', 100000],
  ['4.5', 4],
  ['-4', 4],
])('shows and holds the same quantity after "%s" is typed', (typed, qty) => {
  render(<Line />);
  fireEvent.changeText(box(), typed);
  expect(box()).toHaveDisplayValue(String(qty));
  expect(screen.getByText(`${qty} units`)).toBeOnTheScreen();
});

it('keeps the quantity while the box is cleared, and steps on from it', () => {
  render(<Line />);
  fireEvent.changeText(box(), '');
  expect(box()).toHaveDisplayValue('');
  expect(screen.getByText('4 units')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Increase DP-1042'}));
  expect(box()).toHaveDisplayValue('5');
});
