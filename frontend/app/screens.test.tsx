import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { createRendering, createRenderingHandlers } from '@/dev/inMemoryApi/renderings';
import { createObjectServices, createUserObject } from '@/dev/testing/objectFixtures';
import { createStudyPlan } from '@/dev/testing/renderEditor';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { RootNavigator } from './RootNavigator';

interface Ids {
  planId: string;
  token: string;
}

interface ScreenCase {
  isTab?: boolean;
  isSignedOut?: boolean;
  getParams?: (ids: Ids) => object;
}

/** By route name, which is the screen's file name without `Screen.tsx`. */
const SCREEN_CASES: Record<string, ScreenCase> = {
  Account: { isTab: true },
  Ar: { isTab: true },
  ArProductPicker: {},
  ArView: { getParams: ({ planId }) => ({ planId }) },
  Catalog: { isTab: true },
  ChangePassword: {},
  CreditHistory: {},
  Editor: { getParams: ({ planId }) => ({ planId }) },
  ForgotPassword: { isSignedOut: true },
  Gallery: { isTab: true },
  Help: {},
  Intro: { isSignedOut: true },
  Legal: { getParams: () => ({ document: 'privacy' }) },
  NewPlan: {},
  Object: { getParams: () => ({ objectId: 'chair' }) },
  Objects: { getParams: () => ({}) },
  Paywall: { getParams: () => ({ reason: 'browse' }) },
  PhotoTo3d: { getParams: () => ({}) },
  PhotoToPlan: {},
  Plans: { isTab: true },
  ProductPicker: { getParams: ({ planId }) => ({ planId, originRouteName: 'Editor' }) },
  RecentlyDeleted: {},
  RenderThread: { getParams: () => ({ threadId: 'thread' }) },
  RenderViewer: { getParams: () => ({ threadId: 'thread', renderingId: 'picture' }) },
  ResetPassword: { isSignedOut: true, getParams: () => ({ token: 'reset-token' }) },
  Scene: { getParams: ({ planId }) => ({ planId }) },
  SharedPlan: { isSignedOut: true, getParams: ({ token }) => ({ token }) },
  Studio: { getParams: ({ planId }) => ({ planId }) },
  Welcome: { isSignedOut: true },
};

/** An account with a plan, a link to it, a rendering and an object. */
function createAccount() {
  const testServices = createObjectServices([createUserObject()]);
  const { api, user } = testServices;
  const planId = api.addPlan(user.id, { name: 'Maple Street', content: createStudyPlan() });
  const renderings = [createRendering({ id: 'picture' })];
  api.setHandlers(
    createRenderingHandlers([
      { id: 'thread', planId, planName: 'Maple Street', renderings, suggestions: [] },
    ]),
  );
  return { testServices, ids: { planId, token: api.addLink(planId, 'view') } };
}

/** A phone throws on these, and a browser shows them. */
function findStringsOutsideText(): string[] {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(({ props }) => [props.children].flat(Infinity))
    .filter((child) => child !== '' && ['string', 'number'].includes(typeof child));
}

afterEach(() => jest.restoreAllMocks());

it('has a case for every file in screens/', () => {
  const fileNames = readdirSync(join(__dirname, '../screens')).filter((name) => !name.includes('.test.'));
  const expectedNames = Object.keys(SCREEN_CASES).map((name) => `${name}Screen.tsx`);
  expect(fileNames.sort()).toEqual(expectedNames.sort());
});

it.each(Object.entries(SCREEN_CASES))('renders %s in the navigator', async (name, screenCase) => {
  const { isTab, isSignedOut, getParams } = screenCase;
  const logError = jest.spyOn(console, 'error');
  const { testServices, ids } = createAccount();
  const route = { name, params: getParams?.(ids) };
  const routes = [isTab ? { name: 'Tabs', state: { routes: [route] } } : route];
  const navigationRef = createNavigationContainerRef();

  await renderWithProviders(
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <RootNavigator isSignedIn={!isSignedOut} />
    </NavigationContainer>,
    { testServices, isSignedIn: !isSignedOut, route: null },
  );

  expect((await screen.findAllByRole('button')).length).toBeGreaterThan(0);
  expect(navigationRef.getCurrentRoute()?.name).toBe(name);
  expect(findStringsOutsideText()).toEqual([]);
  expect(logError.mock.calls.filter(([message]) => !String(message).includes('not wrapped in act'))).toEqual(
    [],
  );
});
