import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { FailedObject } from '@/components/objects/FailedObject';
import { ObjectHeader } from '@/components/objects/ObjectHeader';
import { ReadyObject } from '@/components/objects/ReadyObject';
import { RunningObject } from '@/components/objects/RunningObject';
import { Button, Screen, ScreenHeader, StateView, useTheme } from '@/components/ui';
import { useJob } from '@/hooks/jobs';
import { useObjects } from '@/hooks/objects';
import { isJobRunning } from '@/store/jobs';
import type { RootStackParamList } from '@/types/navigation';

export function ObjectScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { objectId, originRouteName } = useRoute<RouteProp<RootStackParamList, 'Object'>>().params;
  const { colors } = useTheme();
  const { objects, isFetching, refresh } = useObjects();
  const object = objects?.find(({ id }) => id === objectId);
  const job = useJob(objectId);
  // A job that has just started is known before the list has its object.
  const isLoading = isFetching || (job !== undefined && isJobRunning(job));

  if (!object) {
    return (
      <Screen header={<ScreenHeader title="My objects" onBack={navigation.goBack} />}>
        {isLoading ? (
          <ActivityIndicator aria-label="Loading the object" color={colors.ai} style={styles.spinner} />
        ) : (
          <StateView
            icon="cube-outline"
            title="We couldn’t find this object"
            message="The connection may have dropped, or it was deleted on another device."
          >
            <Button label="Try again" onPress={refresh} />
          </StateView>
        )}
      </Screen>
    );
  }

  const header = <ObjectHeader object={object} onClose={navigation.goBack} />;
  const { input, product, status } = object;
  if (product)
    return <ReadyObject header={header} input={input} product={product} originRouteName={originRouteName} />;
  if (status !== 'failed') return <RunningObject header={header} object={object} />;
  return (
    <FailedObject
      header={header}
      object={object}
      onRetried={(newObjectId) => navigation.setParams({ objectId: newObjectId })}
      onUseAnotherPhoto={() => navigation.replace('PhotoTo3d', { originRouteName })}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
