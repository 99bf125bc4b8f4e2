import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../components/common';
import { DishDetails } from '../../components/DishDetails';
import { SpeakButton } from '../../components/SpeakButton';
import { TranslationActions } from '../../components/TranslationActions';
import { TranslationText } from '../../components/TranslationText';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../theme/tokens';

export function PhraseRow({ item, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Touchable
        label={`${item.text} ${item.caption}`}
        aria-expanded={false}
        onPress={onPress}
        style={styles.texts}
      >
        <Text variant="bodyStrong" language={item.language}>
          {item.text}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          language={item.captionLanguage}
        >
          {item.caption}
        </Text>
      </Touchable>
      <SpeakButton text={item.text} language={item.language} color="primary" />
    </View>
  );
}

export function ExpandedPhraseRow({ item, isStarred, onToggleStar }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.expandedRow}>
      <Text color="textSecondary" language={item.captionLanguage}>
        {item.caption}
      </Text>
      <TranslationText text={item.text} language={item.language} />
      <DishDetails glossaryId={item.glossaryId} />
      <TranslationActions
        {...item}
        isStarred={isStarred}
        onToggleStar={onToggleStar}
      />
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.xs,
    },
    texts: {
      flex: 1,
      minHeight: 60,
      paddingLeft: spacing.lg,
      paddingVertical: spacing.sm,
    },
    expandedRow: {
      gap: spacing.xs,
      padding: spacing.lg,
      backgroundColor: colors.primarySurface,
    },
  });
