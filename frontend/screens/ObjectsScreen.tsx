import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MyObjects } from '@/components/objects/MyObjects';
import { useObjectPicker } from '@/hooks/objects';
import type { RootStackParamList } from '@/types/navigation';
import type { UserObject } from '@/types/objects';

export function ObjectsScreen(): ReactElement {
  const navigation = useNavigation();
  const { originRouteName } = useRoute<RouteProp<RootStackParamList, 'Objects'>>().params;
  const pickObject = useObjectPicker(originRouteName);

  function selectObject({ id, product }: UserObject): void {
    if (pickObject && product) pickObject({ product, color: product.colors[0], variant: null });
    else navigation.navigate('Object', { objectId: id, originRouteName });
  }

  return (
    <MyObjects
      onSelect={selectObject}
      onCreate={() => navigation.navigate('PhotoTo3d', { originRouteName })}
      onClose={navigation.goBack}
    />
  );
}
