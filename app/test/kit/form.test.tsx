import {paymentRoutes, userRoutes} from '@brakeline/contract';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import * as z from 'zod';
import {ConfirmProvider, FormSheet, MediaContext} from '../../src/components';
import {DeviceContext} from '../../src/context/device.context';

const ID = '7b0c6f0e-52f4-4c55-9a0e-0d5c1f6a2b31';
const offline = {code: 'offline', message: ''};
const photo = {uri: 'file:///receipt.jpg', name: 'receipt.jpg', type: 'image/jpeg'};
const amount = {name: 'amount', kind: 'amount', label: 'Amount'};
const receipt = {name: 'receiptUrl', kind: 'photos', label: 'Receipt'};
const metrics = {
  frame: {x: 0, y: 0, width: 360, height: 640},
  insets: {top: 0, left: 0, right: 0, bottom: 0},
};

function open(props = {}) {
  const calls = {
    onSubmit: jest.fn(),
    onClose: jest.fn(),
    upload: jest.fn(),
    pick: jest.fn(async () => photo),
  };
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <DeviceContext.Provider value={{photos: {sources: ['camera'], pick: calls.pick}}}>
        <MediaContext.Provider value={{upload: calls.upload, useSource: uri => ({uri})}}>
          <ConfirmProvider>
            <FormSheet
              title="Record payment"
              schema={paymentRoutes.record.input}
              fixed={{mode: 'cash'}}
              fields={[amount]}
              onSubmit={calls.onSubmit}
              onClose={calls.onClose}
              {...props}
            />
          </ConfirmProvider>
        </MediaContext.Provider>
      </DeviceContext.Provider>
    </SafeAreaProvider>,
  );
  return {...calls, sent: () => calls.onSubmit.mock.calls.map(([input]) => input)};
}

function deferred() {
  let resolve;
  const promise = new Promise(settle => (resolve = settle));
  return {promise, finish: value => act(async () => resolve(value))};
}

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (name, role = 'button') =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, {name}));
  });

it("shows the contract's problem, then sends the decoded input and closes", async () => {
  const {sent, onClose} = open();
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
  await type('Amount', '13,75');
  expect(screen.getByRole('alert')).toHaveTextContent(/comma is unclear/);
  await type('Amount', '₹ 4,000');
  await press('Save');
  expect(sent()).toEqual([{clientId: expect.any(String), mode: 'cash', amount: 400000}]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps the text and the clientId after a failure', async () => {
  const {sent, onSubmit, onClose} = open();
  onSubmit.mockRejectedValueOnce(offline);
  await type('Amount', '500');
  await press('Save');
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
  await press('Save');
  expect(sent()).toEqual([sent()[0], sent()[0]]);
});

it('sends once when submitted twice, and stays open until the reply', async () => {
  const {onSubmit, onClose} = open({initial: {amount: '500'}});
  const reply = deferred();
  onSubmit.mockReturnValue(reply.promise);
  await act(async () => {
    fireEvent(screen.getByLabelText('Amount'), 'submitEditing');
    fireEvent(screen.getByLabelText('Amount'), 'submitEditing');
  });
  await press('Close');
  expect(onClose).not.toHaveBeenCalled();
  await reply.finish();
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it.each([
  [
    {code: 'invalid_input', details: [{field: 'amount', code: 'too_big', params: {limit: 9}}]},
    /9 or less/,
  ],
  [{code: 'forbidden'}, /not allowed/],
])('puts a refusal beside its field until that is changed', async (refusal, text) => {
  const {onSubmit} = open({initial: {amount: '500'}, errorFields: {forbidden: 'amount'}});
  onSubmit.mockRejectedValue({status: 400, message: '', ...refusal});
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(text);
  await type('Amount', '5');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('asks before discarding what was typed', async () => {
  const {onClose} = open();
  await type('Amount', '500');
  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
  expect(onClose).not.toHaveBeenCalled();
  await press('Cancel');
  await press('Discard');
  expect(onClose).toHaveBeenCalled();
});

it('does not send a field that another value has hidden', async () => {
  const options = [
    {value: 'cash', label: 'Cash'},
    {value: 'cheque', label: 'Cheque'},
  ];
  const {sent} = open({
    initial: {amount: '500', mode: 'cheque'},
    fields: ({mode}) => [
      amount,
      {name: 'mode', kind: 'choice', label: 'Mode', options},
      mode !== 'cash' && {name: 'reference', kind: 'text', label: 'Reference'},
    ],
  });
  await type('Reference', '004512');
  await press('Cash', 'radio');
  await press('Save');
  expect(sent()).toEqual([{clientId: expect.any(String), mode: 'cash', amount: 50000}]);
});

it('in an edit, clears what may be blank and refuses what may not', async () => {
  const {sent} = open({
    schema: userRoutes.update.input,
    fixed: {id: ID},
    initial: {name: 'Asha', email: 'asha@example.com', status: 'active'},
    fields: [
      {name: 'name', kind: 'text', label: 'Name'},
      {name: 'email', kind: 'email', label: 'E-mail', optional: true},
    ],
  });
  await type('Name', ' ');
  await type('E-mail', '');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
  await type('Name', 'Asha Rao');
  await press('Save');
  expect(sent()).toEqual([{id: ID, name: 'Asha Rao', email: null}]);
});

it.each([
  ['2,00,000', [{stock: 200000}]],
  ['0', [{stock: 0}]],
  ['1,5', []],
  ['1.5', []],
  ['', []],
])('reads "%s" as a whole number, or sends nothing', async (typed, expected) => {
  const {sent} = open({
    schema: z.object({stock: z.int()}),
    fields: [{name: 'stock', kind: 'whole', label: 'Stock'}],
  });
  await type('Stock', typed);
  await press('Save');
  expect(sent()).toEqual(expected);
});

describe('with a photo', () => {
  const withPhoto = (options = {}) =>
    open({initial: {amount: '500'}, fields: [amount, {...receipt, ...options}]});

  it('waits for it to be compressed and uploaded', async () => {
    const {sent, upload, pick} = withPhoto();
    const [picking, uploading] = [deferred(), deferred()];
    pick.mockReturnValue(picking.promise);
    upload.mockReturnValue(uploading.promise);
    await press('Camera');
    await press('Save');
    await picking.finish(photo);
    expect(sent()).toEqual([]);
    await uploading.finish(`/media/${ID}`);
    expect(sent()).toMatchObject([{receiptUrl: `/media/${ID}`}]);
    expect(upload).toHaveBeenCalledTimes(1);
  });

  it('sends nothing until a failed upload has been retried', async () => {
    const {sent, upload} = withPhoto();
    upload.mockRejectedValue(offline);
    await press('Camera');
    await press('Save');
    expect(screen.getByText(/was not uploaded/)).toBeOnTheScreen();
    upload.mockResolvedValue(`/media/${ID}`);
    await press('Retry');
    await press('Save');
    expect(sent()).toMatchObject([{receiptUrl: `/media/${ID}`}]);
  });

  it('hands over a held one without uploading it', async () => {
    const {onSubmit, upload} = withPhoto({hold: true});
    await press('Camera');
    await press('Save');
    expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({receiptUrl: null}), [photo]);
    expect(upload).not.toHaveBeenCalled();
  });
});
