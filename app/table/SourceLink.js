import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { useOpenOfficialText } from '../hooks/useOpenOfficialText.js';

/** Names a source, as a link to the web view if it has a `url`. */
export function SourceLink({ label, url, isFrench = true }) {
  const openOfficialText = useOpenOfficialText();
  if (!url) {
    return (
      <AppText isFrench={isFrench} variant="small" color="muted">
        {label}
      </AppText>
    );
  }
  return (
    <Button
      role="link"
      mode="text"
      icon="open-in-new"
      isFrench={isFrench}
      label={label}
      onPress={() => openOfficialText(url)}
    />
  );
}
