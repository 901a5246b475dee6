import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PictureViewer } from '@/components/rendering/PictureViewer';
import { ThreadPlaceholder } from '@/components/rendering/ThreadPlaceholder';
import { darkTheme, ThemeContext } from '@/components/ui';
import { listPictures } from '@/domain/rendering';
import { useRenderThread } from '@/hooks/rendering';
import type { RootStackParamList } from '@/types/navigation';

export function RenderViewerScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList, 'RenderViewer'>>();
  const { threadId, renderingId } = useRoute<RouteProp<RootStackParamList, 'RenderViewer'>>().params;
  const { thread, status, isReloading, retry } = useRenderThread(threadId);
  const rendering = listPictures(thread?.renderings ?? []).find(({ id }) => id === renderingId);

  if (!thread || !rendering)
    return <ThreadPlaceholder status={isReloading ? 'loading' : status} onRetry={retry} />;
  return (
    <ThemeContext value={darkTheme}>
      <PictureViewer
        thread={thread}
        rendering={rendering}
        onShow={(id) => navigation.setParams({ renderingId: id })}
      />
    </ThemeContext>
  );
}
