import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEntryStar } from '../hooks/useEntryStar';
import { useLanguageName } from '../hooks/useLanguageName';
import { Card, FadeInView, Overline } from './common';
import { DishDetails } from './DishDetails';
import { OfflineBadge } from './OfflineBadge';
import { TranslationActions } from './TranslationActions';
import { TranslationText } from './TranslationText';

/** The translated side of a History `entry`, with its actions. */
export function TranslationCard({ entry }) {
  const getLanguageName = useLanguageName();
  const { isStarred, toggleStar } = useEntryStar(entry);
  useAnnouncement(entry.translatedText);
  return (
    <FadeInView>
      <Card isTinted>
        <View style={styles.header}>
          <Overline color="primary">
            {getLanguageName(entry.targetLang)}
          </Overline>
          {entry.offline && <OfflineBadge />}
        </View>
        <TranslationText
          text={entry.translatedText}
          language={entry.targetLang}
        />
        <DishDetails glossaryId={entry.glossaryId} />
        <TranslationActions
          text={entry.translatedText}
          language={entry.targetLang}
          caption={entry.sourceText}
          captionLanguage={entry.sourceLang}
          isStarred={isStarred}
          onToggleStar={toggleStar}
        />
      </Card>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
