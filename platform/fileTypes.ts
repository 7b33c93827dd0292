export type OutgoingFile = { name: string; mimeType: string; text: string };

/** The size is known before the text is read. `release` deletes the app's copy. */
export type PickedFile = { size: number; text: () => Promise<string>; release: () => void };
