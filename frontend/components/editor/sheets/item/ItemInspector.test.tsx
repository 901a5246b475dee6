import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createBillingStatus, createProduct } from '@/dev/inMemoryApi';
import {
  createStudyPlan,
  getCanvasProps,
  pressControls,
  pressKeys,
  renderEditor,
} from '@/dev/testing/renderEditor';
import { addItem, EMPTY_PRODUCT_INDEX, getDefaultItemCenter } from '@/domain/items';
import type { Tier } from '@/types/billing';
import type { Product } from '@/types/catalog';
import type { PlacedItem } from '@/types/plan';

const SLIDER_WIDTH = 228;

interface InspectorOptions {
  product?: Product;
  tier?: Tier;
  readOnly?: boolean;
}

async function renderInspector({
  product = createProduct(),
  tier = 'starter',
  readOnly,
}: InspectorOptions = {}) {
  const room = createStudyPlan();
  const result = addItem(room, { product, center: getDefaultItemCenter(room) }, EMPTY_PRODUCT_INDEX);
  if (result.status === 'refused') throw new Error(`addItem was refused: ${result.reason}`);
  const editor = await renderEditor({
    plan: result.plan,
    readOnly,
    prepareServices: ({ api }) => {
      api.catalog.addProduct(product);
      api.billing.status = createBillingStatus(tier);
    },
  });
  await act(async () => getCanvasProps().onSelect({ type: 'item', itemId: result.itemId }));
  await screen.findByText(product.name);
  return editor;
}

const getItems = (): PlacedItem[] => Object.values(getCanvasProps().plan.items);

/** Calls one handler of the Width slider's drag, with the finger at the end of the track. */
async function fireWidthDrag(handlerName: 'onUpdate' | 'onEnd', isCompleted = true): Promise<void> {
  fireEvent(screen.getByLabelText('Width'), 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } });
  const { handlers } = getByGestureTestId('slider-Width') as unknown as {
    handlers: Record<typeof handlerName, (event: { x: number }, isCompleted: boolean) => void>;
  };
  await act(async () => handlers[handlerName]({ x: SLIDER_WIDTH }, isCompleted));
}

test('a typed width resizes the item', async () => {
  await renderInspector();

  await pressControls('Width, 200 cm');
  await pressKeys('2', '2', '0', 'submit');

  expect(getItems()[0].widthCm).toBe(220);
});

test('a typed width over the limit is refused with the range', async () => {
  await renderInspector();

  await pressControls('Width, 200 cm');
  await pressKeys('1', '0', '0', '1', 'submit');

  expect(screen.getByRole('alert')).toHaveTextContent(/10\.00 m/);
  expect(getItems()[0].widthCm).toBe(200);
});

test('sliding shows the size on the canvas before it is saved', async () => {
  await renderInspector();

  await fireWidthDrag('onUpdate');

  expect(getItems()[0].widthCm).toBe(1000);
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('a slide is one undo step', async () => {
  await renderInspector();
  await fireWidthDrag('onUpdate');
  await fireWidthDrag('onEnd');

  await pressControls('Undo');

  expect(getItems()[0].widthCm).toBe(200);
  expect(screen.getByLabelText('Redo')).toBeEnabled();
});

test('a cancelled slide changes nothing', async () => {
  await renderInspector();

  await fireWidthDrag('onUpdate');
  await fireWidthDrag('onEnd', false);

  expect(getItems()[0].widthCm).toBe(200);
});

test('a screen reader raises the item a centimetre at a time', async () => {
  await renderInspector();

  await act(async () =>
    fireEvent(screen.getByLabelText('Above floor'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );

  expect(getItems()[0].elevationCm).toBe(1);
});

test('a product of a fixed size has no size sliders', async () => {
  await renderInspector({ product: createProduct({ resizable: false }) });

  expect(screen.getAllByRole('slider')).toEqual([screen.getByLabelText('Above floor')]);
});

test('a variant gives the item its size', async () => {
  const size = { widthCm: 200, depthCm: 92, heightCm: 84 };
  const variants = [
    { id: 'straight', label: 'Straight', modelKey: 'straight-model', ...size },
    { id: 'chaise', label: 'Chaise left', modelKey: 'chaise-model', ...size, depthCm: 160 },
  ];
  await renderInspector({ product: createProduct({ variants }) });

  await pressControls('Chaise left');

  expect(getItems()[0]).toMatchObject({ variant: 'chaise', depthCm: 160 });
});

test('a custom colour is applied', async () => {
  await renderInspector();

  await pressControls('More colours');
  fireEvent.changeText(screen.getByLabelText('Hex code'), '#123456');
  await pressControls('Use this colour');

  expect(getItems()[0].color).toBe('#123456');
});

test('a locked item cannot be rotated', async () => {
  await renderInspector();

  await pressControls('Lock');

  expect(screen.getByLabelText('Rotate')).toBeDisabled();
});

test('an item through a wall shows a warning', async () => {
  await renderInspector({ product: createProduct({ widthCm: 500 }) });

  expect(screen.getByText('Goes through a wall')).toBeOnTheScreen();
});

test('duplicating a paid product on the free tier opens the Paywall', async () => {
  const { getCurrentRoute } = await renderInspector({
    product: createProduct({ freeTier: false }),
    tier: 'free',
  });

  await pressControls('Duplicate');

  expect(getCurrentRoute()?.name).toBe('Paywall');
});

test('deleting removes the item and closes the inspector', async () => {
  await renderInspector();

  await pressControls('Delete');

  expect(getItems()).toEqual([]);
  expect(screen.queryByTestId('editor-sheet')).toBeNull();
});

test('a read-only plan shows the sizes and no controls', async () => {
  await renderInspector({ readOnly: true });

  expect(screen.getByLabelText('Width, 200 cm')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete')).toBeNull();
});
