import { z } from 'zod';
import { LANGUAGE_CODES } from '../../src/domain/language';
import { BILLING_BEHAVIORS } from '../FakeBilling';
import { SCENARIO_NAMES } from '../scenarios/createScenarioData';

const previewOptionsSchema = z
  .object({
    scenario: z.enum(SCENARIO_NAMES),
    locale: z.enum(LANGUAGE_CODES),
    /** The phone's region, as an ISO 3166-1 alpha-2 code. */
    region: z.string().regex(/^[A-Z]{2}$/),
    fontScale: z.coerce.number(),
    billing: z.enum(BILLING_BEHAVIORS),
    network: z.literal('offline'),
    notifications: z.enum(['denied', 'fail']),
    links: z.literal('fail'),
    output: z.literal('speaker'),
    /** Needs `scenario`. */
    storage: z.enum(['full', 'corrupt']),
  })
  .partial();

/** The preview's query parameters. */
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
}
