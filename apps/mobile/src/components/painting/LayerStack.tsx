import type { Layer } from '@mistleaf/almanac/paintings/layer';
import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { frameBox, type Box } from './canvasBox';
import { Drifting } from './Drifting';
import { layerSource } from './layerSource';

interface Props {
  paintingId: number;
  layers: Layer[];
  box: Box;
  moving?: boolean;
  /** Called once every image has loaded, or failed to. */
  onReady?: () => void;
}

export function LayerStack({
  paintingId,
  layers,
  box,
  moving = false,
  onReady,
}: Props): ReactElement {
  const loaded = useRef(new Set<number>());

  function noteLoaded(at: number): void {
    loaded.current.add(at);
    if (loaded.current.size === layers.filter(({ kind }) => kind === 'image').length) onReady?.();
  }

  function drawLayer(layer: Layer, at: number): ReactElement {
    const { opacity } = layer;
    if (layer.kind === 'fill') {
      return (
        <View
          key={at}
          style={[StyleSheet.absoluteFill, { backgroundColor: layer.color, opacity }]}
        />
      );
    }
    const frame = frameBox(layer.frame, box);
    const image = (
      <Image
        source={layerSource(paintingId, layer)}
        tintColor={layer.tint}
        contentFit="fill"
        // The images ship with the app, so a cache would only write them to disk again.
        cachePolicy="none"
        onLoadEnd={() => noteLoaded(at)}
        style={styles.image}
      />
    );
    // On the image itself, an opacity would cost Android an off-screen buffer for each layer.
    return (
      <View key={at} style={[styles.placed, frame, { opacity }]}>
        {layer.motion ? (
          <Drifting motion={layer.motion} size={frame} moving={moving}>
            {image}
          </Drifting>
        ) : (
          image
        )}
      </View>
    );
  }

  return (
    <View aria-hidden style={[styles.placed, box]}>
      {layers.map(drawLayer)}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  image: { flex: 1 },
});
