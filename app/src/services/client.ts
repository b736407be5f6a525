import {
  authRoutes,
  type AnswerOf,
  type InputOf,
  type Route,
  type Tokens,
} from '@brakeline/contract';
import * as z from 'zod';
import {refusal, toFailure} from './failures';
import {createTransport, type DataDevice, type Upload} from './transport';

/** Access tokens last 15 minutes. */
const RENEW_AFTER_MS = 12 * 60_000;

const credentials = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** By this device's clock, which need not agree with the server's. */
  issuedAt: z.number(),
});

/** One object lasts from sign-in to sign-out, so a call can tell that it has outlived its own. */
interface SignIn {
  held: z.output<typeof credentials>;
  renewal?: Promise<void>;
}

interface ClientEvents {
  onReach(replied: boolean): void;
  onAccessToken(token: string | null): void;
  onExpired(): void;
  onInactive(): void;
}

export type Client = ReturnType<typeof createClient>;

/** Calls the API as the signed-in user, whose tokens it keeps in the keychain and renews. */
export function createClient(device: DataDevice, events: ClientEvents) {
  const send = createTransport(device, events.onReach);
  const report = (error: unknown) => device.crashReports?.reportError(error);
  let current: SignIn | null = null;

  function adopt(signIn: SignIn | null) {
    current = signIn;
    events.onAccessToken(signIn?.held.accessToken ?? null);
  }

  function keep(signIn: SignIn) {
    adopt(signIn);
    return device.keychain.write(JSON.stringify(signIn.held)).catch(report);
  }

  async function exchangeTokens(signIn: SignIn) {
    try {
      const tokens = await send(authRoutes.refresh, {refreshToken: signIn.held.refreshToken});
      signIn.held = {...signIn.held, ...tokens, issuedAt: Date.now()};
      if (signIn === current) await keep(signIn);
    } catch (error) {
      const {status} = toFailure(error);
      if (status === 401 && signIn === current) events.onExpired();
      // Any other reply is no verdict on the call that was waiting for the token.
      throw status === undefined || status === 401 ? error : refusal('unavailable');
    }
  }

  const renew = (signIn: SignIn) =>
    (signIn.renewal ??= exchangeTokens(signIn).finally(() => delete signIn.renewal));

  function requireCurrent(signIn: SignIn) {
    if (signIn !== current) throw refusal('signed_out');
  }

  async function authorised<Answer>(signIn: SignIn, request: (token: string) => Promise<Answer>) {
    const {accessToken} = signIn.held;
    try {
      return await request(accessToken);
    } catch (error) {
      requireCurrent(signIn);
      if (toFailure(error).status !== 401) throw error;
      if (accessToken === signIn.held.accessToken) await renew(signIn);
      requireCurrent(signIn);
      return request(signIn.held.accessToken);
    }
  }

  return {
    /** Rejects only with a Failure. With a `userId`, it goes out under no other account. */
    async call<R extends Route>(
      route: R,
      input: InputOf<R>,
      {upload, userId}: {upload?: Upload; userId?: string} = {},
    ): Promise<AnswerOf<R>> {
      if (/^\/(auth|health)\b/.test(route.path)) return send(route, input);
      const signIn = current;
      if (!signIn || (userId && userId !== signIn.held.userId)) throw refusal('signed_out');
      try {
        return await authorised(signIn, accessToken =>
          send(route, input, {accessToken, upload}),
        ).finally(() => requireCurrent(signIn));
      } catch (error) {
        if (toFailure(error).code === 'account_inactive') events.onInactive();
        throw error;
      }
    },

    /** Takes up the keychain's sign-in if it is this user's, and says whether it was. */
    async resume(userId: string) {
      try {
        const secret = await device.keychain.read();
        const held = secret ? credentials.parse(JSON.parse(secret)) : null;
        if (held?.userId === userId) adopt({held});
      } catch {
        // The error itself could quote the secret.
        report(new Error('The keychain could not be read.'));
      }
      return current !== null;
    },

    begin: (userId: string, tokens: Tokens) =>
      keep({held: {userId, ...tokens, issuedAt: Date.now()}}),

    /** Forgets the tokens at once, and tells the server if it can be reached. */
    async end() {
      const refreshToken = current?.held.refreshToken;
      adopt(null);
      if (refreshToken) void Promise.allSettled([send(authRoutes.signOut, {refreshToken})]);
      await device.keychain.clear().catch(report);
    },

    /** Photos load outside this client and cannot retry a 401, and a scan should not have to. */
    async renewIfOld() {
      if (current && Date.now() - current.held.issuedAt >= RENEW_AFTER_MS) {
        await Promise.allSettled([renew(current)]);
      }
    },
  };
}
