/** The share methods resolve when the user dismisses the share sheet, and reject when it cannot open. */
export interface ShareService {
  shareLink(link: { url: string; message: string }): Promise<void>;
  /** `content` is serialized JSON. */
  shareJsonFile(file: { fileName: string; content: string }): Promise<void>;
  /** Deletes the files that `shareJsonFile` wrote. */
  deleteSharedFiles(): Promise<void>;
}
