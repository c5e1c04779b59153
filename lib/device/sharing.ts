type CsvFile = { fileName: string; content: string };

/** Opens the system share sheet. Each method also resolves if the user dismisses the sheet. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  shareCsvFile(file: CsvFile): Promise<void>;
};
