/** Format version of the content bundle. It is apart from the schema so that launch skips zod. */
export const SCHEMA_VERSION = 1;
