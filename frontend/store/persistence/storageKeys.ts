/** Part of every key, so that a build never reads or removes rows of a format that it does not know. */
export const STORAGE_FORMAT_VERSION = 1;

export function getAccountPrefix(userId: string): string {
  return `account/${userId}/`;
}

function getFormatPrefix(userId: string): string {
  return `${getAccountPrefix(userId)}sync-v${STORAGE_FORMAT_VERSION}/`;
}

export function getDeviceKey(userId: string): string {
  return `${getFormatPrefix(userId)}device`;
}

/** Each key under it continues with `<planId>/head` or `<planId>/<log>/<index>/<part>`. */
export function getPlansPrefix(userId: string): string {
  return `${getFormatPrefix(userId)}plans/`;
}
