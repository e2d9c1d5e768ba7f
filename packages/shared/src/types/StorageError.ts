/** The device could not store a change, usually because its disk is full. */
export class StorageError extends Error {}
