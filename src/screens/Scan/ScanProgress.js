import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Button, Spinner, Text } from '../../components/common';
import { PreparingBanner } from '../../components/PreparingBanner';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../theme/tokens';
import { DirectionPill } from './LanguagePills';
import { PhotoBackdrop } from './PhotoBackdrop';
import { ScanFrame, Sheet } from './ScanFrame';

const SWEEP_DURATION_MS = 1600;

export function ScanProgress({ request, isPreparing, onCancel }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const styles = useStyles(createStyles);
  const { image, source, target } = request;
  const imageSource = { uri: files.getFileUri(image.path) };
  useAnnouncement(t('scan.working.title'));

  return (
    <ScanFrame
      languageControl={
        <DirectionPill source={source} target={target} disabled />
      }
    >
      <View style={styles.photoArea}>
        <PhotoBackdrop source={imageSource} />
        <Image source={imageSource} resizeMode="contain" style={styles.fill} />
        <View style={styles.scrim} />
        <ScanLine />
      </View>
      <Sheet>
        {isPreparing ? (
          <PreparingBanner source={source} target={target} />
        ) : (
          <View style={styles.status}>
            <Spinner />
            <View style={styles.fill}>
              <Text variant="heading">{t('scan.working.title')}</Text>
              <Text variant="caption" color="textSecondary">
                {t('scan.working.message')}
              </Text>
            </View>
          </View>
        )}
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </Sheet>
    </ScanFrame>
  );
}

function ScanLine() {
  const styles = useStyles(createStyles);
  const percentage = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({
    top: `${percentage.get()}%`,
  }));

  useEffect(() => {
    percentage.set(
      withRepeat(withTiming(100, { duration: SWEEP_DURATION_MS }), -1, true),
    );
  }, [percentage]);

  return <Animated.View style={[styles.line, positionStyle]} />;
}

const createStyles = colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    photoArea: { flex: 1, overflow: 'hidden' },
    scrim: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.backdrop,
      opacity: 0.5,
    },
    line: {
      position: 'absolute',
      width: '100%',
      height: 2,
      backgroundColor: colors.primary,
      boxShadow: `0 0 24px 12px ${colors.primaryShadow}`,
    },
    status: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.xs,
    },
  });
