import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextActions } from '../hooks/useTextActions';
import { spacing } from '../theme/tokens';
import { IconButton } from './common';
import { SpeakButton } from './SpeakButton';
import { StarButton } from './StarButton';

/** The actions on a `text` in `language`. The large view shows `caption`, the other side of the translation, under it. */
export function TranslationActions({
  text,
  language,
  caption,
  captionLanguage,
  isStarred,
  onToggleStar,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyText, shareText } = useTextActions();
  return (
    <View style={styles.row}>
      <SpeakButton
        variant="filled"
        text={text}
        language={language}
        style={styles.speakButton}
      />
      <IconButton
        icon={Maximize2}
        label={t('translation.showLarge')}
        onPress={() =>
          navigation.navigate('LargeText', {
            text,
            language,
            caption,
            captionLanguage,
          })
        }
      />
      <IconButton
        icon={Copy}
        label={t('common.copy')}
        onPress={() => copyText(text)}
      />
      <IconButton
        icon={Share2}
        label={t('common.share')}
        onPress={() => shareText(text)}
      />
      <StarButton isStarred={isStarred} onPress={onToggleStar} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    marginRight: -spacing.md,
  },
  speakButton: { marginRight: 'auto' },
});
