import { format, parseISO } from 'date-fns';
import { fr } from 'date-fns/locale/fr';

const BASE_URL = 'https://www.legifrance.gouv.fr';
const CODIFICATION_DECREE_NUMBERS = ['85-1353', '2005-368'];

/** Returns the Légifrance URL of the code article version `articleId` (LEGIARTI…). */
export function createArticleUrl(articleId) {
  return `${BASE_URL}/codes/article_lc/${articleId}`;
}

/** Returns the regulatory reference of a decree. Its `url` is null when `textId` is. */
export function createDecreeReference({ number, signedOn, textId }) {
  const signatureDate = format(parseISO(signedOn), 'do MMMM yyyy', { locale: fr });
  const suffix = CODIFICATION_DECREE_NUMBERS.includes(number) ? ' (codification)' : '';
  return {
    label: `Décret n° ${number} du ${signatureDate}${suffix}`,
    textId,
    date: signedOn,
    url: textId && `${BASE_URL}/jorf/id/${textId}`,
  };
}
