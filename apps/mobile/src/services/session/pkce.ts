import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

/** Returns 72 URL-safe characters that hold 244 random bits (RFC 7636 asks for 43 to 128). */
export function createCodeVerifier(): string {
  return `${randomUUID()}${randomUUID()}`;
}

/** Returns the S256 challenge: the verifier's SHA-256 digest in unpadded base64url. */
export async function calculateCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
