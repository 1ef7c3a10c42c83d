import { useDeferredValue, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { layout } from '../../constants/styles.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { localizeRecord } from '../../lib/content/localizeRecord.js';
import { createTableOutline } from '../../lib/content/tableOutline.js';
import { findMatchedRowIds } from '../../lib/search/index.js';
import { CriteriaHelp } from './CriteriaHelp.js';
import { OutlineItem } from './OutlineItem.js';
import { TableDetails } from './TableDetails.js';
import { TableToolbar } from './TableToolbar.js';
import { useScrollAnchors } from './useScrollAnchors.js';

const FIRST_PAGE_SIZE = 10;

/** The scrolling content of Table detail. It opens on the first row that `matches` point to. */
export function TableBody({ table, matches, header }) {
  const { t, i18n } = useTranslation();
  const { getRows, getPendingEvents } = useCatalogue();
  const rows = getRows(table.id);
  const { scrollRef, contentRef, registerAnchor, scrollToAnchor } = useScrollAnchors();
  const hasScrolledRef = useRef(false);

  const { items, annulmentNotes, otherNotes } = useMemo(
    () => createTableOutline(rows, table.notes),
    [rows, table.notes],
  );
  const matchedRowIds = useMemo(() => findMatchedRowIds(rows, matches ?? []), [rows, matches]);
  const matchedItems = items.filter((item) => matchedRowIds.includes(item.key));

  // The first paint stops a screen or two below the point where the table opens.
  const isComplete = useDeferredValue(true, false);
  const itemCount = isComplete ? items.length : items.indexOf(matchedItems[0]) + FIRST_PAGE_SIZE;

  function scrollToFirstMatch() {
    if (hasScrolledRef.current || matchedItems.length === 0) return;
    hasScrolledRef.current = true;
    scrollToAnchor(matchedItems[0].anchorKey, { animated: false });
  }

  const warningKey =
    (getPendingEvents(table.id).length > 0 && 'table.olderTextShort') ||
    ((annulmentNotes.length > 0 || table.caveat || table.hasClosedAgentList) &&
      'table.warningShort');
  return (
    <>
      {matchedItems.length > 0 && (
        <TableToolbar
          warning={warningKey && t(warningKey)}
          matchCount={matchedItems.length}
          onShowTop={() => scrollRef.current.scrollTo({ y: 0 })}
          onShowMatch={(index) => scrollToAnchor(matchedItems[index].anchorKey)}
        />
      )}
      <ScrollView ref={scrollRef} testID="table-body">
        <View ref={contentRef} style={layout.page} onLayout={scrollToFirstMatch}>
          {header}
          {annulmentNotes.map((note) => (
            <Notice key={note} icon="gavel" title={t('table.annulment')}>
              <AppText isFrench selectable variant="small">
                {note}
              </AppText>
            </Notice>
          ))}
          {table.caveat && <Notice message={localizeRecord(table.caveat, i18n.language).text} />}
          {table.hasClosedAgentList && (
            <Notice icon="format-list-checks" message={t('table.closedAgentList')} />
          )}
          {rows.length > 0 && <CriteriaHelp />}
          {items.slice(0, itemCount).map((item) => (
            <View key={item.key} ref={(view) => registerAnchor(item.key, view)} collapsable={false}>
              <OutlineItem
                item={item}
                isMatched={matchedRowIds.includes(item.key)}
                onShowWorks={scrollToAnchor}
              />
            </View>
          ))}
          {isComplete && <TableDetails table={table} notes={otherNotes} />}
          <Notice tone="muted" message={t('disclaimer.line')} />
        </View>
      </ScrollView>
    </>
  );
}
