import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageOpen from 'lucide-react-native/icons/package-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, EmptyState, Spinner } from '../../components/common';
import { useIsOnline } from '../../hooks/useDeviceStatus';
import { spacing } from '../../theme/tokens';

const NOTICES = {
  offline: { icon: CloudOff, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'error' },
  empty: { icon: PackageOpen, tone: 'primary' },
};

/** Explains why the server's list is missing. Without `hasRows` it fills the screen. */
export function CatalogStatus({ query, hasRows }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice kind="offline" isCompact={hasRows} />;
  }
  if (query.data?.length > 0) {
    return null;
  }
  if (query.isFetching) {
    return <Spinner size="large" style={styles.spinner} />;
  }
  return (
    <Notice
      kind={query.isError ? 'failed' : 'empty'}
      isCompact={hasRows}
      onRetry={() => query.refetch()}
    />
  );
}

function Notice({ kind, isCompact, onRetry }) {
  const { t } = useTranslation();
  const Container = isCompact ? Banner : EmptyState;
  return (
    <Container
      {...NOTICES[kind]}
      title={t(`packs.catalog.${kind}.title`)}
      message={t(`packs.catalog.${kind}.message`)}
    >
      {onRetry && (
        <Button
          variant={isCompact ? 'secondary' : 'primary'}
          isCompact={isCompact}
          icon={isCompact ? RotateCcw : undefined}
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
