import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import { getImageBounds } from '../../services/scan/geometry';
import { OverlayBlock } from './OverlayBlock';
import { PhotoBackdrop } from './PhotoBackdrop';
import { OVERSAMPLING, useZoom } from './useZoom';

/** The zoomable photo with a touch target on each block. `labels` holds the translations to draw, by block index. */
export function PhotoOverlay(props) {
  const { files } = useServices();
  const source = { uri: files.getFileUri(props.image.path) };
  const [viewport, setViewport] = useState(null);
  return (
    <View
      testID="photo-viewport"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setViewport(layout)
      }
      style={styles.viewport}
    >
      <PhotoBackdrop source={source} />
      {viewport && (
        <ZoomablePhoto viewport={viewport} source={source} {...props} />
      )}
    </View>
  );
}

function ZoomablePhoto({
  viewport,
  source,
  image,
  rows,
  labels,
  language,
  selectedIndex,
  onSelect,
  isZoomedIn,
  onZoomChange,
}) {
  const scale = viewport.width / image.width;
  const layoutScale = scale * OVERSAMPLING;
  const size = {
    width: image.width * layoutScale,
    height: image.height * layoutScale,
  };
  const focusedRows = selectedIndex === null ? rows : [rows[selectedIndex]];
  const focusBounds = focusedRows.map(row => getImageBounds(row.box));
  const { gesture, contentStyle } = useZoom({
    isZoomedIn,
    onZoomChange,
    width: viewport.width,
    height: viewport.height,
    contentHeight: image.height * scale,
    focusTop: Math.min(...focusBounds.map(bounds => bounds.top)) * scale,
    focusBottom: Math.max(...focusBounds.map(bounds => bounds.bottom)) * scale,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, size, contentStyle]}>
          <Image source={source} fadeDuration={0} style={size} />
          {rows.flatMap((row, rowIndex) =>
            [row, ...row.amountBlocks].map(block => (
              <OverlayBlock
                key={block.index}
                block={block}
                label={labels[block.index]}
                language={language}
                scale={layoutScale}
                rowIndex={rowIndex}
                isSelected={rowIndex === selectedIndex}
                onSelect={onSelect}
              />
            )),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute' },
});
