import {act} from '@testing-library/react-native';
import {useCart, useCartActions, useCartLineCount, useCartQuantity} from '../../src/hooks/use-cart';
import {useCatalogue, useCataloguesOf} from '../../src/hooks/use-catalogue';
import {makeParts, serveCatalogue} from '../support/catalogue';
import {Phone} from '../support/phone';
import {renderHookOn, renderOn, settle} from '../support/render';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const line = (productId, qty) => ({
  productId,
  partNumber: productId,
  name: 'Pad',
  qty,
  unitPrice: 50000,
});
let phone;

async function fill(retailerId, lines) {
  const view = await renderHookOn(phone, () => useCart(retailerId));
  await act(async () => view.result.current.setLines(lines));
  await settle();
  return view;
}

async function totalOf(retailerId) {
  const {result, unmount} = await fill(retailerId, []);
  unmount();
  return result.current.total;
}

beforeEach(async () => {
  phone = await Phone.signedIn({role: 'salesman'});
});

it('keeps a cart for each shop and each user, through a restart and a sign-out', async () => {
  (await fill('shop', [line('pad', 4), line('shoe', 1), line('shoe', 0)])).unmount();
  await phone.start();
  expect([await totalOf('shop'), await totalOf('other')]).toEqual([200000, 0]);
  await phone.data.session.signOut();
  await phone.signIn(phone.api.addUser());
  expect(await totalOf('shop')).toBe(0);
  await phone.data.session.signOut();
  await phone.signIn();
  expect(await totalOf('shop')).toBe(200000);
});

it('takes the prices that a refusal names', async () => {
  const {result} = await fill('shop', [line('pad', 4), line('shoe', 1)]);
  const details = [
    {...line('pad'), unitPrice: '550.00'},
    {...line('shoe'), unitPrice: null},
  ];
  act(() => result.current.reprice({code: 'price_changed', details}));
  expect(result.current).toMatchObject({total: 220000, lines: [{productId: 'pad'}]});
});

it('renders only the row whose stepper was tapped', async () => {
  const {regionId, parts} = serveCatalogue(phone.api, makeParts(5));
  const rendered = jest.fn();
  let actions;
  function Row({id}) {
    rendered(id, useCartQuantity(id));
    return null;
  }
  function Catalogue() {
    rendered('list');
    actions = useCartActions();
    return useCatalogue({regionId}).items?.map(({id}) => <Row key={id} id={id} />);
  }
  await renderOn(phone, <Catalogue />);
  rendered.mockClear();
  await act(async () => actions.setLines([line(parts[2].id, 1)]));
  expect(rendered.mock.calls).toEqual([[parts[2].id, 1]]);
});

it("leaves the cart's tab alone until a line comes or goes", async () => {
  const rendered = jest.fn();
  const {result} = await renderHookOn(phone, () => {
    rendered(useCartLineCount());
    return useCartActions();
  });
  rendered.mockClear();
  for (const qty of [1, 2, 3, 0])
    await act(async () => result.current.setLines([line('pad', qty)]));
  expect(rendered.mock.calls).toEqual([[1], [0]]);
});

it("fetches a salesman's prices once for each region", async () => {
  const {regionId, parts} = serveCatalogue(phone.api, makeParts(2));
  await renderHookOn(phone, () => useCataloguesOf(parts.map(({id}) => ({id, regionId}))));
  expect(phone.api.count('GET /catalogue/version')).toBe(1);
  expect(phone.device.cacheStorage.keysLike(regionId)).toHaveLength(2);
});
