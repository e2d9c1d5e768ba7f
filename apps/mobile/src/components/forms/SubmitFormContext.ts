import { createContext } from "react";

/** Submits the surrounding form. In a browser, Enter in a text field calls it. */
export const SubmitFormContext = createContext<(() => void) | undefined>(undefined);
