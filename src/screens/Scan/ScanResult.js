import Copy from 'lucide-react-native/icons/copy';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Banner,
  Button,
  Chip,
  IconButton,
  Text,
} from '../../components/common';
import { PreparingBanner } from '../../components/PreparingBanner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsShort } from '../../hooks/useIsShort';
import { useLanguageName } from '../../hooks/useLanguageName';
import { useTextActions } from '../../hooks/useTextActions';
import { layOutLabels } from '../../services/scan/labels';
import { addPrices } from '../../services/scan/prices';
import { groupRows, joinBlockTexts } from '../../services/scan/rows';
import { spacing } from '../../theme/tokens';
import { DirectionPill } from './LanguagePills';
import { PhotoOverlay } from './PhotoOverlay';
import { RowDetails } from './RowDetails';
import { RowList } from './RowList';
import { ScanFrame, Sheet } from './ScanFrame';
import { useReversibleScan } from './useReversibleScan';

const VIEWS = ['translation', 'original', 'list'];
const MAX_DETAILS_HEIGHT_RATIO = 0.38;

/** The result of Camera and Photo. `restartButton` holds the props of the button that leads to another photo. */
export function ScanResult({ initialScan, restartButton }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isShort = useIsShort();
  const getLanguageName = useLanguageName();
  const { scan, reversal, reverseScan } = useReversibleScan(initialScan);
  const { blocks, ...direction } = scan.translation;
  const rows = useMemo(
    () => addPrices(groupRows(blocks), direction.source),
    [blocks, direction.source],
  );
  const labels = useMemo(
    () => layOutLabels(blocks, scan.image),
    [blocks, scan.image],
  );
  const [view, setView] = useState('translation');
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [isZoomedIn, setIsZoomedIn] = useState(false);
  const selection = { rows, selectedIndex, onSelect: setSelectedIndex };
  const isPhotoVisible = view !== 'list';
  const hasDetails = isPhotoVisible && selectedIndex !== null;
  useAnnouncement(
    t('scan.translated', { language: getLanguageName(direction.target) }),
  );

  function handleReverse() {
    setSelectedIndex(null);
    reverseScan();
  }

  return (
    <ScanFrame
      action={
        isPhotoVisible && (
          <ZoomButton isZoomedIn={isZoomedIn} onChange={setIsZoomedIn} />
        )
      }
      languageControl={
        <DirectionPill
          {...direction}
          isBusy={reversal.isBusy}
          onPress={handleReverse}
        />
      }
    >
      {isPhotoVisible ? (
        <PhotoOverlay
          image={scan.image}
          labels={view === 'translation' ? labels : []}
          language={direction.target}
          isZoomedIn={isZoomedIn}
          onZoomChange={setIsZoomedIn}
          {...selection}
        />
      ) : (
        <RowList direction={direction} {...selection} />
      )}
      <Sheet>
        <ViewSelector view={view} onChange={setView} />
        {hasDetails ? (
          <RowDetails
            key={selectedIndex}
            row={rows[selectedIndex]}
            direction={direction}
            isOriginalFirst={view === 'original'}
            maxHeight={height * MAX_DETAILS_HEIGHT_RATIO}
            onClose={() => setSelectedIndex(null)}
          />
        ) : (
          <Status
            reversal={reversal}
            direction={direction}
            hint={t(labels.some(Boolean) ? 'scan.tapHint' : 'scan.unchanged')}
            onRetry={reverseScan}
          />
        )}
        {!(hasDetails && isShort) && (
          <Actions blocks={blocks} restartButton={restartButton} />
        )}
      </Sheet>
    </ScanFrame>
  );
}

function ZoomButton({ isZoomedIn, onChange }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isZoomedIn ? ZoomOut : ZoomIn}
      color="text"
      size={22}
      label={t(isZoomedIn ? 'scan.zoomOut' : 'scan.zoomIn')}
      onPress={() => onChange(!isZoomedIn)}
    />
  );
}

function ViewSelector({ view, onChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" style={styles.row}>
      {VIEWS.map(name => (
        <Chip
          key={name}
          label={t(`scan.views.${name}`)}
          isSelected={name === view}
          onPress={() => onChange(name)}
          style={isNarrow ? styles.fittedControl : styles.equalControl}
        />
      ))}
    </View>
  );
}

function Status({ reversal, direction, hint, onRetry }) {
  switch (reversal.status) {
    case 'preparing':
      return <PreparingBanner {...direction} />;
    case 'error':
      return <ReversalError error={reversal.error} onRetry={onRetry} />;
    default:
      return (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={1.3}
        >
          {hint}
        </Text>
      );
  }
}

function ReversalError({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Banner {...useErrorText(error)}>
      <Button
        variant="secondary"
        isCompact
        label={t('common.retry')}
        onPress={onRetry}
      />
    </Banner>
  );
}

function Actions({ blocks, restartButton }) {
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const isNarrow = useIsNarrow();
  const style = [styles.fittedControl, styles.button];
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        isCompact={isNarrow}
        style={style}
        {...restartButton}
      />
      <Button
        icon={Copy}
        label={t('scan.copyAll')}
        isCompact={isNarrow}
        onPress={() => copyText(joinBlockTexts(blocks, 'translatedText'))}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  equalControl: { flex: 1 },
  fittedControl: { flexGrow: 1, paddingHorizontal: spacing.sm },
  button: { minWidth: '42%' },
});
