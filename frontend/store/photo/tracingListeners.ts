import type { StartAppListening } from '../createStore';
import { plansRemoved } from '../plans/plansSlice';
import { deleteTracings } from './tracingThunks';

/** A plan in Recently deleted keeps its layer. It goes when the plan leaves the device. */
export function startTracingListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: plansRemoved,
    effect: ({ payload: planIds }, { dispatch }) =>
      dispatch(deleteTracings(planIds)).catch((error: unknown) =>
        console.warn(`Deleting the tracing layers of plans ${planIds.join(', ')} failed`, error),
      ),
  });
}
