/** Reverts a write. Resolves to false, and changes nothing, when another write has followed it. */
export type Undo = () => Promise<boolean>;
