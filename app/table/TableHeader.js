import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Heading } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ExpandButton } from '../../components/ExpandButton.js';
import { TableBadges } from '../../components/TableBadges.js';
import { layout } from '../../constants/styles.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { parseTableId } from '../../lib/content/tableId.js';
import { formatReference } from '../../lib/export/formatReference.js';
import { truncateText } from '../../lib/truncateText.js';
import { useCopyText } from '../hooks/useCopyText.js';
import { useOpenOfficialText } from '../hooks/useOpenOfficialText.js';
import { StatusBanner } from './StatusBanner.js';

const MAX_COLLAPSED_TITLE_LENGTH = 170;

function TableTitle({ title }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shortTitle = truncateText(title, MAX_COLLAPSED_TITLE_LENGTH);
  return (
    <View>
      <Heading isFrench selectable variant={title.length > 110 ? 'heading' : 'title'}>
        {isExpanded ? title : shortTitle}
      </Heading>
      {shortTitle !== title && (
        <ExpandButton
          label={t('table.fullTitle')}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </View>
  );
}

/** The identity, status and actions of `tableId`, which may be absent from the content. */
export function TableHeader({ tableId, title, unseenEvents }) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const copyText = useCopyText();
  const openOfficialText = useOpenOfficialText();
  const officialUrl = catalogue.getOfficialUrl(tableId);
  const copyReference = () =>
    copyText(formatReference({ tableId, title }, catalogue, t), 'table.referenceCopied');
  return (
    <>
      <TableBadges scheme={parseTableId(tableId).scheme} status={catalogue.getStatus(tableId)} />
      {title && <TableTitle title={title} />}
      <StatusBanner tableId={tableId} unseenEvents={unseenEvents} />
      <View style={layout.wrapRow}>
        {officialUrl && (
          <Button
            mode="contained"
            icon="open-in-new"
            label={t('officialText.open')}
            style={layout.grow}
            onPress={() => openOfficialText(officialUrl)}
          />
        )}
        {title && (
          <Button
            icon="content-copy"
            label={t('table.copyReference')}
            style={layout.grow}
            onPress={copyReference}
          />
        )}
      </View>
    </>
  );
}
