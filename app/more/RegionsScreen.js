import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText.js';
import { CardGroup } from '../../components/Card.js';
import { ScrollScreen } from '../../components/layout/Screen.js';
import { ListRow } from '../../components/ListRow.js';
import { useCatalogue } from '../../context/StoresContext.js';

export function RegionsScreen({ navigation }) {
  const { t } = useTranslation();
  const regions = new Set(useCatalogue().regionalContacts.map((contact) => contact.region));
  return (
    <ScrollScreen title={t('contacts.title')} onBack={navigation.goBack}>
      <AppText color="muted">{t('contacts.pickRegion')}</AppText>
      <CardGroup>
        {[...regions].map((region) => (
          <ListRow
            key={region}
            testID="region"
            title={region}
            frenchPart="title"
            onPress={() => navigation.navigate('Contacts', { region })}
          />
        ))}
      </CardGroup>
    </ScrollScreen>
  );
}
