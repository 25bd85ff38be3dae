const JOB_LINK_PATTERN = /\/jobs\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#]|$)/i;

/** Returns the job ID in a link such as `portone://jobs/<id>`, or null for any other URL. */
export function parseJobLink(url: string): string | null {
  return JOB_LINK_PATTERN.exec(url)?.[1]?.toLowerCase() ?? null;
}
