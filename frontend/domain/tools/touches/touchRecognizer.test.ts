import { reduceTouches, type PressIntent, type Touch, type TouchState } from './touchRecognizer';

const first = (x: number, y: number): Touch => ({ id: 0, x, y });
const second = (x: number, y: number): Touch => ({ id: 1, x, y });

/** Each frame lists the fingers that are down. */
function playTouches(intent: PressIntent | PressIntent[], ...frames: Touch[][]) {
  let state: TouchState = { phase: 'idle' };
  const transitions = frames.map((touches, index) => {
    const transition = reduceTouches(state, touches, Array.isArray(intent) ? intent[index] : intent);
    state = transition.state;
    return transition;
  });
  const actions = transitions.flatMap(({ action }) => action ?? []);
  return {
    actions,
    actionTypes: actions.map(({ type }) => type),
    steps: transitions.flatMap(({ navigation }) => navigation ?? []),
  };
}

describe('one finger', () => {
  it('taps at the touch-down point when it moves less than the threshold', () => {
    const { actions } = playTouches('edit', [first(10, 10)], [first(15, 14)], []);
    expect(actions.at(-1)).toEqual({ type: 'tap', point: { x: 10, y: 10 } });
  });

  it('drags once it passes the threshold', () => {
    const { actionTypes } = playTouches('edit', [first(0, 0)], [first(9, 0)], []);
    expect(actionTypes).toEqual(['press', 'move', 'release']);
  });

  it('pans by the whole distance from touch-down, so the plan stays under it', () => {
    const { steps } = playTouches('pan', [first(0, 0)], [first(5, 0)], [first(30, 10)]);
    expect(steps).toEqual([{ delta: { x: 30, y: 10 }, zoomFactor: 1, focus: { x: 30, y: 10 } }]);
  });

  it('waits for the tool to decide, then catches up', () => {
    const { steps } = playTouches(
      ['undecided', 'undecided', 'pan'],
      [first(0, 0)],
      [first(20, 0)],
      [first(40, 0)],
    );
    expect(steps.map(({ delta }) => delta.x)).toEqual([40]);
  });

  it('is not a tap after it has left the threshold and come back', () => {
    const { actionTypes } = playTouches('undecided', [first(0, 0)], [first(20, 0)], [first(0, 0)], []);
    expect(actionTypes).not.toContain('tap');
  });

  it('hands the tool a whole stroke that ends before the tool has decided', () => {
    const { actionTypes } = playTouches('undecided', [first(0, 0)], [first(120, 0)], []);
    expect(actionTypes).toEqual(['press', 'move', 'release']);
  });
});

describe('two fingers from rest', () => {
  it('zoom about their midpoint', () => {
    const { steps } = playTouches('edit', [first(100, 0), second(200, 0)], [first(50, 20), second(250, 20)]);
    expect(steps).toEqual([{ delta: { x: 0, y: 20 }, zoomFactor: 2, focus: { x: 150, y: 20 } }]);
  });

  it('cancel a drag that the first finger began just before the second landed', () => {
    const { actionTypes } = playTouches(
      'edit',
      [first(0, 0)],
      [first(15, 0)],
      [first(15, 0), second(100, 0)],
      [],
    );
    expect(actionTypes).toEqual(['press', 'move', 'cancel']);
  });

  it('keep panning, with no jump and no drag, when one of them lifts', () => {
    const { steps, actions } = playTouches(
      'edit',
      [first(0, 0), second(100, 0)],
      [second(100, 0)],
      [second(160, 0)],
      [],
    );
    expect(steps.map(({ delta }) => delta.x)).toEqual([60]);
    expect(actions).toEqual([]);
  });
});

describe('a second finger during a drag', () => {
  const dragFrames = [[first(0, 0)], [first(80, 0)], [first(80, 0), second(0, 200)]];

  it('turns snapping off until it lifts', () => {
    const { actions } = playTouches('edit', ...dragFrames, [first(80, 0)]);
    expect(actions.flatMap((action) => (action.type === 'move' ? action.isSnapping : []))).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('cancels the drag and pinches when it moves away', () => {
    const { actionTypes, steps } = playTouches(
      'edit',
      ...dragFrames,
      [first(80, 0), second(0, 250)],
      [first(80, 0), second(0, 300)],
      [],
    );
    expect(actionTypes.at(-1)).toBe('cancel');
    expect(steps[0].zoomFactor).toBeGreaterThan(1);
  });

  it('does nothing after the first finger has lifted', () => {
    const { actionTypes, steps } = playTouches(
      'edit',
      ...dragFrames,
      [second(0, 200)],
      [second(90, 200)],
      [],
    );
    expect(actionTypes).toEqual(['press', 'move', 'move', 'release']);
    expect(steps).toEqual([]);
  });
});
