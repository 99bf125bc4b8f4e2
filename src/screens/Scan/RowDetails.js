import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, IconButton, Text } from '../../components/common';
import { DishDetails } from '../../components/DishDetails';
import { SpeakButton } from '../../components/SpeakButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTextActions } from '../../hooks/useTextActions';
import { isTranslated } from '../../services/scan/rows';
import { spacing } from '../../theme/tokens';
import { PriceBadges, usePriceTexts } from './PriceBadges';

/** One row in full. Its actions apply to the text that comes first. It scrolls beyond `maxHeight`. */
export function RowDetails({
  row,
  direction,
  isOriginalFirst = false,
  maxHeight,
  onClose,
}) {
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const scrollRef = useRef(null);
  const priceTexts = usePriceTexts(row);
  const original = { text: row.text, language: direction.source };
  const translation = { text: row.translatedText, language: direction.target };
  const [primary, secondary] = isOriginalFirst
    ? [original, translation]
    : [translation, original];
  useAnnouncement([primary.text, ...priceTexts].join(', '));

  return (
    <Card isTinted style={[styles.card, { maxHeight }]}>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        // The ingredients may be out of view, and only Android can keep its scroll bar visible.
        persistentScrollbar
        onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <View style={styles.fill}>
            <Text selectable variant="heading" language={primary.language}>
              {primary.text}
            </Text>
            {isTranslated(row) && (
              <Text
                selectable
                color="textSecondary"
                language={secondary.language}
              >
                {secondary.text}
              </Text>
            )}
          </View>
          <IconButton
            icon={X}
            label={t('scan.closeDetails')}
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
        <View style={styles.actions}>
          <SpeakButton variant="filled" {...primary} />
          <IconButton
            icon={Copy}
            label={t('common.copy')}
            onPress={() => copyText(primary.text)}
          />
          <PriceBadges texts={priceTexts} style={styles.prices} />
        </View>
        <DishDetails glossaryId={row.glossaryId} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  closeButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  prices: { flex: 1, justifyContent: 'flex-end' },
});
