import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ArView } from '@/components/ar/ArView';
import type { RootStackParamList } from '@/types/navigation';

export function ArViewScreen(): ReactElement {
  const navigation = useNavigation<NavigationProp<RootStackParamList, 'ArView'>>();
  const { piece, planId } = useRoute<RouteProp<RootStackParamList, 'ArView'>>().params;
  return (
    <ArView
      piece={piece}
      planId={planId}
      onPieceChange={(newPiece) => navigation.setParams({ piece: newPiece })}
    />
  );
}
