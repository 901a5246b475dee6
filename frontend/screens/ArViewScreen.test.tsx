import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';
import { glUsage } from '@/dev/testing/glStandIn';
import { TEST_PRODUCTS } from '@/dev/testing/itemFixtures';
import { renderWithProviders, type RenderResult } from '@/dev/testing/renderWithProviders';
import { createPiece } from '@/domain/ar';
import { createItem, EMPTY_PLAN } from '@/domain/plan';
import type { CameraFeedProps, CameraPermission } from '@/services/ar/types';
import type { ArLinksRequest, DeviceAttitude } from '@/types/ar';
import type { Tier } from '@/types/billing';
import type { RootStackParamList } from '@/types/navigation';

import { ArScreen } from './ArScreen';
import { ArViewScreen } from './ArViewScreen';

const { sofa, chair } = TEST_PRODUCTS;
const sofaPiece = createPiece({ product: sofa, color: sofa.colors[0], variant: null });

interface Device extends TestServices {
  hardware: { permission: CameraPermission; hasMotion: boolean };
  motionListeners: Set<(attitude: DeviceAttitude) => void>;
  openUrl: jest.Mock;
  openSettings: jest.Mock;
  linkRequests: ArLinksRequest[];
}

function CameraFeed(props: CameraFeedProps): ReactElement {
  return <View testID="camera-feed" {...props} />;
}

function createDevice(overrides: Partial<Device['hardware']> = {}, tier: Tier = 'starter'): Device {
  const hardware: Device['hardware'] = { permission: 'granted', hasMotion: true, ...overrides };
  const motionListeners: Device['motionListeners'] = new Set();
  const linking = { openUrl: jest.fn(async () => undefined), openSettings: jest.fn() };
  const linkRequests: ArLinksRequest[] = [];
  const testServices = createTestServices({
    tier,
    services: {
      linking,
      camera: {
        getPermission: async () => hardware.permission,
        requestPermission: async () => 'granted',
        Feed: CameraFeed,
      },
      motion: {
        isAvailable: async () => hardware.hasMotion,
        subscribe(listener) {
          motionListeners.add(listener);
          listener({ yawRad: 0, pitchRad: 1, rollRad: 0, screenRotationDeg: 0 });
          return () => motionListeners.delete(listener);
        },
      },
    },
  });
  for (const product of [sofa, chair])
    testServices.api.catalog.addProduct({ ...product, roomTags: ['living'] });
  testServices.api.setHandlers({
    'POST /ar/links': ({ body }) => {
      linkRequests.push(body);
      return {
        glbUrl: '',
        usdzUrl: '',
        quickLookUrl: 'for-ios',
        sceneViewerUrl: 'for-android',
        expiresAt: '',
      };
    },
  });
  return { ...testServices, ...linking, hardware, motionListeners, linkRequests };
}

function renderArView(
  testServices: Device,
  params: RootStackParamList['ArView'] = { piece: sofaPiece },
): Promise<RenderResult> {
  return renderWithProviders(<ArViewScreen />, { testServices, route: { name: 'ArView', params } });
}

