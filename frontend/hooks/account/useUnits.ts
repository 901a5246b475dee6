import { useAppSelector } from '@/store/hooks';
import { selectUnits } from '@/store/session';
import type { Units } from '@/types/plan';

export function useUnits(): Units {
  return useAppSelector(selectUnits);
}
