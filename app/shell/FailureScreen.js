import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ScrollScreen } from '../../components/layout/Screen.js';
import { ThemeProvider } from '../../context/ThemeProvider.js';

/** Replaces the whole app after a failure of `kind` 'storage' or 'crash'. It needs no store. */
export function FailureScreen({ kind, error, onRetry }) {
  const { t } = useTranslation();
  return (
    <ThemeProvider mode="system">
      <ScrollScreen title={t('common.appName')}>
        <EmptyState
          icon="alert-circle-outline"
          title={t(`failure.${kind}.title`)}
          message={t(`failure.${kind}.message`)}
        >
          <Button mode="contained" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
        <AppText selectable variant="caption" color="muted">
          {t('failure.detail', { message: error.message })}
        </AppText>
      </ScrollScreen>
    </ThemeProvider>
  );
}
