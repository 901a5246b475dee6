import { StyleSheet } from 'react-native';

export const layerStyles = StyleSheet.create({
  /** Covers the viewport and lets touches through to the gestures. */
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  /** Positioned by an animated transform from the layer's top left corner. */
  item: { position: 'absolute', top: 0, left: 0, alignItems: 'center', justifyContent: 'center' },
});
