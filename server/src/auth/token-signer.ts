import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';

export interface VerifiedToken {
  subject: string;
  expiresAt: Date;
}

/** Signs short-lived JWTs. `audience` names the purpose, and a token is valid for that one only. */
export interface TokenSigner {
  sign(claims: { audience: string; subject: string; ttlSeconds: number }): Promise<string>;
  /** Returns null if `token` is malformed, forged, expired or meant for another audience. */
  verify(token: string, audience: string): Promise<VerifiedToken | null>;
}

export async function createTokenSigner(secret: string): Promise<TokenSigner> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const secretBytes = new TextEncoder().encode(secret);
  const key = await crypto.subtle.importKey('raw', secretBytes, hmac, false, ['sign', 'verify']);

  return {
    sign({ audience, subject, ttlSeconds }) {
      return new SignJWT()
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
        const { payload } = await jwtVerify<{ sub: string; exp: number }>(token, key, options);
        return { subject: payload.sub, expiresAt: new Date(payload.exp * 1000) };
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return null;
        }
        throw error;
      }
    },
  };
}
