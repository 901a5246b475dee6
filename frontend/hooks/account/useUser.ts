import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';
import type { User } from '@/types/account';

export function useUser(): User | null {
  return useAppSelector(selectUser);
}
