import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { layout } from '../../constants/styles.js';
import { useAppStore } from '../../context/StoresContext.js';
import {
  listMessageCodes,
  listUnshownAmendments,
  MAX_QUERY_LENGTH,
} from '../../lib/search/index.js';
import { truncateText } from '../../lib/truncateText.js';
import { CasNumberList } from './CasNumberList.js';
import { PendingAmendments } from './PendingAmendments.js';

function Suggestions({ suggestions }) {
  const { t } = useTranslation();
  const setQuery = useAppStore('search', (state) => state.setQuery);
  return (
    <View style={layout.stack}>
      <AppText variant="label">{t('search.suggestions')}</AppText>
      <View style={layout.wrapRow}>
        {suggestions.map(({ query, label }) => (
          <Button
            key={query}
            icon="magnify"
            label={truncateText(label, 80)}
            onPress={() => setQuery(query)}
          />
        ))}
      </View>
    </View>
  );
}

/** Everything that a response says besides its results. */
export function SearchNotices({ response }) {
  const { casNumbers, suggestions } = response;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const messageCodes = listMessageCodes(response);
  const amendedTableIds = listUnshownAmendments(response);
  const hasCasList = casNumbers.length > 1;
  if (!hasCasList && messageCodes.length + amendedTableIds.length + suggestions.length === 0) {
    return null;
  }

  const openCommitteeStep = () =>
    navigation.navigate('guide', { screen: 'Guide', params: { stepId: 'committee' }, pop: true });
  return (
    <View style={[layout.wideStack, layout.listItem]}>
      {hasCasList && <CasNumberList casNumbers={casNumbers} messageCodes={messageCodes} />}
      {!hasCasList &&
        messageCodes.map((code) => (
          <Notice
            key={code}
            isAlert
            title={t(`notice.${code}.title`)}
            message={t(`notice.${code}.message`, { limit: MAX_QUERY_LENGTH })}
          >
            {code === 'no_table' && (
              <Button
                mode="text"
                icon="compass-outline"
                label={t('notice.no_table.action')}
                onPress={openCommitteeStep}
              />
            )}
          </Notice>
        ))}
      {amendedTableIds.length > 0 && (
        <PendingAmendments tableIds={amendedTableIds} isCompact={response.results.length > 0} />
      )}
      {suggestions.length > 0 && <Suggestions suggestions={suggestions} />}
    </View>
  );
}
