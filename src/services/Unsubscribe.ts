/** Removes the listener that the returning call added. */
export type Unsubscribe = () => void;
