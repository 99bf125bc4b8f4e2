import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/tokens';

/** `path` is relative to the app's data directory. */
export function Thumbnail({ path, size }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const styles = useStyles(createStyles);

  return (
    <Image
      aria-label={t('history.entry.thumbnail')}
      source={{ uri: files.getFileUri(`${files.dataDirectory}/${path}`) }}
      style={[styles.image, { width: size, height: size }]}
    />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    image: {
      backgroundColor: colors.surfaceMuted,
      borderColor: colors.border,
      borderRadius: radii.badge,
      borderWidth: 1,
    },
  });
