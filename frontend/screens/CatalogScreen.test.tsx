import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProduct } from '@/dev/inMemoryApi';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from '@/dev/testing/createTestServices';
import { pressControls } from '@/dev/testing/renderEditor';
import { renderWithProviders, type RenderResult } from '@/dev/testing/renderWithProviders';

import { CatalogScreen } from './CatalogScreen';

const sofa = createProduct();
const lamp = createProduct({
  id: 'hale-lamp',
  name: 'Hale lamp',
  category: 'lamps',
  categoryName: 'Lamps',
  freeTier: false,
  credit: { author: 'Ada Moss', license: 'CC BY 4.0' },
});

async function renderCatalog(
  options?: TestServicesOptions,
  prepareServices?: (testServices: TestServices) => void,
): Promise<RenderResult> {
  const testServices = createTestServices(options);
  for (const product of [sofa, lamp]) testServices.api.catalog.addProduct(product);
  prepareServices?.(testServices);
  return renderWithProviders(<CatalogScreen />, { testServices });
}

async function pressWhenShown(label: string): Promise<void> {
  await screen.findByLabelText(new RegExp(`^${label}(, |$)`));
  await pressControls(label);
}

function typeQuery(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Search the catalogue'), text);
}

test('a category tile lists only its products', async () => {
  await renderCatalog();

  await pressControls('Categories');
  await pressWhenShown('Lamps');

  expect(await screen.findByText('Hale lamp')).toBeOnTheScreen();
  expect(screen.queryByText('Arden sofa')).toBeNull();
});

test('a card gives its size in the user’s units', async () => {
  await renderCatalog({ user: { units: 'imperial' } });

  typeQuery('arden');

  expect(await screen.findByText('79 × 36 × 33 in')).toBeOnTheScreen();
});

test('typing sends one request after the pause', async () => {
  const { api } = await renderCatalog();

  for (const text of ['a', 'ar', 'arden']) typeQuery(text);
  await screen.findByText('Arden sofa');

  const searches = api.requests.filter(({ route }) => route === 'GET /catalog/products');
  expect(searches.map(({ query }) => query.query)).toEqual(['arden']);
});

test('the last results stay while the next load', async () => {
  const { api } = await renderCatalog();
  typeQuery('arden');
  await screen.findByText('Arden sofa');
  const releaseResponse = api.delayResponse('GET /catalog/products');

  await act(async () => {
    typeQuery('hale');
  });
  await act(() => new Promise((resolve) => setTimeout(resolve, 400)));

  expect(screen.getByText('Arden sofa')).toBeOnTheScreen();
  releaseResponse();
  expect(await screen.findByText('Hale lamp')).toBeOnTheScreen();
});

test('removing a chip searches for the rest of the query', async () => {
  await renderCatalog({}, ({ api }) => {
    api.catalog.searchResult = { chips: [{ kind: 'color', label: 'Green', remainingQuery: 'sofa' }] };
  });
  typeQuery('green sofa');

  await pressWhenShown('Remove Green');

  expect(screen.getByLabelText('Search the catalogue')).toHaveDisplayValue('sofa');
});

test('nearest matches say that they are not exact', async () => {
  await renderCatalog({}, ({ api }) => (api.catalog.searchResult = { isNearestMatch: true }));

  typeQuery('sofa');

  expect(await screen.findByText('No exact match')).toBeOnTheScreen();
});

test('a failed search can be tried again', async () => {
  await renderCatalog({}, ({ api }) => api.failRequests('GET /catalog/products', 'internal_error'));
  typeQuery('sofa');

  await pressWhenShown('Try again');

  expect(await screen.findByText('Arden sofa')).toBeOnTheScreen();
});

test('offline, only the products seen before are listed', async () => {
  const { setConnected } = await renderCatalog();
  typeQuery('arden');
  await screen.findByText('Arden sofa');
  await pressControls('Clear search');

  await act(async () => setConnected(false));

  expect(await screen.findByText('Arden sofa')).toBeOnTheScreen();
  expect(screen.queryByText('Hale lamp')).toBeNull();
});

test('a locked product opens the Paywall', async () => {
  const { getCurrentRoute } = await renderCatalog({ tier: 'free' });
  typeQuery('lamp');

  await pressWhenShown('Hale lamp');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'full_catalog' } });
});

test('an imported product shows its credit and licence', async () => {
  await renderCatalog();
  typeQuery('lamp');

  await pressWhenShown('Hale lamp');

  expect(screen.getByText('Model by Ada Moss · CC BY 4.0')).toBeOnTheScreen();
});

test('the chosen plan opens with the product in the colour that was searched for', async () => {
  let planId = '';
  const { getCurrentRoute } = await renderCatalog({}, ({ api, user }) => {
    planId = api.addPlan(user.id, { name: 'Maple Street' });
    api.addPlan(user.id, { name: 'Lake house' });
    api.catalog.searchResult = { color: '#35583F' };
  });
  typeQuery('sofa');

  await pressWhenShown('Arden sofa');
  await pressControls('Add to a plan', 'Maple Street');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Editor',
    params: { planId, pickedProduct: { product: sofa, color: '#35583F' } },
  });
});
