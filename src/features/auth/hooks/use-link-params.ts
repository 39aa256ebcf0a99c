import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';

/** A deep link can hold anything, so each parameter has a fallback. */
const linkParamsSchema = z.object({
  purpose: z.catch(z.enum(['signIn', 'setPassword']), 'signIn'),
  code: z.catch(z.string(), ''),
  email: z.catch(z.string(), ''),
});

export function useLinkParams() {
  return linkParamsSchema.parse(useLocalSearchParams());
}
