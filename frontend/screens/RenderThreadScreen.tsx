import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ThreadChat } from '@/components/rendering/ThreadChat';
import { ThreadPlaceholder } from '@/components/rendering/ThreadPlaceholder';
import { useRenderThread } from '@/hooks/rendering';
import type { RootStackParamList } from '@/types/navigation';

export function RenderThreadScreen(): ReactElement {
  const { threadId } = useRoute<RouteProp<RootStackParamList, 'RenderThread'>>().params;
  const { thread, status, isReloading, retry } = useRenderThread(threadId);

  if (!thread) return <ThreadPlaceholder status={status} onRetry={retry} />;
  return (
    <ThreadChat
      key={threadId}
      thread={thread}
      isReloading={isReloading}
      onRetryLoad={status === 'failed' ? retry : undefined}
    />
  );
}
