import { isAuthRetryableFetchError, type SupabaseClient } from '@supabase/supabase-js';
import { COUNT_LIMITS } from './contract.ts';
import { CountError } from './countError.ts';
import type { Gate } from './handler.ts';

/** Lets in members who are within the rate limit. `service` holds the service role's key. */
export const createGate =
  (service: SupabaseClient): Gate =>
  async (token) => {
    const unavailable = new CountError('unavailable', 'Counting is unavailable for the moment.');
    // The platform's own check also passes the publishable key, which is in every copy of the app.
    const { data, error } = await service.auth.getUser(token);
    if (error) {
      const refused = !isAuthRetryableFetchError(error) && error.status !== undefined && error.status < 429;
      throw refused ? new CountError('unauthorized', 'Sign in to count.') : unavailable;
    }

    const limit = COUNT_LIMITS.requestsPerMinute;
    const turn = await service.rpc('take_count_turn', { member: data.user.id, per_minute: limit });
    if (turn.error) throw unavailable;
    if (turn.data !== true)
      throw new CountError('rate_limited', `At most ${limit} photos a minute can be counted.`);
  };
