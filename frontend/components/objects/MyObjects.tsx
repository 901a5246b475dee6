import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GridSkeleton } from '@/components/catalog/CatalogStates';
import { gridStyles } from '@/components/catalog/gridStyles';
import { CreditButton } from '@/components/jobs';
import { Screen, ScreenHeader, StateView, useGridLayout } from '@/components/ui';
import { useObjects } from '@/hooks/objects';
import type { UserObject } from '@/types/objects';

import { ObjectCard } from './ObjectCard';
import { ObjectIllustration } from './ObjectIllustration';
import { ObjectsError } from './ObjectsError';

const MAX_ILLUSTRATION_HEIGHT = 240;

interface MyObjectsProps {
  onSelect: (object: UserObject) => void;
  onCreate: () => void;
  onClose: () => void;
}

export function MyObjects({ onSelect, onCreate, onClose }: MyObjectsProps): ReactElement {
  const { columnCount, cardWidth } = useGridLayout();
  const { height: windowHeight } = useWindowDimensions();
  const { objects, isFetching, refresh } = useObjects();
  const frame = {
    header: <ScreenHeader title="My objects" onBack={onClose} />,
    footer: <CreditButton label="New object from a photo" paywallReason="photo_3d" onPress={onCreate} />,
  };

  if (!objects && !isFetching) {
    return (
      <Screen {...frame}>
        <ObjectsError onRetry={refresh} />
      </Screen>
    );
  }
  if (objects?.length === 0) {
    return (
      <Screen {...frame}>
        <StateView
          illustration={
            <ObjectIllustration height={Math.min(MAX_ILLUSTRATION_HEIGHT, (windowHeight - 300) * 0.5)} />
          }
          title="Your own furniture, in 3D"
          message="Photograph a piece that you own or have your eye on, and place it in your plans. It stays private until you share a plan with it."
        />
      </Screen>
    );
  }
  return (
    <Screen {...frame} isScrollable={false}>
      <FlashList
        data={objects}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item: object }) => (
          <View style={gridStyles.cell}>
            <ObjectCard object={object} width={cardWidth} onPress={() => onSelect(object)} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={gridStyles.content}
        ListEmptyComponent={<GridSkeleton rowCount={2} label="Loading your objects" />}
      />
    </Screen>
  );
}
