import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Button, IconButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/layout/Screen.js';
import { SPACING } from '../../constants/spacing.js';
import { layout } from '../../constants/styles.js';
import { useServices } from '../../context/ServicesContext.js';
import { useOpenExternalUrl } from '../hooks/useOpenExternalUrl.js';

/** Displays `route.params.url`. The content schema admits only https addresses. */
export function OfficialTextScreen({ navigation, route }) {
  const { url } = route.params;
  const { t } = useTranslation();
  const { WebPage } = useServices();
  const openExternalUrl = useOpenExternalUrl();
  const [status, setStatus] = useState('loading');
  const siteName = new URL(url).hostname.replace(/^www\./, '');
  return (
    <Screen
      title={siteName}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="web"
          label={t('officialText.openInBrowser')}
          onPress={() => openExternalUrl(url)}
        />
      }
    >
      {status === 'loading' && (
        <View style={[layout.row, styles.loading]}>
          <ActivityIndicator aria-label={t('officialText.loading')} />
          <AppText color="muted">{t('officialText.loading')}</AppText>
        </View>
      )}
      {status === 'failed' ? (
        <ScrollView contentContainerStyle={layout.page}>
          <EmptyState
            icon="cloud-alert-outline"
            title={t('officialText.failedTitle')}
            message={t('officialText.failedMessage')}
          >
            <Button
              mode="contained"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => setStatus('loading')}
            />
          </EmptyState>
        </ScrollView>
      ) : (
        <WebPage
          url={url}
          title={siteName}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { justifyContent: 'center', padding: SPACING.lg } });
