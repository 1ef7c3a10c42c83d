import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../components/ChoiceChips.js';
import { ScrollScreen } from '../../components/layout/Screen.js';
import { Statistics } from './Statistics.js';
import { Timeline } from './Timeline.js';

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('timeline');
  return (
    <ScrollScreen title={t('history.title')} onBack={navigation.goBack}>
      <ChoiceChips
        label={t('history.title')}
        options={['timeline', 'statistics'].map((value) => ({
          value,
          label: t(`history.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {view === 'timeline' ? <Timeline /> : <Statistics />}
    </ScrollScreen>
  );
}
