/**
 * For a button that starts a mutation: it ignores presses until this resolves. The mutation's own
 * state or toast shows a failure.
 */
export async function waitUntilSettled(mutationPromise: Promise<unknown>): Promise<void> {
  await Promise.allSettled([mutationPromise]);
}
