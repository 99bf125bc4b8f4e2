import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Spinner } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { showErrorToast } from '../../utils/toast';

export function ExportButton({ filter, disabled }) {
  const { t } = useTranslation();
  const { history } = useServices();
  const { mutate: exportItems, isPending } = useMutation({
    mutationFn: () => history.exportItems(filter),
    onError: () => showErrorToast(t('history.export.failed')),
  });

  return isPending ? (
    <Spinner style={styles.spinner} />
  ) : (
    <IconButton
      icon={Share2}
      color="primary"
      label={t('history.export.action')}
      disabled={disabled}
      onPress={() => exportItems()}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE } });
