/** The subject of a message to the developer, from the server and from the mail app alike. */
export function getContactSubject(appVersion: string): string {
  return `Sound Trigger ${appVersion} feedback`;
}
