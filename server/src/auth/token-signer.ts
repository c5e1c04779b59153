import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';

interface TokenClaims {
  audience: string;
  subject: string;
  ttlSeconds: number;
  /** Lets the issuer revoke the token, by incrementing its stored version. 0 by default. */
  version?: number;
}

interface TokenPayload {
  sub: string;
  exp: number;
  version?: number;
}

interface VerifiedToken {
  subject: string;
  version: number;
  expiresAt: Date;
}

/** Signs short-lived JWTs. `audience` names the purpose, and a token is valid for that one only. */
export interface TokenSigner {
  sign(claims: TokenClaims): Promise<string>;
  /** Returns null if `token` is malformed, forged, expired or meant for another audience. */
  verify(token: string, audience: string): Promise<VerifiedToken | null>;
}

export async function createTokenSigner(secret: string): Promise<TokenSigner> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const secretBytes = new TextEncoder().encode(secret);
  const key = await crypto.subtle.importKey('raw', secretBytes, hmac, false, ['sign', 'verify']);

  return {
    sign({ audience, subject, ttlSeconds, version }) {
      return new SignJWT({ version })
        .setProtectedHeader({ alg: ALGORITHM })
        .setAudience(audience)
        .setSubject(subject)
        .setIssuedAt()
        .setExpirationTime(`${ttlSeconds}s`)
        .sign(key);
    },

    async verify(token, audience) {
      try {
        const options = { audience, algorithms: [ALGORITHM], requiredClaims: ['sub', 'exp'] };
        const { payload } = await jwtVerify<TokenPayload>(token, key, options);
        const { sub, exp, version = 0 } = payload;
        return { subject: sub, version, expiresAt: new Date(exp * 1000) };
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return null;
        }
        throw error;
      }
    },
  };
}
