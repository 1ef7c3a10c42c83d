import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Heading } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ScrollScreen } from '../../components/layout/Screen.js';
import { Section } from '../../components/layout/Section.js';
import { TableBadges } from '../../components/TableBadges.js';
import { layout } from '../../constants/styles.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { groupBy } from '../../lib/groupBy.js';
import { useOpenExternalUrl } from '../hooks/useOpenExternalUrl.js';
import { Citation } from './Citation.js';

function ContactCard({ contact }) {
  const { label, scheme, phone, web, source } = contact;
  const { t } = useTranslation();
  const openExternalUrl = useOpenExternalUrl();
  const renderLink = (url, icon, text) => (
    <Button
      role="link"
      icon={icon}
      label={text}
      aria-label={`${text}, ${label}`}
      style={layout.grow}
      onPress={() => openExternalUrl(url)}
    />
  );
  return (
    <Card>
      <Heading isFrench level={3} variant="strong">
        {label}
      </Heading>
      <TableBadges scheme={scheme} />
      <View style={layout.wrapRow}>
        {phone &&
          renderLink(
            `tel:${phone.replaceAll(' ', '')}`,
            'phone-outline',
            t('contacts.call', { phone }),
          )}
        {web && renderLink(web, 'web', t('contacts.website'))}
      </View>
      <Citation source={{ ...source, url: null }} />
    </Card>
  );
}

export function ContactsScreen({ navigation, route }) {
  const { region } = route.params;
  const { t } = useTranslation();
  const contacts = useCatalogue().regionalContacts.filter((contact) => contact.region === region);
  return (
    <ScrollScreen title={region} onBack={navigation.goBack}>
      {[...groupBy(contacts, (contact) => contact.actorKind)].map(([kind, kindContacts]) => (
        <Section key={kind} title={t(`actorKind.${kind}`)}>
          {kindContacts.map((contact) => (
            <ContactCard key={contact.id} contact={contact} />
          ))}
        </Section>
      ))}
    </ScrollScreen>
  );
}
