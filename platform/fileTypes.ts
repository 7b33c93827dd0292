export type OutgoingFile = { name: string; mimeType: string; text: string };

/** The size is known before the text is read. */
export type PickedFile = { size: number; text: () => Promise<string> };
