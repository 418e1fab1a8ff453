/** A page served over plain HTTP, as on a home network, has no crypto.randomUUID. */
export function newId(): string {
  const digits = [...crypto.getRandomValues(new Uint8Array(30))].map((byte) => byte % 16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    (digits.pop() ?? 0).toString(16),
  );
}
