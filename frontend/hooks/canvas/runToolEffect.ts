import type { ToolEffect } from '@/domain/tools';
import type { Haptics } from '@/services/types';

import type { CanvasCallbacks } from './types';

export function runToolEffect(effect: ToolEffect, callbacks: CanvasCallbacks, haptics: Haptics): void {
  switch (effect.type) {
    case 'edit':
      if (!callbacks.onEdit(effect.result)) return;
      return effect.acceptedEffects.forEach((accepted) => runToolEffect(accepted, callbacks, haptics));
    case 'select':
      return callbacks.onSelect(effect.selection);
    case 'ambiguousTap':
      return callbacks.onAmbiguousTap(effect.candidates, effect.point);
    case 'lengthPress':
      return callbacks.onLengthPress(effect.target);
    case 'wallDrawn':
      return callbacks.onWallDrawn({ wallId: effect.wallId, end: effect.end });
    case 'snapChanged':
      return haptics.playTick();
    case 'limitReached':
      return haptics.playWarning();
  }
}
