import * as z from 'zod';

import { readDataFile } from '../dataFiles.js';

/** Returns one contact per region and organisation. `citationSchema` resolves `source` keys. */
export function buildRegionalContacts(citationSchema) {
  const { networks, regions } = readDataFile(
    'editorial/contacts.yaml',
    z.strictObject({
      networks: z.record(z.string(), z.looseObject({ label: z.string(), source: citationSchema })),
      regions: z.record(
        z.string(),
        z.array(z.looseObject({ network: z.string(), source: citationSchema.optional() })),
      ),
    }),
  );
  return Object.entries(regions).flatMap(([region, entries]) =>
    entries.map(({ network, area, ...overrides }) => {
      if (!networks[network])
        throw new Error(`Region "${region}" has unknown network "${network}"`);
      const contact = { phone: null, web: null, ...networks[network], ...overrides };
      const label = area ? contact.label.replace('{area}', area) : contact.label;
      return { ...contact, id: `${region}:${label}`, region, label };
    }),
  );
}
