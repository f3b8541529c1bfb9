/** Builds a model reply from the JSON input of one prompt. */
type ReplyBuilder = (input: never) => object;

/** Keyed by prompt name. */
export type ReplyBuilders = Record<string, ReplyBuilder>;
