/** Transcripts, essays and CVs travel to this address, so a release accepts nothing but https. */
export function requireHttpsUrl(variableName: string, url: string | undefined): string {
  if (!url?.startsWith('https://')) {
    throw new Error(`${variableName} must be an https address, received ${url}`);
  }
  return url;
}
