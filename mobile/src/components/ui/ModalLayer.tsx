import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';

interface ModalLayerProps {
  label: string;
  animationType: 'fade' | 'slide';
  onClose: () => void;
  children: ReactNode;
}

type LayerById = ReadonlyMap<string, ModalLayerProps>;
type LayerUpdater = (update: (layerById: LayerById) => LayerById) => void;

const LayerContext = createContext<LayerUpdater | null>(null);

function RootLayer(props: ModalLayerProps) {
  const [nestedLayerById, updateLayers] = useState<LayerById>(new Map());
  const layers = [['root', props] as const, ...nestedLayerById];
  const topLayer = layers.at(-1)?.[1] ?? props;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={props.animationType}
      aria-label={topLayer.label}
      onRequestClose={topLayer.onClose}
    >
      <LayerContext value={updateLayers}>
        {layers.map(([id, layer]) => (
          <View key={id} collapsable={false} aria-hidden={layer !== topLayer} style={StyleSheet.absoluteFill}>
            {layer.children}
          </View>
        ))}
      </LayerContext>
    </Modal>
  );
}

function NestedLayer({ layer, updateLayers }: { layer: ModalLayerProps; updateLayers: LayerUpdater }) {
  const id = useId();

  useLayoutEffect(() => {
    updateLayers((layerById) => new Map(layerById).set(id, layer));
  }, [id, layer, updateLayers]);

  useLayoutEffect(() => {
    // The keyboard of a covered layer's input would hide this layer.
    Keyboard.dismiss();
    return () => updateLayers((layerById) => new Map([...layerById].filter(([otherId]) => otherId !== id)));
  }, [id, updateLayers]);

  return null;
}

/**
 * Covers the screen while it is mounted. Nested layers share the outermost layer's native modal, because iOS
 * leaves a modal presented, and blocking all touches, when it unmounts together with a modal nested in it.
 * A nested layer gets its `children` one commit late, so keep the state of a text input inside them.
 */
export function ModalLayer(props: ModalLayerProps) {
  const updateLayers = use(LayerContext);
  return updateLayers ? <NestedLayer layer={props} updateLayers={updateLayers} /> : <RootLayer {...props} />;
}
