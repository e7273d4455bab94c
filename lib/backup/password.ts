/** The limit of WinZip AES, which the ZIP library of iOS enforces and Android's does not. */
const MAX_PASSWORD_BYTE_COUNT = 128

/** Keyboards differ in whether they compose an accented letter. */
export function normalizePassword(password: string | undefined): string | undefined {
  return password?.normalize("NFC")
}

export function findPasswordProblem(
  password: string,
  confirmation: string,
): "empty" | "tooLong" | "mismatch" | null {
  const byteCount = new TextEncoder().encode(normalizePassword(password)).length
  if (byteCount === 0) return "empty"
  if (byteCount > MAX_PASSWORD_BYTE_COUNT) return "tooLong"
  return password === confirmation ? null : "mismatch"
}
