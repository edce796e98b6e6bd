import type { components } from './schema.generated';

/** A schema of the OpenAPI file by its name: `Schema<'ProfileReply'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];
