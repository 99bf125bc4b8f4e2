import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Header,
  IconBadge,
  IconButton,
  Overline,
  Screen,
  Spinner,
  Text,
} from '../../components/common';
import { SpeakButton } from '../../components/SpeakButton';
import { TranslationCard } from '../../components/TranslationCard';
import { useServices } from '../../context/ServicesContext';
import { useHistoryDeletion } from '../../hooks/useHistoryDeletion';
import { useLanguageName } from '../../hooks/useLanguageName';
import { useLocalDate } from '../../hooks/useLocalDate';
import { useTextActions } from '../../hooks/useTextActions';
import { spacing } from '../../theme/tokens';
import { formatDay, formatTime } from './days';
import { LoadFailure } from './LoadFailure';
import { MODE_ICONS } from './modeIcons';
import { Thumbnail } from './Thumbnail';

export function HistoryEntryScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { history } = useServices();
  const { deleteItem } = useHistoryDeletion();
  const query = useQuery({
    queryKey: ['history', 'entry', id],
    queryFn: () => history.getEntry(id),
  });
  const entry = query.data;

  async function deleteEntry() {
    if (await deleteItem({ kind: 'entry', id })) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <Header title={t('history.entry.title')} dismissal="back">
          <IconButton
            icon={Trash2}
            label={t('common.delete')}
            onPress={deleteEntry}
            style={styles.deleteButton}
          />
        </Header>
      }
    >
      {query.isPending && <Spinner size="large" style={styles.fill} />}
      {query.isLoadingError && <LoadFailure query={query} />}
      {entry && (
        <>
          <EntryDetails entry={entry} />
          <SourceCard text={entry.sourceText} language={entry.sourceLang} />
          <TranslationCard entry={entry} />
        </>
      )}
    </Screen>
  );
}

function EntryDetails({ entry: { mode, createdAt, imageThumbPath } }) {
  const { t, i18n } = useTranslation();
  const today = useLocalDate();

  return (
    <View style={styles.details}>
      {imageThumbPath ? (
        <Thumbnail path={imageThumbPath} size={72} />
      ) : (
        <IconBadge icon={MODE_ICONS[mode]} />
      )}
      <View style={styles.fill}>
        <Text variant="bodyStrong">{t(`history.modes.${mode}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDay(createdAt, today, i18n)} · {formatTime(createdAt)}
        </Text>
      </View>
    </View>
  );
}

function SourceCard({ text, language }) {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const { copyText } = useTextActions();

  return (
    <Card>
      <View style={styles.sourceHeader}>
        <Overline style={styles.fill}>{getLanguageName(language)}</Overline>
        <SpeakButton text={text} language={language} />
        <IconButton
          icon={Copy}
          label={t('history.entry.copyOriginal')}
          onPress={() => copyText(text)}
        />
      </View>
      <Text selectable variant="longText" language={language}>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  deleteButton: { marginRight: -spacing.md },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sourceHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
});
