import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { getImageBounds } from '../../services/scan/geometry';
import { spacing } from '../../theme/tokens';
import { OverlayBlock } from './OverlayBlock';
import { OVERSAMPLING, useZoom } from './useZoom';

/** The zoomable photo with a touch target on each block. `labels` holds the translations to draw, by block index. */
export function PhotoOverlay(props) {
  const styles = useStyles(createStyles);
  const [viewport, setViewport] = useState(null);
  return (
    <View
      testID="photo-viewport"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setViewport(layout)
      }
      style={styles.viewport}
    >
      {viewport && <ZoomablePhoto viewport={viewport} {...props} />}
    </View>
  );
}

function ZoomablePhoto({
  viewport,
  image,
  rows,
  labels,
  language,
  selectedIndex,
  onSelect,
}) {
  const { t } = useTranslation();
  const { files } = useServices();
  const styles = useStyles(createStyles);
  const scale = viewport.width / image.width;
  const layoutScale = scale * OVERSAMPLING;
  const size = {
    width: image.width * layoutScale,
    height: image.height * layoutScale,
  };
  const focusedRows = selectedIndex === null ? rows : [rows[selectedIndex]];
  const focusBounds = focusedRows.map(row => getImageBounds(row.box));
  const { gesture, contentStyle, isZoomedIn, toggleZoom } = useZoom({
    width: viewport.width,
    height: viewport.height,
    contentHeight: image.height * scale,
    focusTop: Math.min(...focusBounds.map(bounds => bounds.top)) * scale,
    focusBottom: Math.max(...focusBounds.map(bounds => bounds.bottom)) * scale,
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, size, contentStyle]}>
            <Image
              source={{ uri: files.getFileUri(image.path) }}
              fadeDuration={0}
              style={size}
            />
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
      {selectedIndex === null && (
        <IconButton
          icon={isZoomedIn ? ZoomOut : ZoomIn}
          color="text"
          label={t(isZoomedIn ? 'scan.zoomOut' : 'scan.zoomIn')}
          onPress={toggleZoom}
          style={styles.zoomButton}
        />
      )}
    </>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    content: { position: 'absolute' },
    zoomButton: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      backgroundColor: colors.backdrop,
    },
  });
