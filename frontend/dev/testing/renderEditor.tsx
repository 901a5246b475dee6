import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { PlanCanvas } from '@/components/editor/canvas';
import { addRoomShape } from '@/domain/edits';
import { EMPTY_PLAN } from '@/domain/plan';
import { EditorScreen } from '@/screens/EditorScreen';
import type { Plan, Units } from '@/types/plan';

import { createTestServices, type TestServices } from './createTestServices';
import { renderWithProviders, type RenderResult } from './renderWithProviders';

type CanvasProps = Parameters<typeof PlanCanvas>[0];

interface RenderEditorOptions {
  plan?: Plan;
  units?: Units;
  readOnly?: boolean;
  /** Runs before the first render. */
  prepareServices?: (testServices: TestServices, planId: string) => void;
}

/** A room named Study, 400 × 300 cm inside. Its top and left walls have typed lengths. */
export function createStudyPlan(): Plan {
  const result = addRoomShape(EMPTY_PLAN, {
    shape: { type: 'rectangle', widthCm: 400, depthCm: 300 },
    label: 'Study',
  });
  if (result.status === 'refused') throw new Error(`addRoomShape was refused: ${result.reason}`);
  return result.plan;
}

export async function renderEditor({
  plan = createStudyPlan(),
  units = 'metric',
  readOnly = false,
  prepareServices,
}: RenderEditorOptions = {}): Promise<RenderResult & { planId: string }> {
  const testServices = createTestServices({ user: { units } });
  const planId = testServices.api.addPlan(testServices.user.id, {
    name: 'Maple Street',
    content: plan,
    readOnly,
  });
  prepareServices?.(testServices, planId);
  const result = await renderWithProviders(<EditorScreen />, {
    testServices,
    route: { name: 'Editor', params: { planId } },
  });
  return { ...result, planId };
}

/** What the editor passes to the canvas. Calling a handler stands in for a gesture. */
export function getCanvasProps(): CanvasProps {
  return screen.UNSAFE_getByType(PlanCanvas).props as CanvasProps;
}

/** Presses controls by label, in the open sheet if there is one. A tile or row matches up to its first comma. */
export async function pressControls(...labels: string[]): Promise<void> {
  for (const label of labels) {
    const sheet = screen.queryByTestId('editor-sheet');
    const pattern = new RegExp(`^${label}(, |$)`);
    const [control] = [
      ...(sheet ? within(sheet).queryAllByLabelText(pattern) : []),
      ...screen.queryAllByLabelText(pattern),
    ];
    if (!control) throw new Error(`No control has the label "${label}"`);
    await act(async () => fireEvent.press(control));
  }
}

export async function pressKeys(...keys: string[]): Promise<void> {
  for (const key of keys) await act(async () => fireEvent.press(screen.getByTestId(`key-${key}`)));
}

/** Opens a sheet of the Study the way a screen-reader user does. */
export function openFromList(label: string): Promise<void> {
  return pressControls('More', 'Rooms and walls', 'Study', label);
}
