import { useIsFocused } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  Icon,
  IconButton,
  Spinner,
  Text,
  Touchable,
  useBottomPadding,
} from '../../components/common';
import { QuotaBadge } from '../../components/QuotaBadge';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../../hooks/useDeviceStatus';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';
import { FocusArea } from './FocusArea';
import { LanguagePairPill } from './LanguagePills';
import { TopBar } from './ScanFrame';
import { ScanNotice } from './ScanNotice';

/** The full-screen camera preview and its controls. `session` is the value of `useScan`. */
export function Viewfinder({
  session,
  device,
  isFlashOn,
  onToggleFlash,
  onError,
}) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { isValid } = useLanguagePair();
  const previewRef = useRef(null);

  const flashButton = device.hasFlash && (
    <IconButton
      role="switch"
      aria-checked={isFlashOn}
      icon={isFlashOn ? Zap : ZapOff}
      color={isFlashOn ? 'warning' : 'text'}
      isFilled={isFlashOn}
      size={22}
      label={t('scan.flash')}
      onPress={onToggleFlash}
    />
  );

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <FocusArea onFocus={point => previewRef.current.focusOnPoint(point)}>
        <camera.Preview
          ref={previewRef}
          device={device}
          isActive={isFocused && isForeground}
          onError={onError}
        />
      </FocusArea>
      <View style={[styles.scrim, { paddingTop: insets.top }]}>
        <TopBar languageControl={<LanguagePairPill />} action={flashButton} />
      </View>
      <View
        style={[styles.scrim, styles.footer, { paddingBottom: bottomPadding }]}
      >
        <ScrollView alwaysBounceVertical={false}>
          {isValid ? (
            <ScanNotice session={session}>
              <Text variant="label" isCentered maxFontSizeMultiplier={1.3}>
                {t('scan.aimHint')}
              </Text>
            </ScanNotice>
          ) : (
            <Banner title={t('errors.identical_languages.title')} />
          )}
        </ScrollView>
        <View style={styles.controls}>
          <View style={styles.side}>
            <IconButton
              variant="outlined"
              icon={ImageIcon}
              size={24}
              label={t('scan.choosePhoto')}
              disabled={!isValid}
              onPress={session.scanFromGallery}
              style={styles.galleryButton}
            />
          </View>
          <ShutterButton
            isBusy={session.isAcquiring}
            disabled={!isValid}
            onPress={() =>
              session.scanFromCamera(() =>
                previewRef.current.capturePhoto({ isFlashOn }),
              )
            }
          />
          <View style={styles.side}>
            <QuotaBadge kind="scans" />
          </View>
        </View>
      </View>
    </View>
  );
}

function ShutterButton({ isBusy, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={t('scan.capture')}
      aria-busy={isBusy}
      style={styles.shutterRing}
      {...props}
    >
      <View style={styles.shutter}>
        {isBusy ? (
          <Spinner color="onPrimary" />
        ) : (
          <Icon icon={Languages} color="onPrimary" size={26} />
        )}
      </View>
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    screen: {
      flex: 1,
      justifyContent: 'space-between',
      backgroundColor: colors.background,
    },
    scrim: { backgroundColor: colors.backdrop },
    footer: {
      flexShrink: 1,
      gap: spacing.md,
      padding: spacing.lg,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    side: { flex: 1, alignItems: 'center' },
    galleryButton: { width: 52, height: 52 },
    shutterRing: {
      padding: spacing.xs,
      borderColor: colors.text,
      borderRadius: radii.round,
      borderWidth: 3,
    },
    shutter: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 62,
      height: 62,
      backgroundColor: colors.primary,
      borderRadius: radii.round,
    },
  });