async function pressControl(label: string | RegExp): Promise<void> {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

async function layOutSurface(): Promise<void> {
  const layout = { width: 390, height: 844 };
  fireEvent(await screen.findByTestId('gl-surface'), 'layout', { nativeEvent: { layout } });
}

afterEach(() => {
  glUsage.isSupported = true;
  jest.restoreAllMocks();
});

describe('access', () => {
  test('the camera starts only after the lead-in', async () => {
    await renderArView(createDevice({ permission: 'undetermined' }));
    expect(screen.queryByTestId('camera-feed')).toBeNull();

    await pressControl('Continue');

    expect(screen.getByTestId('camera-feed')).toBeOnTheScreen();
  });

  test('a refusal is explained, with a button that opens the settings', async () => {
    const device = createDevice({ permission: 'blocked' });
    await renderArView(device);

    await pressControl('Open Settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a permission granted in the settings is noticed on return', async () => {
    const device = createDevice({ permission: 'blocked' });
    await renderArView(device);

    device.hardware.permission = 'granted';
    await act(async () => device.appActivity.setValue(true));

    expect(screen.getByTestId('camera-feed')).toBeOnTheScreen();
  });

  test('a device without motion sensors is taken to the plan’s 3D View', async () => {
    const { getCurrentRoute } = await renderArView(createDevice({ hasMotion: false }), { planId: 'plan' });

    await pressControl('Open the 3D View');

    expect(getCurrentRoute()).toMatchObject({ name: 'Scene', params: { planId: 'plan' } });
  });

  test('a camera that cannot start is reported as unsupported', async () => {
    await renderArView(createDevice());

    fireEvent(screen.getByTestId('camera-feed'), 'error');

    expect(screen.getByText(/couldn’t start a rear camera.*3D View/)).toBeOnTheScreen();
  });

  test('a device without GL is reported as unsupported', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    glUsage.isSupported = false;
    await renderArView(createDevice());

    await layOutSurface();

    expect(await screen.findByText(/couldn’t draw furniture.*3D View/)).toBeOnTheScreen();
  });

  test('the camera and sensors stop in the background', async () => {
    const device = createDevice();
    await renderArView(device);
    expect(device.motionListeners.size).toBe(1);

    await act(async () => device.appActivity.setValue(false));

    expect([screen.queryByTestId('camera-feed'), device.motionListeners.size]).toEqual([null, 0]);
  });

  test('the camera and sensors stop under another route', async () => {
    const device = createDevice();
    await renderArView(device, {});

    await pressControl('Browse the catalogue');

    const feed = screen.queryByTestId('camera-feed', { includeHiddenElements: true });
    expect([feed, device.motionListeners.size]).toEqual([null, 0]);
  });
});

describe('the piece', () => {
  test('a screen reader can place it', async () => {
    await renderArView(createDevice());
    await layOutSurface();
    await screen.findByText('Tap the floor to place it');

    fireEvent(screen.getByLabelText('Arden sofa in your room'), 'accessibilityAction');

    expect(await screen.findByText('Drag to move, twist to turn')).toBeOnTheScreen();
  });

  test('a plan’s item is offered at its own size', async () => {
    const device = createDevice();
    const item = createItem({
      productId: sofa.id,
      x: 0,
      y: 0,
      widthCm: 237,
      depthCm: 90,
      heightCm: 84,
      color: '#111111',
    });
    const planId = device.api.addPlan(device.user.id, {
      content: { ...EMPTY_PLAN, items: { [item.id]: item } },
    });
    await renderArView(device, { planId });

    await pressControl('Arden sofa, 237 × 90 × 84 cm');

    expect(screen.getByText('237 × 90 × 84 cm')).toBeOnTheScreen();
  });

  test('offline, a model that is not on the phone says so', async () => {
    const testServices = createDevice();
    const store = await createTestStore(testServices);
    testServices.setConnected(false);

    await renderWithProviders(<ArViewScreen />, {
      testServices,
      store,
      route: { name: 'ArView', params: { piece: sofaPiece } },
    });

    expect(await screen.findByText('This piece isn’t on your phone yet')).toBeOnTheScreen();
  });

  test('the phone height can be adjusted', async () => {
    await renderArView(createDevice());
    await pressControl(/^Approximate preview/);

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await pressControl('Close');

    expect(screen.getByLabelText(/phone height, 135 cm$/)).toBeOnTheScreen();
  });
});

describe('Walk around it', () => {
  test('opens the platform’s own viewer', async () => {
    const device = createDevice();
    await renderArView(device);

    await pressControl('Walk around it');

    expect(device.openUrl).toHaveBeenCalledWith(`for-${Platform.OS}`);
  });

  test('hands over the chosen colour and variant', async () => {
    const device = createDevice();
    await renderArView(device);
    await pressControl('Chaise');
    await act(async () => fireEvent.press(screen.getAllByRole('radio')[1]));

    await pressControl('Walk around it');

    expect(device.linkRequests).toEqual([
      {
        productId: sofa.id,
        variant: 'chaise',
        color: sofa.colors[1],
        widthCm: 240,
        depthCm: 160,
        heightCm: 84,
      },
    ]);
  });

  test('says when the server cannot be reached', async () => {
    const device = createDevice();
    device.api.failRequests('POST /ar/links', 'network_error');
    await renderArView(device);

    await pressControl('Walk around it');

    expect(await screen.findByText(/can’t reach Roomwright/)).toBeOnTheScreen();
  });

  test('opens the Paywall when the subscription has ended', async () => {
    const device = createDevice();
    device.api.failRequests('POST /ar/links', 'subscription_required');
    const { getCurrentRoute } = await renderArView(device);

    await pressControl('Walk around it');

    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'ar' } });
  });
});

test.each([
  ['starter', 'ArView'],
  ['free', 'Paywall'],
] as const)('on the %s tier a piece in the AR tab opens %s', async (tier, expectedRouteName) => {
  const { getCurrentRoute } = await renderWithProviders(<ArScreen />, {
    testServices: createDevice({}, tier),
  });

  await pressControl(/^Dining chair, /);

  expect(getCurrentRoute()?.name).toBe(expectedRouteName);
});
