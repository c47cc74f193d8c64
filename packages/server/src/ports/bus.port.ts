declare const payloadType: unique symbol;

/** A named kind of message, carrying its payload's type. Payloads are plain JSON. */
type Topic<Payload> = string & { readonly [payloadType]?: Payload };

export const topic = <Payload>(name: string): Topic<Payload> => name;

/**
 * News for every server on this database. This process hears it at once. The others hear it shortly after, unless
 * their connection is down just then, so nothing that must be right may rest on the bus alone.
 */
export interface Bus {
  publish<Payload>(topic: Topic<Payload>, payload: NoInfer<Payload>): void;
  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => unknown): void;
}
