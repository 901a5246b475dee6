import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PhotoTo3d } from '@/components/objects/PhotoTo3d';
import type { RootStackParamList } from '@/types/navigation';

export function PhotoTo3dScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { originRouteName } = useRoute<RouteProp<RootStackParamList, 'PhotoTo3d'>>().params;

  function showObject(objectId: string): void {
    // A user who left during the upload finds the object in My objects.
    if (navigation.isFocused()) navigation.replace('Object', { objectId, originRouteName });
  }

  return <PhotoTo3d onStarted={showObject} onClose={navigation.goBack} />;
}
