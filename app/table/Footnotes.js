import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { CrossReferenceLinks } from './TableLink.js';

export function Footnotes({ notes = [], tableId }) {
  return notes.map((note) => (
    <View key={note}>
      <AppText isFrench selectable variant="small" color="muted">
        {note}
      </AppText>
      <CrossReferenceLinks text={note} tableId={tableId} />
    </View>
  ));
}
