import { AppText } from '../../components/AppText.js';
import { BulletItem } from '../../components/BulletItem.js';

const BULLET_MARKER = '- ';

/** The `paragraphs` of a designation or a work list, with their list items indented. */
export function LegalText({ paragraphs }) {
  return paragraphs.map((paragraph, index) => {
    const isBullet = paragraph.startsWith(BULLET_MARKER);
    const Paragraph = isBullet ? BulletItem : AppText;
    return (
      <Paragraph key={index} isFrench selectable>
        {isBullet ? paragraph.slice(BULLET_MARKER.length) : paragraph}
      </Paragraph>
    );
  });
}
